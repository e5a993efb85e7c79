import clamp from 'lodash/clamp';
import sum from 'lodash/sum';
import { useRef, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { AutoScroller } from './AutoScroller';
import { findDropIndex, moveItem } from './reorder';
import { SortableItem, type Drag } from './SortableItem';

export interface SortControls {
  /** Attach it to the item's drag handle. */
  dragGesture: PanGesture;
  /** Undefined for the first item. */
  moveUp?: () => void;
  /** Undefined for the last item. */
  moveDown?: () => void;
}

interface Props<Item> {
  items: Item[];
  /** Attached to the `ScrollView` that contains the list. */
  autoScroller: AutoScroller;
  renderItem: (item: Item, controls: SortControls) => ReactNode;
  /** Resolves to whether the order was saved. */
  onReorder: (items: Item[]) => Promise<boolean>;
}

/** A list whose items, of any height, are reordered by dragging. */
export function SortableList<Item extends { id: string }>({
  items: savedItems,
  autoScroller,
  renderItem,
  onReorder,
}: Props<Item>): ReactNode {
  const heightsById = useRef(new Map<string, number>()).current;
  const drag = useSharedValue<Drag | null>(null);
  // Shown from the drop until `savedItems` is reloaded, so the item does not jump back.
  const [unsaved, setUnsaved] = useState<{ base: Item[]; items: Item[] }>();
  const items = unsaved?.base === savedItems ? unsaved.items : savedItems;

  async function reorderItems(
    fromIndex: number,
    toIndex: number,
  ): Promise<void> {
    const reorderedItems = moveItem(items, fromIndex, toIndex);
    setUnsaved({ base: savedItems, items: reorderedItems });
    if (await onReorder(reorderedItems)) {
      AccessibilityInfo.announceForAccessibility(
        `Moved to position ${toIndex + 1} of ${items.length}`,
      );
    } else {
      setUnsaved(undefined);
    }
  }

  function getHeights(): number[] {
    return items.map(item => heightsById.get(item.id) ?? 0);
  }

  /** Returns false if `translationY` is past the first or the last item. */
  function moveDraggedItem(fromIndex: number, translationY: number): boolean {
    const heights = getHeights();
    const clampedY = clamp(
      translationY,
      -sum(heights.slice(0, fromIndex)),
      sum(heights.slice(fromIndex + 1)),
    );
    drag.set({
      fromIndex,
      toIndex: findDropIndex(heights, fromIndex, translationY),
      height: heights[fromIndex] ?? 0,
      translationY: clampedY,
    });
    return clampedY === translationY;
  }

  function createDragGesture(fromIndex: number): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => autoScroller.startDrag())
      .onUpdate(event =>
        autoScroller.updateDrag(event, translationY =>
          moveDraggedItem(fromIndex, translationY),
        ),
      )
      .onEnd((event, isSuccessful) => {
        autoScroller.stopScrolling();
        const translationY = autoScroller.getContentTranslation(event);
        const toIndex = findDropIndex(getHeights(), fromIndex, translationY);
        if (isSuccessful && toIndex !== fromIndex) {
          void reorderItems(fromIndex, toIndex);
        }
        drag.set(null);
      });
  }

  return (
    <View>
      {items.map((item, index) => (
        <SortableItem
          key={item.id}
          index={index}
          drag={drag}
          onHeightChange={height => heightsById.set(item.id, height)}
        >
          {renderItem(item, {
            dragGesture: createDragGesture(index),
            moveUp:
              index > 0 ? () => reorderItems(index, index - 1) : undefined,
            moveDown:
              index < items.length - 1
                ? () => reorderItems(index, index + 1)
                : undefined,
          })}
        </SortableItem>
      ))}
    </View>
  );
}
