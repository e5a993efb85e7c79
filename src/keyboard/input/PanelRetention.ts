import type { Panel } from './panel';
import { PanelMemory } from './PanelMemory';

export const RETENTION_MS = 5 * 60 * 1000;

interface RetainedPanels {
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
