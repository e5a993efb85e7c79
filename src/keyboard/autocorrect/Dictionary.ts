import chunk from 'lodash/chunk';
import {
  decodeWords,
  findBigramCost,
  getBigramLineWord,
  type DictionaryData,
} from './dictionaryFormat';
import { WordTrie } from './WordTrie';

/** What a previous word with listed followers adds to the cost of any other word. */
export const UNLISTED_BIGRAM_COST = 1;

const BIGRAM_LINES_PER_TASK = 1000;

/** Lets pending touch events run. */
function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** The words of one language. Every `word` parameter is in lower case. */
export class Dictionary {
  readonly trie: WordTrie;
  readonly titles: ReadonlySet<string>;
  readonly offensiveWords: ReadonlySet<string>;
  readonly foreignWords: ReadonlySet<string>;
  private readonly suffixes: readonly string[];
  private readonly capitalizedWords: ReadonlyMap<string, string>;
  private readonly bigramLines = new Map<string, string>();

  private constructor(data: DictionaryData) {
    this.trie = new WordTrie(data.prefixCount);
    this.suffixes = data.suffixes;
    this.titles = new Set(data.titles);
    this.offensiveWords = new Set(data.offensiveWords);
    this.foreignWords = new Set(data.foreignWords);
    this.capitalizedWords = new Map(
      data.capitalizedWords.map(word => [word.toLowerCase(), word]),
    );
  }

  /** Builds in many short tasks, so that a key pressed meanwhile does not wait. */
  static async build(data: DictionaryData): Promise<Dictionary> {
    await yieldToEventLoop();
    const dictionary = new Dictionary(data);
    for (const { cost, words } of data.wordBlocks) {
      await yieldToEventLoop();
      decodeWords(words).forEach(word => dictionary.trie.addWord(word, cost));
    }
    for (const lines of chunk(data.bigramLines, BIGRAM_LINES_PER_TASK)) {
      await yieldToEventLoop();
      lines.forEach(line =>
        dictionary.bigramLines.set(getBigramLineWord(line), line),
      );
    }
    return dictionary;
  }

  /** Returns what `previousWord` adds to the cost of `word`. */
  getBigramCost(previousWord: string | null, word: string): number {
    const line = previousWord && this.bigramLines.get(previousWord);
    return line ? (findBigramCost(line, word) ?? UNLISTED_BIGRAM_COST) : 0;
  }

  removeSuffix(word: string): string {
    const suffix = this.suffixes.find(ending => word.endsWith(ending));
    return suffix ? word.slice(0, -suffix.length) : word;
  }

  getSpelling(word: string): string {
    return this.capitalizedWords.get(word) ?? word;
  }
}
