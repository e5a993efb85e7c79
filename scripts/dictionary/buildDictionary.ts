import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import sum from 'lodash/sum';
import {
  encodeWords,
  type DictionaryData,
} from '../../src/keyboard/autocorrect/dictionaryFormat';
import {
  readRows,
  requireModule,
  type DictionarySources,
} from './readLanguages';

/** The app decodes one block per task. */
const WORDS_PER_BLOCK = 400;
const COST_STEP = 0.25;
const WORD = /^\p{Ll}[\p{Ll}']*$/u;
/** Corpus words outside the spelling lists are mostly names, which are seldom meant in lower case. */
const UNLISTED_WORD_WEIGHT = 0.25;
/** `cuss` rates a word 0 when it is unlikely to be profane, and 1 or 2 otherwise. */
const MIN_PROFANITY_RATING = 1;

function readWordCounts(sources: DictionarySources): Map<string, number> {
  const corpusCounts = new Map(
    readRows(requireModule.resolve(sources.wordCountFile)).map(
      ([word = '', count]) => [word, Number(count)],
    ),
  );
  const counts = new Map<string, number>();
  for (const { files, count } of sources.spellingLists) {
    for (const word of files.flatMap((file): string[] => requireModule(file))) {
      if (WORD.test(word) && !counts.has(word)) {
        counts.set(word, corpusCounts.get(word) ?? count);
      }
    }
  }
  corpusCounts.forEach((count, word) => {
    if (!counts.has(word) && count >= sources.minCount) {
      counts.set(word, count * UNLISTED_WORD_WEIGHT);
    }
  });
  sources.excludedWords.forEach(word => counts.delete(word));
  return counts;
}

function findOffensiveWords(
  sources: DictionarySources,
  counts: Map<string, number>,
): string[] {
  const ratings: Record<string, number> = requireModule(
    sources.profanityModule,
  ).cuss;
  const profanities = Object.keys(ratings).filter(
    word => ratings[word]! >= MIN_PROFANITY_RATING && counts.has(word),
  );
  return [...new Set([...profanities, ...sources.offensiveWords])]
    .filter(word => !sources.inoffensiveWords.includes(word))
    .sort();
}

function buildWordBlocks(
  costs: Map<string, number>,
): DictionaryData['wordBlocks'] {
  const wordsByCost = groupBy(
    [...costs.keys()].sort(),
    word => Math.round(costs.get(word)! / COST_STEP) * COST_STEP,
  );
  return Object.entries(wordsByCost)
    .flatMap(([cost, words]) =>
      chunk(words, WORDS_PER_BLOCK).map(block => ({
        cost: Number(cost),
        words: encodeWords(block),
      })),
    )
    .sort((left, right) => left.cost - right.cost);
}

function countPrefixes(words: string[]): number {
  return new Set(
    words.flatMap(word =>
      word.split('').map((_, index) => word.slice(0, index + 1)),
    ),
  ).size;
}

export function buildDictionary(
  sources: DictionarySources,
  foreignWords: string[],
): DictionaryData {
  const counts = readWordCounts(sources);
  const offensiveWords = findOffensiveWords(sources, counts);
  offensiveWords.forEach(word => counts.delete(word));

  const totalCount = sum([...counts.values()]);
  const costs = new Map(
    [...counts].map(([word, count]) => [word, Math.log(totalCount / count)]),
  );
  sources.frequencies.forEach((perMillion, word) =>
    costs.set(word.toLowerCase(), Math.log(1_000_000 / perMillion)),
  );

  const bareContractions = new Set(
    [...costs.keys()]
      .filter(word => word.includes("'"))
      .map(word => word.replace("'", '')),
  );

  return {
    wordBlocks: buildWordBlocks(costs),
    prefixCount: countPrefixes([...costs.keys()]),
    capitalizedWords: [...sources.frequencies.keys()].filter(
      word => word !== word.toLowerCase(),
    ),
    suffixes: sources.suffixes,
    titles: sources.titles,
    offensiveWords,
    // On an English keyboard, `Im` more likely lacks an apostrophe than is German.
    foreignWords: [...new Set(foreignWords)]
      .filter(word => !bareContractions.has(word))
      .sort(),
  };
}
