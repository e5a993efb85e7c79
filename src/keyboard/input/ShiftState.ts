import { StateContainer } from './StateContainer';

export type ShiftMode = 'off' | 'on' | 'locked';

const DOUBLE_TAP_MS = 300;

export class ShiftState {
  readonly state = new StateContainer<{ mode: ShiftMode }>({ mode: 'off' });

  private isHeld = false;
  private hasTextChangedWhileHeld = false;
  private automaticMode: ShiftMode = 'off';
  private lastPressTime = -Infinity;

  get isActive(): boolean {
    return this.state.get().mode !== 'off';
  }

  press(): void {
    const now = Date.now();
    const isDoubleTap = now - this.lastPressTime <= DOUBLE_TAP_MS;
    this.lastPressTime = isDoubleTap ? -Infinity : now;
    this.isHeld = true;
    this.hasTextChangedWhileHeld = false;
    const toggledMode = this.isActive ? 'off' : 'on';
    this.state.update({ mode: isDoubleTap ? 'locked' : toggledMode });
  }

  release(): void {
    this.isHeld = false;
    if (this.hasTextChangedWhileHeld) {
      this.applyAutomaticMode();
    }
  }

  lock(): void {
    this.state.update({ mode: 'locked' });
  }

  reset(): void {
    this.isHeld = false;
    this.state.update({ mode: 'off' });
  }

  /** Ends a one-letter shift, unless the key is held or locked. */
  handleTextChange(shouldCapitalize: boolean): void {
    this.automaticMode = shouldCapitalize ? 'on' : 'off';
    this.lastPressTime = -Infinity;
    if (this.isHeld) {
      this.hasTextChangedWhileHeld = true;
    } else {
      this.applyAutomaticMode();
    }
  }

  private applyAutomaticMode(): void {
    if (this.state.get().mode !== 'locked') {
      this.state.update({ mode: this.automaticMode });
    }
  }
}
