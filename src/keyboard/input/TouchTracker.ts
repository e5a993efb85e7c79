import type { InputMethod } from '../../platform/inputMethod';
import {
  createPopup,
  findKeyAt,
  findPopupIndex,
  getDistanceToKey,
  type AlternatesPopup,
  type KeyGeometry,
  type Point,
  type PositionedKey,
} from './geometry';
import type { KeyPage } from './layouts';
import { StateContainer } from './StateContainer';
import type { TypingController } from './TypingController';

export const LONG_PRESS_MS = 350;
export const FUNCTION_KEY_LONG_PRESS_MS = 800;
export const REPEAT_DELAY_MS = 400;
const FIRST_REPEAT_INTERVAL_MS = 110;
const MIN_REPEAT_INTERVAL_MS = 25;
const REPEAT_ACCELERATION = 0.92;
/** How far a finger must leave a key's cell to select another: fast thumbs drift. */
const KEY_HYSTERESIS_DP = 16;
const TOP_EDGE_TOLERANCE_DP = 8;
/** The ids of real touches are not negative. */
const SYNTHETIC_TOUCH_ID = -1;
export const CURSOR_SLIDE_THRESHOLD_DP = 24;
export const CURSOR_STEP_DP = 10;

interface Touch {
  key: PositionedKey;
  /** Where the finger entered `key`; during a cursor slide, its last step. */
  point: Point;
  /** `pending`: the key acts on release. `modifier`: Shift or a page key is held. */
  phase: 'pending' | 'modifier' | 'popup' | 'cursor' | 'repeat' | 'done';
  isHoldingShift: boolean;
  /** The page before this touch changed it. */
  previousPage: KeyPage | null;
  /** Whether another key was chosen while the finger was down. */
  isChord: boolean;
  timer?: ReturnType<typeof setTimeout>;
}

/**
 * Follows every finger on the key area. Android delivers a second finger to the
 * first finger's view, so the keys cannot each handle their own touches.
 */
export class TouchTracker {
  readonly state = new StateContainer<{
    pressedKeyIds: readonly string[];
    previewKey: PositionedKey | null;
    popup: AlternatesPopup | null;
  }>({ pressedKeyIds: [], previewKey: null, popup: null });

  private readonly touches = new Map<number, Touch>();

  constructor(
    private readonly typing: TypingController,
    private readonly inputMethod: InputMethod,
  ) {}

  getGeometry(): KeyGeometry {
    return this.typing.state.get().geometry;
  }

  hasTouch(id: number): boolean {
    return this.touches.has(id);
  }

  tapKey(point: Point): void {
    this.startTouch(SYNTHETIC_TOUCH_ID, point);
    this.endTouch(SYNTHETIC_TOUCH_ID, point);
  }

  startTouch(id: number, point: Point): void {
    this.cancelTouch(id);
    // Rollover: earlier keys are typed first, whenever their fingers lift.
    this.touches.forEach(touch => {
      this.completeKey(touch);
      touch.isChord = true;
    });
    const key = findKeyAt(this.getGeometry(), point);
    // A second finger arrives here even if it lands on the bar above the keys.
    if (key === undefined || point.y < -TOP_EDGE_TOLERANCE_DP) {
      this.publishState();
      return;
    }
    const touch: Touch = {
      key,
      point,
      phase: 'pending',
      isHoldingShift: false,
      previousPage: null,
      isChord: false,
    };
    this.touches.set(id, touch);
    this.pressKey(touch);
    this.inputMethod.performHapticFeedback();
    this.publishState();
  }

  moveTouch(id: number, point: Point): void {
    const touch = this.touches.get(id);
    const { popup } = this.state.get();
    if (touch?.phase === 'popup' && popup !== null) {
      const selectedIndex = findPopupIndex(popup, point.x);
      if (selectedIndex !== popup.selectedIndex) {
        this.state.update({ popup: { ...popup, selectedIndex } });
      }
    } else if (touch?.key.definition.type === 'space') {
      this.slideCursor(touch, point);
    } else if (
      touch?.phase === 'pending' ||
      (touch?.phase === 'modifier' && !touch.isChord)
    ) {
      this.slideToKey(touch, point);
    }
  }

  endTouch(id: number, point: Point): void {
    const touch = this.touches.get(id);
    if (touch === undefined) {
      return;
    }
    this.moveTouch(id, point);
    if (touch.phase === 'modifier') {
      // Keys that came down under the modifier are typed with it.
      this.touches.forEach(otherTouch => this.completeKey(otherTouch));
    }
    this.completeKey(touch);
    this.cancelTouch(id);
  }

  /** Removes a touch without typing its key. */
  cancelTouch(id: number): void {
    const touch = this.touches.get(id);
    if (touch === undefined) {
      return;
    }
    clearTimeout(touch.timer);
    this.touches.delete(id);
    if (touch.isHoldingShift) {
      this.typing.shift.release();
    }
    if (touch.previousPage !== null && touch.isChord) {
      this.typing.setPage(touch.previousPage);
    }
    this.publishState();
  }

