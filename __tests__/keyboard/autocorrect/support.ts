import type { LetterKey } from '../../../src/keyboard/autocorrect/types';

const KEY_WIDTH = 36;
const KEY_HEIGHT = 54;
const ROWS = [
  { letters: 'qwertyuiop', indent: 0 },
  { letters: 'asdfghjkl', indent: 0.5 },
  { letters: 'zxcvbnm', indent: 1.5 },
];

export const letterKeys: LetterKey[] = ROWS.flatMap(
  ({ letters, indent }, row) =>
    [...letters].map((letter, column) => ({
      letter,
      x: (indent + column) * KEY_WIDTH,
      y: row * KEY_HEIGHT,
      width: KEY_WIDTH,
      height: KEY_HEIGHT,
    })),
);

/** `offset` is in key widths, to the right of the key's center. */
export function createTouch(letter: string, offset = 0) {
  const key = letterKeys.find(candidate => candidate.letter === letter)!;
  return { x: key.x + (0.5 + offset) * key.width, y: key.y + key.height / 2 };
}
