import type { Cache, Transaction } from './Cache';
import { splitTokens, toIndexText } from './indexText';
import { buildInserts } from './sql';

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

/** Every transaction that changes a template calls this. */
export function invalidateWords(transaction: Transaction): void {
  transaction.statements.push(['DELETE FROM word_chunk', []]);
  transaction.hasChangedTemplates = true;
}

/**
 * Listing the words scans the whole full-text index, so the list is kept, in
 * memory and for the next start, until a template changes.
 */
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
    const rows = await this.cache.query<{ words: string }>(
      'SELECT words FROM word_chunk',
    );
    let chunks = rows.map(row => row.words);
    if (chunks.length === 0) {
      chunks = await this.scanIndex('');
      // Without the copy, the next start only scans again.
      this.storeChunks(chunks, version).catch(() => undefined);
    }
    this.loaded = { version, words: new WordList(chunks) };
    return this.loaded.words;
  }

  private storeChunks(chunks: string[], version: number): Promise<void> {
    return this.cache.write(transaction => {
      if (chunks.length > 0 && this.cache.templateVersion === version) {
        transaction.statements.push(
          ['DELETE FROM word_chunk', []],
          ...buildInserts(
            'INSERT INTO word_chunk (words)',
            chunks.map(words => [words]),
          ),
        );
      }
    });
  }

  private async scanIndex(previousWord: string): Promise<string[]> {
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
      ? [chunk.words, ...(await this.scanIndex(chunk.lastWord))]
      : [];
  }
}
