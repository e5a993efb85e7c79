import type { Cache } from './Cache';
import { splitTokens, toIndexText } from './indexText';

/** Keeps a result row under the 2 MB that an Android cursor can hold. */
const WORDS_PER_CHUNK = 20_000;

/** The distinct tokens of the cached templates at one moment. */
export class WordList {
  /** One string, with a space on both sides of each word, is scanned natively. */
  private readonly text: string;

  constructor(chunks: string[]) {
    this.text = ` ${chunks.join(' ')} `;
  }

  /** Ignores case and accents. */
  has(word: string): boolean {
    const tokens = splitTokens(toIndexText(word));
    return (
      tokens.length > 0 &&
      tokens.every(token => this.text.includes(` ${token} `))
    );
  }

  /** Returns up to `limit` words that contain `token` but do not start with it. */
  findInfixWords(token: string, limit: number): string[] {
    const words: string[] = [];
    let index = this.text.indexOf(token);
    while (index !== -1 && words.length < limit) {
      const start = this.text.lastIndexOf(' ', index) + 1;
      const end = this.text.indexOf(' ', index);
      if (start < index) {
        words.push(this.text.slice(start, end));
      }
      index = this.text.indexOf(token, end);
    }
    return words;
  }
}

/** Reads the words from the full-text index, and keeps them until a template changes. */
export class Vocabulary {
  private readonly cache: Cache;
  private loaded: { version: number; words: WordList } | null = null;

  constructor(cache: Cache) {
    this.cache = cache;
  }

  async loadWords(): Promise<WordList> {
    const version = this.cache.templateVersion;
    if (this.loaded?.version === version) {
      return this.loaded.words;
    }
    const words = new WordList(await this.loadChunks(''));
    this.loaded = { version, words };
    return words;
  }

  private async loadChunks(previousWord: string): Promise<string[]> {
    const [chunk] = await this.cache.query<{
      words: string | null;
      lastWord: string;
    }>(
      `SELECT group_concat(term, ' ') AS words, MAX(term) AS lastWord FROM (
        SELECT term FROM template_word WHERE term > ? AND col = '*' LIMIT ?
      )`,
      [previousWord, WORDS_PER_CHUNK],
    );
    return chunk?.words
      ? [chunk.words, ...(await this.loadChunks(chunk.lastWord))]
      : [];
  }
}
