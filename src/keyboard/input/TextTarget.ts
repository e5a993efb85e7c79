import type { SurroundingText } from '../../platform/inputMethod';
import type { FieldTraits } from './fieldTraits';
import { getFirstGrapheme, getLastGrapheme } from './graphemes';

export type CursorDirection = 'left' | 'right';

/** What the keys write to: the other app's field, or a panel input. */
export interface TextTarget {
  readonly traits: FieldTraits;
  /** Returns null while the text is unknown. */
  getText(): SurroundingText | null;
  /** Calls `listener` after each change of the text or the cursor. */
  subscribe(listener: () => void): () => void;
  insertText(text: string): void;
  /** Replaces `expected`, which must end at the cursor, with `text`. */
  replaceBeforeCursor(expected: string, text: string): void;
  /** Deletes the selection, or else the grapheme before the cursor. */
  deleteBackward(): void;
  moveCursor(direction: CursorDirection): void;
  performEnter(): void;
}

export function removeSuffix(text: string, suffix: string): string {
  return text.slice(0, text.length - suffix.length);
}

/** Collapses the selection towards `direction`, or else moves by one grapheme. */
export function applyCursorMove(
  { before, selected, after }: SurroundingText,
  direction: CursorDirection,
): SurroundingText {
  if (direction === 'left') {
    const grapheme = selected === '' ? getLastGrapheme(before) : '';
    return {
      before: removeSuffix(before, grapheme),
      selected: '',
      after: grapheme + selected + after,
    };
  }
  const grapheme = selected === '' ? getFirstGrapheme(after) : '';
  return {
    before: before + selected + grapheme,
    selected: '',
    after: after.slice(grapheme.length),
  };
}
