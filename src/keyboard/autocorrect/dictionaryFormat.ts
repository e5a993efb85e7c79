/**
 * A generated dictionary file. Throughout the engine, a cost is the negative
 * natural logarithm of a probability.
 */
export interface DictionaryData {
  /** The lower-case words, in blocks of `encodeWords` output. */
  wordBlocks: string[];
  /** The number of distinct non-empty prefixes of the words. */
  prefixCount: number;
  /** One line per word: `word follower:c follower:c`, where `c` is an encoded bigram cost. */
  bigramLines: string[];
  /** Words that always have a capital, such as `I'm`. */
  capitalizedWords: string[];
  /** Endings that any word can take, such as `'s`. */
  suffixes: string[];
  /** Lower-case words that are neither suggested nor corrected. */
  offensiveWords: string[];
  /** Common lower-case words of the other keyboard languages. */
  foreignWords: string[];
}

export type WordEntry = [word: string, cost: number];

const RADIX = 36;
const COST_STEP = 0.5;
const MIN_WORD_COST = 3;
const MIN_BIGRAM_COST = -9;

function encodeCost(cost: number, minCost: number): string {
  const step = Math.round((cost - minCost) / COST_STEP);
  return Math.min(Math.max(step, 0), RADIX - 1).toString(RADIX);
}

function decodeCost(digit: string, minCost: number): number {
  return parseInt(digit, RADIX) * COST_STEP + minCost;
}

function getSharedPrefixLength(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}

/**
 * Front-codes sorted entries. Each is one digit for the length of the prefix
 * that it shares with the previous word, the other letters, and a cost digit.
 */
export function encodeWords(sortedEntries: WordEntry[]): string {
  return sortedEntries
    .map(([word, cost], index) => {
      const previousWord = sortedEntries[index - 1]?.[0] ?? '';
      const prefixLength = getSharedPrefixLength(previousWord, word);
      return (
        prefixLength.toString(RADIX) +
        word.slice(prefixLength) +
        encodeCost(cost, MIN_WORD_COST)
      );
    })
    .join(' ');
}

export function decodeWords(block: string): WordEntry[] {
  let word = '';
  return block.split(' ').map(entry => {
    word = word.slice(0, parseInt(entry.charAt(0), RADIX)) + entry.slice(1, -1);
    return [word, decodeCost(entry.slice(-1), MIN_WORD_COST)];
  });
}

/** A follower's cost is what `word` adds to its word cost; it is negative for a likely pair. */
export function encodeBigramLine(word: string, followers: WordEntry[]): string {
  const fields = followers.map(
    ([follower, cost]) => `${follower}:${encodeCost(cost, MIN_BIGRAM_COST)}`,
  );
  return [word, ...fields].join(' ');
}

export function getBigramLineWord(line: string): string {
  return line.slice(0, line.indexOf(' '));
}

export function findBigramCost(line: string, follower: string): number | null {
  const key = ` ${follower}:`;
  const index = line.indexOf(key);
  return index < 0
    ? null
    : decodeCost(line.charAt(index + key.length), MIN_BIGRAM_COST);
}
