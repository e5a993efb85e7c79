import { createRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

/** The distance from an edge of the viewport within which a pointer scrolls. */
const EDGE_THRESHOLD = 48;
const SCROLL_DISTANCE_PER_FRAME = 8;

interface DragPointer {
  absoluteY: number;
  translationY: number;
}

/** Scrolls a `ScrollView` while a drag rests near its top or bottom edge, or to show a view. */
export class AutoScroller {
  readonly scrollViewRef = createRef<ScrollView>();

  private offset = 0;
  private startOffset = 0;
  private viewport = { top: -Infinity, bottom: Infinity };
  private frameId: number | undefined;

  readonly handleScroll: ScrollViewProps['onScroll'] = event => {
    this.offset = event.nativeEvent.contentOffset.y;
  };

  /** Scrolls down until the bottom of `view` is in the viewport. */
  scrollIntoView(view: View): void {
    this.measureViewport();
    view.measureInWindow((_x, y, _width, height) => {
      this.scrollBy(Math.max(y + height - this.viewport.bottom, 0));
    });
  }

  startDrag(): void {
    this.startOffset = this.offset;
    this.measureViewport();
  }

  /** Returns the distance of the drag within the scrolled content. */
  getContentTranslation({ translationY }: DragPointer): number {
    return translationY + this.offset - this.startOffset;
  }

  /**
   * Calls `moveItem` now, and on each frame while `pointer` is near an edge.
   * It returns false once the item is at its limit, which ends the scrolling.
   */
  updateDrag(
    pointer: DragPointer,
    moveItem: (translationY: number) => boolean,
  ): void {
    this.stopScrolling();
    const canMove = moveItem(this.getContentTranslation(pointer));
    const direction = this.getScrollDirection(pointer);
    if (canMove && direction !== 0) {
      this.scrollBy(direction * SCROLL_DISTANCE_PER_FRAME);
      this.frameId = requestAnimationFrame(() =>
        this.updateDrag(pointer, moveItem),
      );
    }
  }

  stopScrolling(): void {
    if (this.frameId !== undefined) {
      cancelAnimationFrame(this.frameId);
    }
  }

  private measureViewport(): void {
    this.scrollViewRef.current
      ?.getNativeScrollRef()
      ?.measureInWindow((_x, y, _width, height) => {
        this.viewport = { top: y, bottom: y + height };
      });
  }

  private scrollBy(distance: number): void {
    this.scrollViewRef.current?.scrollTo({
      y: this.offset + distance,
      animated: false,
    });
  }

  /** A drag that starts near an edge scrolls only if it moves toward that edge. */
  private getScrollDirection({ absoluteY, translationY }: DragPointer): number {
    const direction = Math.sign(translationY);
    const edgeDistance =
      direction < 0
        ? absoluteY - this.viewport.top
        : this.viewport.bottom - absoluteY;
    return edgeDistance < EDGE_THRESHOLD ? direction : 0;
  }
}
