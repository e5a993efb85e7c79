import clamp from 'lodash/clamp';

/**
 * A generated dictionary file. Throughout the engine, a cost is the negative
 * natural logarithm of a probability.
 */
export interface DictionaryData {
  /** The lower-case words as `encodeWords` output, in ascending order of cost. */
  wordBlocks: { cost: number; words: string }[];
  /** The number of distinct non-empty prefixes of the words. */
  prefixCount: number;
  /** One `encodeBigramLine` output for each first word. */
  bigramLines: string[];
  /** Words that always have a capital, such as `I'm`. */
  capitalizedWords: string[];
  /** Endings that any word can take, such as `'s`. */
  suffixes: string[];
  /** Abbreviations whose period does not end a sentence, such as `mr`. */
  titles: string[];
  /** Words that are neither suggested nor corrected. */
  offensiveWords: string[];
  /** Common words of the other keyboard languages. */
  foreignWords: string[];
}

export interface Follower {
  word: string;
  /** What the first word adds to this word's cost; negative for a likely pair. */
  cost: number;
}

/** The precision of stored costs. */
export const COST_STEP = 0.5;

const RADIX = 36;
const MIN_BIGRAM_COST = -9;

function getSharedPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}

/**
 * Front coding: one digit replaces the prefix that a word shares with the one
 * before it, so `ship shop` becomes `0ship 2op`.
 */
export function encodeWords(sortedWords: string[]): string {
  return sortedWords
    .map((word, index) => {
      const length = getSharedPrefixLength(sortedWords[index - 1] ?? '', word);
      return length.toString(RADIX) + word.slice(length);
    })
    .join(' ');
}

export function decodeWords(encodedWords: string): string[] {
  let word = '';
  return encodedWords.split(' ').map(entry => {
    word = word.slice(0, parseInt(entry.charAt(0), RADIX)) + entry.slice(1);
    return word;
  });
}

/** Returns `word follower:c follower:c`, with one digit `c` for each cost. It is searched as it is. */
export function encodeBigramLine(word: string, followers: Follower[]): string {
  const fields = followers.map(follower => {
    const step = Math.round((follower.cost - MIN_BIGRAM_COST) / COST_STEP);
    return `${follower.word}:${clamp(step, 0, RADIX - 1).toString(RADIX)}`;
  });
  return [word, ...fields].join(' ');
}

export function getBigramLineWord(line: string): string {
  return line.slice(0, line.indexOf(' '));
}

export function findBigramCost(line: string, follower: string): number | null {
  const key = ` ${follower}:`;
  const index = line.indexOf(key);
  if (index < 0) {
    return null;
  }
  const step = parseInt(line.charAt(index + key.length), RADIX);
  return MIN_BIGRAM_COST + step * COST_STEP;
}
