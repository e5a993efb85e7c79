import type { Point } from '../input/geometry';
import type { LetterKey } from './types';

/** Standard deviations of a tap around the center of its key, as shares of the key's size. */
const HORIZONTAL_DEVIATION = 0.29;
const VERTICAL_DEVIATION = 0.23;

/** A letter from a distant key is a spelling mistake, whatever the distance. */
export const MAX_SUBSTITUTION_COST = 10;

/** Reached by a touch about a quarter of a key's width from the letter's key. */
const MAX_NEAR_MISS_COST = 3.5;

/** Costs by char code. A letter without an entry costs `MAX_SUBSTITUTION_COST`. */
export type LetterCosts = ReadonlyMap<number, number>;

function getTouchCost(touch: Point, key: LetterKey): number {
  const x = ((touch.x - key.x) / key.width - 0.5) / HORIZONTAL_DEVIATION;
  const y = ((touch.y - key.y) / key.height - 0.5) / VERTICAL_DEVIATION;
  return (x * x + y * y) / 2;
}

/**
 * Returns the cost that each nearby letter was meant, relative to `letter`.
 * Without `touch`, the center of the letter's key stands in for it.
 */
export function getLetterCosts(
  letter: string,
  touch: Point | null,
  letterKeys: readonly LetterKey[],
): LetterCosts {
  const costs = new Map<number, number>();
  const typedKey = letterKeys.find(key => key.letter === letter);
  if (typedKey) {
    const point = touch ?? {
      x: typedKey.x + typedKey.width / 2,
      y: typedKey.y + typedKey.height / 2,
    };
    const typedCost = getTouchCost(point, typedKey);
    letterKeys.forEach(key => {
      const cost = getTouchCost(point, key) - typedCost;
      if (cost < MAX_SUBSTITUTION_COST) {
        costs.set(key.letter.charCodeAt(0), Math.max(cost, 0));
      }
    });
  }
  return costs.set(letter.charCodeAt(0), 0);
}

/** Whether every touch was on, or close to, the key of the letter that `word` has there. */
export function isNearMiss(
  word: string,
  letterCosts: readonly LetterCosts[],
): boolean {
  return (
    word.length === letterCosts.length &&
    letterCosts.every(
      (costs, index) =>
        (costs.get(word.charCodeAt(index)) ?? Infinity) <= MAX_NEAR_MISS_COST,
    )
  );
}
