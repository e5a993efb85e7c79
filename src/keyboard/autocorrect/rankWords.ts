import type { Dictionary } from './Dictionary';
import {
  getForeignLogOdds,
  getForeignWordCost,
  getUnknownWordCost,
} from './languageModel';
import { MatchCollector } from './MatchCollector';
import type { WordContext } from './parseWordContext';
import { searchTrie } from './searchTrie';
import { isNearMiss, type LetterCosts } from './touchModel';

export interface Ranking {
  /** Words other than the typed one, best first. */
  words: string[];
  /** Whether `words[0]` is clearly what was meant. */
  isConfident: boolean;
}

interface RankedWord {
  word: string;
  cost: number;
}

/** Replacing a real word is the mistake that users mind most. */
const KNOWN_WORD_BONUS = 1;
const MIN_CORRECTION_PROBABILITY = 0.7;

function compareCosts(first: RankedWord, second: RankedWord): number {
  return first.cost - second.cost;
}

/** Returns the cost of the explanation that `word` was meant as it is. */
function getLiteralCost(
  dictionary: Dictionary,
  word: string,
  { previousWord, recentWords }: WordContext,
): number {
  const foreignLogOdds = getForeignLogOdds(dictionary, recentWords);
  if (foreignLogOdds >= 0) {
    return -Infinity;
  }
  return Math.min(
    dictionary.trie.getWordCost(word) +
      dictionary.getBigramCost(previousWord, word) -
      KNOWN_WORD_BONUS,
    getUnknownWordCost(word),
    getForeignWordCost(dictionary, word) - foreignLogOdds,
  );
}

function getProbability(cost: number, allCosts: number[]): number {
  return 1 / allCosts.reduce((sum, other) => sum + Math.exp(cost - other), 0);
}

/**
 * Ranks the words that the normalized `word` may stand for with a noisy-channel
 * model: word frequency, the previous word and the touch positions.
 */
export function rankWords(
  dictionary: Dictionary,
  word: string,
  letterCosts: readonly LetterCosts[],
  context: WordContext,
): Ranking {
  const matches = new MatchCollector(getUnknownWordCost(word));
  searchTrie(dictionary.trie, word, letterCosts, matches);
  matches.wholeWords.delete(word);

  const rankInContext = (costs: Map<string, number>): RankedWord[] =>
    Array.from(costs, ([match, cost]) => ({
      word: match,
      cost: cost + dictionary.getBigramCost(context.previousWord, match),
    })).sort(compareCosts);
  const wholeWords = rankInContext(matches.wholeWords);
  const completions = rankInContext(matches.completions);

  const [best] = wholeWords;
  const isKnownWord = dictionary.trie.getWordCost(word) < Infinity;
  const isConfident =
    best !== undefined &&
    (!isKnownWord || isNearMiss(best.word, letterCosts)) &&
    getProbability(best.cost, [
      getLiteralCost(dictionary, word, context),
      ...wholeWords.map(match => match.cost),
    ]) >= MIN_CORRECTION_PROBABILITY;

  const words = [
    ...(isConfident ? [best] : []),
    ...[...wholeWords, ...completions].sort(compareCosts),
  ].map(match => match.word);
  return {
    words: [...new Set(words)].filter(match => match !== word),
    isConfident,
  };
}
