import type { Panel } from './panel';
import { TextBuffer } from './TextBuffer';

export const RETENTION_MS = 5 * 60 * 1000;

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

  /** Whether the user left `panel` in the middle of something. */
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

export interface RetainedPanels {
  memory: PanelMemory;
  panel: Panel | null;
}

/**
 * Keeps each app's panel inputs in memory while the user is elsewhere. Entries
 * expire by timestamp, because timers stop while the keyboard is hidden.
 */
export class PanelRetention {
  private readonly entries = new Map<
    string,
    RetainedPanels & { expiresAt: number }
  >();

  savePanels(packageName: string, { memory, panel }: RetainedPanels): void {
    this.entries.set(packageName, {
      memory,
      panel: panel !== null && memory.shouldReopen(panel) ? panel : null,
      expiresAt: Date.now() + RETENTION_MS,
    });
  }

  restorePanels(packageName: string): RetainedPanels {
    this.removeExpired();
    const entry = this.entries.get(packageName);
    this.entries.delete(packageName);
    return {
      memory: entry?.memory ?? new PanelMemory(),
      panel: entry?.panel ?? null,
    };
  }

  removeExpired(): void {
    const now = Date.now();
    this.entries.forEach(({ expiresAt }, packageName) => {
      if (expiresAt <= now) {
        this.entries.delete(packageName);
      }
    });
  }

  removeAll(): void {
    this.entries.clear();
  }
}
