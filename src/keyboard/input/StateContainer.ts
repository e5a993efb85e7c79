/**
 * Observable state outside Redux, because keystrokes must never enter the
 * store. `get` and `subscribe` fit React's `useSyncExternalStore`.
 */
export class StateContainer<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  readonly get = (): State => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  /** Notifies the listeners only if a value differs. */
  update(changes: Partial<State>): void {
    const keys = Object.keys(changes) as (keyof State)[];
    if (keys.some(key => changes[key] !== this.state[key])) {
      this.state = { ...this.state, ...changes };
      this.listeners.forEach(listener => listener());
    }
  }
}
