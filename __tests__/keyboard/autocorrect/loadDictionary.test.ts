import data from '../../../src/assets/dictionaries/en.json';
import {
  decodeWords,
  encodeWords,
} from '../../../src/keyboard/autocorrect/dictionaryFormat';
import { loadDictionary } from '../../../src/keyboard/autocorrect/loadDictionary';

it('has no dictionary for a keyboard language without data', async () => {
  expect(await loadDictionary('fr')).toBeNull();
});

it('finds every word of the file at its cost', async () => {
  const { trie } = (await loadDictionary('en'))!;
  const mismatchedWords = data.wordBlocks.flatMap(({ cost, words }) =>
    decodeWords(words).filter(word => trie.getWordCost(word) !== cost),
  );
  expect(mismatchedWords).toEqual([]);
  expect(trie.getWordCost('thankz')).toBe(Infinity);
});

it('lets other tasks run between the blocks of words', async () => {
  let taskCount = 0;
  const timer = setInterval(() => taskCount++, 0);
  await loadDictionary('en');
  clearInterval(timer);
  expect(taskCount).toBeGreaterThan(data.wordBlocks.length / 2);
});

it('decodes the words that it encoded', () => {
  const words = [
    'a',
    "it's",
    'item',
    'internationalization',
    'internationally',
    'été',
  ];
  expect(decodeWords(encodeWords(words))).toEqual(words);
});
