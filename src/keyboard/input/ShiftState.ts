import { StateContainer } from './StateContainer';

export type ShiftMode = 'off' | 'on' | 'locked';

const DOUBLE_TAP_MS = 300;

export class ShiftState {
  readonly state = new StateContainer<{ mode: ShiftMode }>({ mode: 'off' });

  private isHeld = false;
  private hasTextChangedWhileHeld = false;
  private turnsOffOnRelease = false;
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
    // A held Shift capitalizes even if it was already on, so it turns off only on release.
    this.turnsOffOnRelease = this.isActive && !isDoubleTap;
    if (!this.turnsOffOnRelease) {
      this.state.update({ mode: isDoubleTap ? 'locked' : 'on' });
    }
  }

  release(): void {
    this.isHeld = false;
    if (this.hasTextChangedWhileHeld) {
      this.applyAutomaticMode();
    } else if (this.turnsOffOnRelease) {
      this.state.update({ mode: 'off' });
    }
  }

  lock(): void {
    this.turnsOffOnRelease = false;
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
