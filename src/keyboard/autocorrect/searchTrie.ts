import type { MatchCollector } from './MatchCollector';
import { MAX_SUBSTITUTION_COST, type LetterCosts } from './touchModel';
import { ROOT_NODE, type WordTrie } from './WordTrie';

const APOSTROPHE = "'".charCodeAt(0);

const MISSING_APOSTROPHE_COST = 2;
const MISSING_DOUBLE_LETTER_COST = 4;
const MISSING_LETTER_COST = 6;
const EXTRA_LETTER_COST = 9.5;
/** For an extra touch on or near the key of the letter before or after it. */
const EXTRA_NEARBY_LETTER_COST = 6;
const SWAPPED_LETTERS_COST = 6;
const COMPLETION_COST = 2;

/**
 * The limit on the cost of typing errors grows with the letters typed. The trie
 * branches most near its root, so this limit decides the search time.
 */
const INITIAL_ERROR_LIMIT = 7;
const ERROR_LIMIT_PER_LETTER = 1.25;
const MAX_ERROR_LIMIT = 16;

/** Adds to `matches` the best words below `node`, each with its own cost plus `cost`. */
export function searchCompletions(
  trie: WordTrie,
  node: number,
  cost: number,
  matches: MatchCollector,
): void {
  const { firstChildren, nextSiblings, subtreeCosts, wordCosts } = trie;
  for (let child = firstChildren[node]!; child; child = nextSiblings[child]!) {
    if (cost + subtreeCosts[child]! >= matches.maxCompletionCost) {
      return;
    }
    if (cost + wordCosts[child]! < matches.maxCompletionCost) {
      matches.addCompletion(trie.getWord(child), cost + wordCosts[child]!);
    }
    searchCompletions(trie, child, cost, matches);
  }
}

/**
 * Adds to `matches` the words that `typedWord` may stand for, each with its own
 * cost plus that of the typing errors. A depth-first branch-and-bound search.
 * It runs on every key without a JIT, so the loops avoid calls and allocation.
 */
export function searchTrie(
  trie: WordTrie,
  typedWord: string,
  letterCosts: readonly LetterCosts[],
  matches: MatchCollector,
): void {
  const { charCodes, firstChildren, nextSiblings, subtreeCosts, wordCosts } =
    trie;
  const typedCodes = letterCosts.map((_, index) => typedWord.charCodeAt(index));
  const extraLetterCosts = letterCosts.map((costs, index) =>
    costs.has(typedWord.charCodeAt(index - 1)) ||
    costs.has(typedWord.charCodeAt(index + 1))
      ? EXTRA_NEARBY_LETTER_COST
      : EXTRA_LETTER_COST,
  );
  const errorLimits = Array.from({ length: typedWord.length + 1 }, (_, index) =>
    Math.min(
      INITIAL_ERROR_LIMIT + ERROR_LIMIT_PER_LETTER * index,
      MAX_ERROR_LIMIT,
    ),
  );

  /** The letters down to `node` account for the typed letters before `index`, at `cost`. */
  function visitNode(node: number, index: number, cost: number): void {
    if (!node || cost + subtreeCosts[node]! > matches.maxCost) {
      return;
    }
    const costs = letterCosts[index];
    const typedCode = typedCodes[index]!;

    // The typed letter goes first, because it lowers `matches.maxCost` soonest.
    if (costs) {
      visitNode(trie.findChild(node, typedCode), index + 1, cost);
    } else {
      if (cost + wordCosts[node]! <= matches.maxCost) {
        matches.addWholeWord(trie.getWord(node), cost + wordCosts[node]!);
      }
      searchCompletions(trie, node, cost + COMPLETION_COST, matches);
    }

    const nextCosts = letterCosts[index + 1];
    const errorBudget = errorLimits[index]! - cost;
    for (
      let child = firstChildren[node]!;
      child;
      child = nextSiblings[child]!
    ) {
      let budget = matches.maxCost - cost - subtreeCosts[child]!;
      if (budget < 0) {
        break;
      }
      budget = budget < errorBudget ? budget : errorBudget;
      const code = charCodes[child]!;

      if (costs && code !== typedCode) {
        const substitutionCost = costs.get(code) ?? MAX_SUBSTITUTION_COST;
        if (substitutionCost <= budget) {
          visitNode(child, index + 1, cost + substitutionCost);
        }
      }
      const missingCost =
        code === APOSTROPHE
          ? MISSING_APOSTROPHE_COST
          : code === charCodes[node]
            ? MISSING_DOUBLE_LETTER_COST
            : MISSING_LETTER_COST;
      if (missingCost <= budget) {
        visitNode(child, index, cost + missingCost);
      }
      if (nextCosts && SWAPPED_LETTERS_COST <= budget) {
        const swapCost =
          SWAPPED_LETTERS_COST + (nextCosts.get(code) ?? Infinity);
        if (swapCost <= budget) {
          const grandchild = trie.findChild(child, typedCode);
          visitNode(grandchild, index + 2, cost + swapCost);
        }
      }
    }

    if (costs && extraLetterCosts[index]! <= errorBudget) {
      visitNode(node, index + 1, cost + extraLetterCosts[index]!);
    }
  }

  visitNode(ROOT_NODE, 0, 0);
}
