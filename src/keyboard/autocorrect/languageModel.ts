import clamp from 'lodash/clamp';
import type { Dictionary } from './Dictionary';

/** A name, a term or a slang word that the dictionary lacks. */
const UNKNOWN_WORD_COST = 9;
const UNKNOWN_LETTER_COST = 1.9;
/** An unknown word is far more likely to be meant if it can be a name. */
const NAME_BONUS = 4;
/** Replacing a real word is the mistake that users mind most. */
const KNOWN_WORD_BONUS = 1;

/** The cost of a word within a text in another language. */
const COMMON_FOREIGN_WORD_COST = 4.5;
const RARE_FOREIGN_WORD_COST = 7;
/** Other languages borrow any word (`train`, `service`) but the most frequent ones. */
const MIN_LOANWORD_COST = 7.5;
const BORROWING_COST = 0.5;

const INITIAL_FOREIGN_LOG_ODDS = -3;
const MIN_FOREIGN_LOG_ODDS = -10;
const MAX_FOREIGN_LOG_ODDS = 10;
const MAX_LOG_ODDS_PER_WORD = 6;

export function getUnknownWordCost(word: string): number {
  return UNKNOWN_WORD_COST + UNKNOWN_LETTER_COST * word.length;
}

export function getNameCost(word: string): number {
  return getUnknownWordCost(word) - NAME_BONUS;
}

function getNativeWordCost(dictionary: Dictionary, word: string): number {
  return Math.min(
    dictionary.trie.getWordCost(word) - KNOWN_WORD_BONUS,
    getUnknownWordCost(word),
  );
}

function getForeignWordCost(dictionary: Dictionary, word: string): number {
  if (dictionary.foreignWords.has(word)) {
    return COMMON_FOREIGN_WORD_COST;
  }
  const cost = dictionary.trie.getWordCost(word);
  return Math.min(
    RARE_FOREIGN_WORD_COST + UNKNOWN_LETTER_COST * word.length,
    cost >= MIN_LOANWORD_COST ? cost + BORROWING_COST : Infinity,
  );
}

/**
 * Returns the log odds that the text is not in the dictionary's language. The
 * bounds let a few words outweigh any number of earlier ones.
 */
function getForeignLogOdds(
  dictionary: Dictionary,
  recentWords: readonly string[],
): number {
  return recentWords.reduce((logOdds, word) => {
    const evidence = clamp(
      getNativeWordCost(dictionary, word) -
        getForeignWordCost(dictionary, word),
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

/**
 * Returns the cost of the explanation that `word` was meant as typed. It is
 * -Infinity, which no correction beats, when `recentWords` are likely foreign.
 */
export function getLiteralCost(
  dictionary: Dictionary,
  word: string,
  recentWords: readonly string[],
): number {
  const foreignLogOdds = getForeignLogOdds(dictionary, recentWords);
  return foreignLogOdds >= 0
    ? -Infinity
    : Math.min(
        getNativeWordCost(dictionary, word),
        getForeignWordCost(dictionary, word) - foreignLogOdds,
      );
}
