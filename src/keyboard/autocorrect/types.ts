import type { Point, Size } from '../input/geometry';

/** The rectangle of a letter key, in the coordinates of the touches. */
export interface LetterKey extends Point, Size {
  /** In lower case. */
  letter: string;
}

export interface TypingContext {
  textBeforeCursor: string;
  /**
   * The touch points of the last characters of `textBeforeCursor`, aligned to
   * its end. A character without one (null, or before the first) was not typed
   * with a tap on a letter key.
   */
  touches: readonly (Point | null)[];
  letterKeys: readonly LetterKey[];
}

export interface Suggestions {
  /** The end of `textBeforeCursor` that a candidate replaces. */
  typedWord: string;
  /** Two other words, best first, in the case of `typedWord`. */
  candidates: string[];
  /** What a separator applies: `candidates[0]`, or null to keep `typedWord`. */
  correction: string | null;
}
