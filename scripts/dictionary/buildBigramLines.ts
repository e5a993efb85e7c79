import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { UNLISTED_BIGRAM_COST } from '../../src/keyboard/autocorrect/Dictionary';
import { encodeBigramLine } from '../../src/keyboard/autocorrect/dictionaryFormat';
import {
  readRows,
  requireModule,
  type DictionarySources,
} from './readLanguages';

interface Bigram {
  first: string;
  second: string;
  count: number;
}

/** The source omits rare pairs. They hold about this much of a word's count, up to the limit. */
const OMITTED_SHARE = 0.4;
const MAX_OMITTED_COUNT = 20_000_000;

function estimateTotals(
  bigrams: Bigram[],
  position: 'first' | 'second',
  wordCounts: Map<string, number>,
): Map<string, number> {
  return new Map(
    Object.entries(groupBy(bigrams, position)).map(([word, group]) => [
      word,
      sumBy(group, 'count') +
        Math.min(wordCounts.get(word)! * OMITTED_SHARE, MAX_OMITTED_COUNT),
    ]),
  );
}

/**
 * Keeps the pairs that change the ranking most per byte. A pair's cost is its
 * negative pointwise mutual information.
 */
export function buildBigramLines(
  { bigramCountFile, bigramCountScale = 1, maxBigramCount }: DictionarySources,
  wordCounts: Map<string, number>,
): string[] {
  if (!bigramCountFile) {
    return [];
  }
  const bigrams = readRows(requireModule.resolve(bigramCountFile))
    .map(([first = '', second = '', count]) => ({
      first,
      second,
      count: Number(count) / bigramCountScale,
    }))
    .filter(
      ({ first, second }) => wordCounts.has(first) && wordCounts.has(second),
    );
  const firstTotals = estimateTotals(bigrams, 'first', wordCounts);
  const secondTotals = estimateTotals(bigrams, 'second', wordCounts);
  const totalCount = sumBy([...firstTotals.values()]);

  const keptBigrams = bigrams
    .map(({ first, second, count }) => {
      const expectedCount =
        (firstTotals.get(first)! * secondTotals.get(second)!) / totalCount;
      const cost = Math.log(expectedCount / count);
      // Long words are rarely ambiguous, and take more bytes.
      const value =
        (Math.max(count, expectedCount) *
          Math.abs(cost - UNLISTED_BIGRAM_COST)) /
        second.length ** 2;
      return { first, second, cost, value };
    })
    .sort((left, right) => right.value - left.value)
    .slice(0, maxBigramCount);

  return Object.entries(groupBy(keptBigrams, 'first'))
    .map(([first, group]) =>
      encodeBigramLine(
        first,
        group.map(({ second, cost }) => ({ word: second, cost })),
      ),
    )
    .sort();
}
