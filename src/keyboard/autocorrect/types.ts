export interface TouchPoint {
  x: number;
  y: number;
}

/** The rectangle of a letter key, in the coordinates of `TouchPoint`. */
export interface LetterKey {
  /** In lower case. */
  letter: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TypingContext {
  textBeforeCursor: string;
  /**
   * The touch points of the last characters of `textBeforeCursor`, aligned to
   * its end. A character without one (null, or before the first) was not typed
   * with a tap on a letter key.
   */
  touches: readonly (TouchPoint | null)[];
  letterKeys: readonly LetterKey[];
}

export interface Suggestions {
  /** The end of `textBeforeCursor` that a candidate replaces. */
  typedWord: string;
  /** At most two other words, best first, in the case of `typedWord`. */
  candidates: string[];
  /** What a separator applies: `candidates[0]`, or null to keep `typedWord`. */
  correction: string | null;
}
