import type { Dictionary } from './Dictionary';
import { getLiteralCost, getUnknownWordCost } from './languageModel';
import { MatchCollector } from './MatchCollector';
import { searchTrie } from './searchTrie';
import { isNearMiss, type LetterCosts } from './touchModel';

export interface Ranking {
  /** Words other than the typed one, best first. */
  words: string[];
  /** Whether `words[0]` is clearly what was meant. */
  isConfident: boolean;
}

const MIN_CORRECTION_PROBABILITY = 0.75;

function sortByCost(matches: [string, number][]): string[] {
  return matches
    .sort((first, second) => first[1] - second[1])
    .map(match => match[0]);
}

function getProbability(cost: number, allCosts: number[]): number {
  return 1 / allCosts.reduce((sum, other) => sum + Math.exp(cost - other), 0);
}

/**
 * Ranks the words that the normalized `word` may stand for, with a noisy-channel
 * model of word frequencies and touch positions.
 */
export function rankWords(
  dictionary: Dictionary,
  word: string,
  letterCosts: readonly LetterCosts[],
  recentWords: readonly string[],
): Ranking {
  const matches = new MatchCollector(getUnknownWordCost(word));
  searchTrie(dictionary.trie, word, letterCosts, matches);
  const { wholeWords, completions } = matches;
  const isKnownWord = dictionary.trie.getWordCost(word) < Infinity;
  wholeWords.delete(word);
  completions.delete(word);

  const words = sortByCost([...wholeWords, ...completions]);
  const [bestWord] = sortByCost([...wholeWords]);
  const isConfident =
    bestWord !== undefined &&
    // A real word that was hit squarely stays, however rare it is.
    (!isKnownWord || isNearMiss(bestWord, letterCosts)) &&
    getProbability(wholeWords.get(bestWord)!, [
      getLiteralCost(dictionary, word, recentWords),
      ...wholeWords.values(),
    ]) >= MIN_CORRECTION_PROBABILITY;
  return {
    words: [...new Set(isConfident ? [bestWord, ...words] : words)],
    isConfident,
  };
}