  cancelAllTouches(): void {
    [...this.touches.keys()].forEach(id => this.cancelTouch(id));
  }

  private pressKey(touch: Touch): void {
    const { definition } = touch.key;
    if (definition.type === 'shift') {
      touch.phase = 'modifier';
      touch.isHoldingShift = true;
      this.typing.shift.press();
      this.startTimer(touch, FUNCTION_KEY_LONG_PRESS_MS, () =>
        this.typing.shift.lock(),
      );
    } else if (definition.type === 'page') {
      touch.phase = 'modifier';
      touch.previousPage = this.typing.state.get().page;
      this.typing.activateKey(definition);
    } else if (definition.type === 'backspace') {
      touch.phase = 'repeat';
      this.repeatKey(touch, REPEAT_DELAY_MS);
    } else if (definition.type === 'space') {
      this.startTimer(touch, FUNCTION_KEY_LONG_PRESS_MS, () => {
        touch.phase = 'done';
        this.inputMethod.showInputPicker();
      });
    } else if (definition.type === 'character' && definition.alternates[0]) {
      this.startTimer(touch, LONG_PRESS_MS, () =>
        this.openPopup(touch, definition.alternates),
      );
    }
  }

  private completeKey(touch: Touch): void {
    clearTimeout(touch.timer);
    const { phase, key, point } = touch;
    if (phase === 'modifier') {
      return;
    }
    touch.phase = 'done';
    const { popup } = this.state.get();
    const alternate = popup?.texts[popup.selectedIndex];
    if (phase === 'pending') {
      this.typing.activateKey(key.definition, point);
    } else if (phase === 'popup' && alternate !== undefined) {
      this.typing.typeCharacter(alternate);
    }
  }

  private repeatKey(touch: Touch, delayMs: number): void {
    const nextDelayMs = Math.max(
      Math.min(delayMs * REPEAT_ACCELERATION, FIRST_REPEAT_INTERVAL_MS),
      MIN_REPEAT_INTERVAL_MS,
    );
    this.startTimer(touch, delayMs, () => this.repeatKey(touch, nextDelayMs));
    this.typing.activateKey(touch.key.definition);
  }

  private openPopup(touch: Touch, alternates: readonly string[]): void {
    touch.phase = 'popup';
    const popup = createPopup(touch.key, alternates, this.getGeometry().width);
    this.state.update({ popup, previewKey: null });
    this.inputMethod.performHapticFeedback();
  }

  private slideToKey(touch: Touch, point: Point): void {
    if (getDistanceToKey(touch.key, point) <= KEY_HYSTERESIS_DP) {
      return;
    }
    const key = findKeyAt(this.getGeometry(), point);
    if (key?.definition.type === 'character' && key.id !== touch.key.id) {
      clearTimeout(touch.timer);
      touch.key = key;
      touch.point = point;
      touch.phase = 'pending';
      touch.isChord = true;
      this.pressKey(touch);
      this.publishState();
    }
  }

  private slideCursor(touch: Touch, point: Point): void {
    const offset = point.x - touch.point.x;
    const isSlideStart =
      touch.phase === 'pending' &&
      Math.abs(offset) >= CURSOR_SLIDE_THRESHOLD_DP;
    if (isSlideStart) {
      clearTimeout(touch.timer);
      touch.phase = 'cursor';
      // Crossing the threshold is the first step.
      const skippedDistance = CURSOR_SLIDE_THRESHOLD_DP - CURSOR_STEP_DP;
      touch.point = {
        ...point,
        x: touch.point.x + Math.sign(offset) * skippedDistance,
      };
    }
    while (
      touch.phase === 'cursor' &&
      Math.abs(point.x - touch.point.x) >= CURSOR_STEP_DP
    ) {
      const sign = Math.sign(point.x - touch.point.x);
      touch.point = { ...point, x: touch.point.x + sign * CURSOR_STEP_DP };
      this.typing.moveCursor(sign < 0 ? 'left' : 'right');
    }
  }

  private startTimer(touch: Touch, delayMs: number, action: () => void): void {
    touch.timer = setTimeout(action, delayMs);
  }

  private publishState(): void {
    const touches = [...this.touches.values()];
    // Previews would show a password to an onlooker.
    const { isPassword } = this.typing.state.get().traits;
    const characterKey = touches.find(
      ({ phase, key }) =>
        phase === 'pending' && key.definition.type === 'character',
    )?.key;
    const hasPopup = touches.some(({ phase }) => phase === 'popup');
    this.state.update({
      pressedKeyIds: touches.map(({ key }) => key.id),
      previewKey: isPassword ? null : (characterKey ?? null),
      popup: hasPopup ? this.state.get().popup : null,
    });
  }
}
