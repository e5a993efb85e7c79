import { decodeWords, type DictionaryData } from './dictionaryFormat';
import { WordTrie } from './WordTrie';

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
    return dictionary;
  }

  removeSuffix(word: string): string {
    const suffix = this.suffixes.find(ending => word.endsWith(ending));
    return suffix ? word.slice(0, -suffix.length) : word;
  }

  getSpelling(word: string): string {
    return this.capitalizedWords.get(word) ?? word;
  }
}
