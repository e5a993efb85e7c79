import type { Cache } from './Cache';
import { splitTokens, toIndexText } from './indexText';

/** The distinct tokens of the cached templates at one moment. */
export class WordList {
  /** One string, with a space on both sides of each word, is scanned natively. */
  private readonly text: string;

  constructor(wordGroups: string[]) {
    this.text = ` ${wordGroups.join(' ')} `;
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
    // Grouping keeps each row under the 2 MB that an Android cursor can hold.
    const rows = await this.cache.query<{ words: string }>(
      `SELECT group_concat(term, ' ') AS words FROM template_word
      WHERE col = '*' GROUP BY substr(term, 1, 1)`,
    );
    const words = new WordList(rows.map(row => row.words));
    this.loaded = { version, words };
    return words;
  }
}
