import type { Dictionary } from './Dictionary';
import {
  getForeignLogOdds,
  getForeignWordCost,
  getUnknownWordCost,
} from './languageModel';
import { MatchCollector } from './MatchCollector';
import type { WordContext } from './parseWordContext';
import { searchTrie } from './searchTrie';
import type { LetterCosts } from './touchModel';

export interface Ranking {
  /** Other words than the typed one, best first. */
  words: string[];
  /** Whether `words[0]` is clearly what was meant. */
  isConfident: boolean;
}

/** Replacing a real word is the mistake that users mind most. */
const KNOWN_WORD_BONUS = 1;
const MIN_CORRECTION_PROBABILITY = 0.7;

function getKeepCost(
  dictionary: Dictionary,
  word: string,
  context: WordContext,
): number {
  const foreignLogOdds = getForeignLogOdds(dictionary, context.recentWords);
  if (foreignLogOdds >= 0) {
    return -Infinity;
  }
  return Math.min(
    dictionary.trie.getWordCost(word) +
      dictionary.getBigramCost(context.previousWord, word) -
      KNOWN_WORD_BONUS,
    getUnknownWordCost(word),
    getForeignWordCost(dictionary, word) - foreignLogOdds,
  );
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

  const rankInContext = (costs: Map<string, number>): RankedWord[] =>
    Array.from(costs.keys())
      .filter(match => match !== word)
      .map(match => ({
        word: match,
        cost:
          costs.get(match)! +
          dictionary.getBigramCost(context.previousWord, match),
      }))
      .sort(compareCosts);
  const wholeWords = rankInContext(matches.wholeWords);
  const words = [...wholeWords, ...rankInContext(matches.completions)]
    .sort(compareCosts)
    .map(match => match.word);

  const best = wholeWords[0];
  if (best) {
    const relativeWeight = wholeWords.reduce(
      (sum, match) => sum + Math.exp(best.cost - match.cost),
      Math.exp(best.cost - getKeepCost(dictionary, word, context)),
    );
    if (1 / relativeWeight >= MIN_CORRECTION_PROBABILITY) {
      return { words: [...new Set([best.word, ...words])], isConfident: true };
    }
  }
  return { words: [...new Set(words)], isConfident: false };
}

interface RankedWord {
  word: string;
  cost: number;
}

function compareCosts(first: RankedWord, second: RankedWord): number {
  return first.cost - second.cost;
}
