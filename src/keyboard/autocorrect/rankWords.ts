import type { Dictionary } from './Dictionary';
import {
  getLiteralCost,
  getNameCost,
  getUnknownWordCost,
} from './languageModel';
import { hasCapital } from './letterCase';
import { MatchCollector } from './MatchCollector';
import type { WordContext } from './parseWordContext';
import { searchCompletions, searchTrie } from './searchTrie';
import { isNearMiss, type LetterCosts } from './touchModel';

export interface Ranking {
  /** Words other than the typed one, best first. */
  words: string[];
  /** Whether `words[0]` is clearly what was meant. */
  isConfident: boolean;
}

const MIN_CORRECTION_PROBABILITY = 0.75;
/** About one word in 3,000 of a text. */
const MAX_FREQUENT_WORD_COST = 8;

/** Equal for words that differ only in swapped or doubled letters, or in apostrophes. */
function getLetterSet(word: string): string {
  return [...new Set(word.replaceAll("'", ''))].sort().join('');
}

function sortByCost(matches: [string, number][]): string[] {
  return matches
    .sort((first, second) => first[1] - second[1])
    .map(match => match[0]);
}

function getProbability(cost: number, allCosts: number[]): number {
  return 1 / allCosts.reduce((sum, other) => sum + Math.exp(cost - other), 0);
}

/** Returns `count` words other than `word`, among those that share the longest prefix with it. */
export function findSimilarWords(
  { trie }: Dictionary,
  word: string,
  count: number,
): string[] {
  const words = new Set<string>();
  for (let length = word.length; length >= 0 && words.size < count; length--) {
    const matches = new MatchCollector(Infinity);
    searchCompletions(trie, trie.findNode(word.slice(0, length)), 0, matches);
    matches.completions.delete(word);
    sortByCost([...matches.completions]).forEach(match => words.add(match));
  }
  return [...words].slice(0, count);
}

/**
 * Ranks the words that the normalized `word` may stand for, with a noisy-channel
 * model of word frequencies and touch positions.
 */
export function rankWords(
  dictionary: Dictionary,
  word: string,
  letterCosts: readonly LetterCosts[],
  { typedWord, recentWords }: WordContext,
): Ranking {
  const { trie } = dictionary;
  const matches = new MatchCollector(getUnknownWordCost(word));
  searchTrie(trie, word, letterCosts, matches);
  const { wholeWords, completions } = matches;
  wholeWords.delete(word);
  completions.delete(word);

  const words = sortByCost([...wholeWords, ...completions]);
  const [bestWord] = sortByCost([...wholeWords]);
  if (bestWord === undefined) {
    return { words, isConfident: false };
  }
  const isTouchError = isNearMiss(bestWord, letterCosts);
  const isCommonTypo =
    trie.getWordCost(bestWord) <= MAX_FREQUENT_WORD_COST &&
    getLetterSet(bestWord) === getLetterSet(word);
  const canBeName = hasCapital(typedWord) && !isTouchError && !isCommonTypo;
  const literalCost = Math.min(
    getLiteralCost(dictionary, word, recentWords),
    canBeName ? getNameCost(word) : Infinity,
  );
  // A dictionary word stays, however rare it is, unless a touch error explains it.
  const isConfident =
    (isTouchError || trie.getWordCost(word) === Infinity) &&
    getProbability(wholeWords.get(bestWord)!, [
      literalCost,
      ...wholeWords.values(),
    ]) >= MIN_CORRECTION_PROBABILITY;
  return {
    words: [...new Set(isConfident ? [bestWord, ...words] : words)],
    isConfident,
  };
}
