import type { Point } from './geometry';
import { StateContainer } from './StateContainer';

/**
 * Types the keys that are hit while a button outside the key area is held.
 * Android sends those touches to the button, whose events stop if it unmounts.
 * Each therefore counts as a complete tap: no key waits for its release, and
 * Backspace cannot repeat.
 */
export class ButtonRollover {
  /** `isActive` from the first such key until the last finger lifts. */
  readonly state = new StateContainer({ isActive: false });

  private hasButtonActed = false;
  private queuedPoints: Point[] = [];
  private buttonAction: Promise<unknown> | null = null;

  constructor(private readonly tapKey: (point: Point) => void) {}

  /** Whether another finger would press the button a second time. */
  get isButtonReleased(): boolean {
    return this.state.get().isActive && this.hasButtonActed;
  }

  startGesture(): void {
    this.hasButtonActed = false;
    this.state.update({ isActive: false });
  }

  /** The key waits for the button's action, because the button was hit first. */
  addKeyTouch(point: Point): void {
    this.state.update({ isActive: true });
    this.queuedPoints.push(point);
    this.typeQueuedKeys();
  }

  /** A button acts when any finger lifts, before this is called. */
  endTouch(remainingTouchCount: number): void {
    this.hasButtonActed = true;
    this.typeQueuedKeys();
    if (remainingTouchCount === 0) {
      this.state.update({ isActive: false });
    }
  }

  /** Delays the queued keys until an asynchronous button action has ended. */
  async waitForAction(action: Promise<unknown>): Promise<void> {
    this.buttonAction = action;
    try {
      await action;
    } finally {
      this.buttonAction = null;
      this.typeQueuedKeys();
    }
  }

  cancelGesture(): void {
    this.queuedPoints = [];
    this.state.update({ isActive: false });
  }

  private typeQueuedKeys(): void {
    if (this.hasButtonActed && this.buttonAction === null) {
      this.queuedPoints.splice(0).forEach(point => this.tapKey(point));
    }
  }
}
