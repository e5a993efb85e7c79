import clamp from 'lodash/clamp';
import type { Dictionary } from './Dictionary';

/** A name, a term or a slang word that the dictionary lacks. */
const UNKNOWN_WORD_COST = 12;
const UNKNOWN_LETTER_COST = 1.5;

/** The cost of a word in a text of another language. */
const COMMON_FOREIGN_WORD_COST = 6.5;
const RARE_FOREIGN_WORD_COST = 8;

const INITIAL_FOREIGN_LOG_ODDS = -4;
const MIN_FOREIGN_LOG_ODDS = -10;
const MAX_FOREIGN_LOG_ODDS = 8;
const MAX_LOG_ODDS_PER_WORD = 6;

export function getUnknownWordCost(word: string): number {
  return UNKNOWN_WORD_COST + UNKNOWN_LETTER_COST * word.length;
}

export function getForeignWordCost(
  dictionary: Dictionary,
  word: string,
): number {
  return dictionary.foreignWords.has(word)
    ? COMMON_FOREIGN_WORD_COST
    : RARE_FOREIGN_WORD_COST + UNKNOWN_LETTER_COST * word.length;
}

/**
 * Returns the log odds that the text is not in the dictionary's language. The
 * bounds let a few words outweigh any number of earlier ones.
 */
export function getForeignLogOdds(
  dictionary: Dictionary,
  recentWords: readonly string[],
): number {
  return recentWords.reduce((logOdds, word) => {
    const nativeCost = Math.min(
      dictionary.trie.getWordCost(word),
      getUnknownWordCost(word),
    );
    const evidence = clamp(
      nativeCost - getForeignWordCost(dictionary, word),
      -MAX_LOG_ODDS_PER_WORD,
      MAX_LOG_ODDS_PER_WORD,
    );
    return clamp(
      logOdds + evidence,
      MIN_FOREIGN_LOG_ODDS,
      MAX_FOREIGN_LOG_ODDS,
    );
  }, INITIAL_FOREIGN_LOG_ODDS);
}
