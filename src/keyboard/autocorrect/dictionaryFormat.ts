/**
 * A generated dictionary file. Throughout the engine, a cost is the negative
 * natural logarithm of a probability.
 */
export interface DictionaryData {
  /** The lower-case words as `encodeWords` output, in ascending order of cost. */
  wordBlocks: { cost: number; words: string }[];
  /** The number of distinct non-empty prefixes of the words. */
  prefixCount: number;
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

const RADIX = 36;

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
