import type { SurroundingText } from '../../platform/inputMethod';

/** A slash inside a word (`and/or`, a date, a URL) or a second slash (a path) is no trigger. */
const TRIGGER_PATTERN = /(?:^|\s)(\/[^\s/]{0,32})$/;

/** Returns the `/shortcut` that ends at the cursor, with its slash. */
export function findShortcutTrigger(text: SurroundingText): string | null {
  if (text.selected !== '' || /^\S/.test(text.after)) {
    return null;
  }
  return TRIGGER_PATTERN.exec(text.before)?.[1] ?? null;
}
