import type { Panel } from './panel';
import { TextBuffer } from './TextBuffer';

/** What the panels hold for one app. A key is `<panel name>.<value name>`. */
export class PanelMemory {
  private readonly values = new Map<string, unknown>();

  /** The caller must use one type per `key`. */
  getValue<Value>(key: string, createValue: () => Value): Value {
    if (!this.values.has(key)) {
      this.values.set(key, createValue());
    }
    return this.values.get(key) as Value;
  }

  getBuffer(key: string): TextBuffer {
    return this.getValue(key, () => new TextBuffer());
  }

  clearPanel(name: Panel['name']): void {
    this.getPanelKeys(name).forEach(key => this.values.delete(key));
  }

  /** Whether `panel` holds unfinished work. */
  shouldReopen({ name }: Panel): boolean {
    if (name === 'templates') {
      return false;
    }
    // Voice is interrupted by the system's microphone prompt.
    return name === 'fillIn' || name === 'voice' || this.hasText(name);
  }

  private hasText(name: Panel['name']): boolean {
    return this.getPanelKeys(name).some(key => {
      const value = this.values.get(key);
      return value instanceof TextBuffer && value.state.get().text !== '';
    });
  }

  private getPanelKeys(name: Panel['name']): string[] {
    return [...this.values.keys()].filter(key => key.startsWith(`${name}.`));
  }
}
