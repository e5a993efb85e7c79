import type { Cache } from './Cache';
import { splitTokens } from './indexText';
import { buildInserts } from './sql';
import { WordList } from './WordList';

/** Keeps a result row under the 2 MB that an Android cursor can hold. */
const WORDS_PER_CHUNK = 20_000;

/** The index is scanned again once the rows added since the last scan exceed this fraction. */
const MAX_UNSCANNED_FRACTION = 0.01;

/**
 * The words of the cached templates. Listing them scans the whole full-text index,
 * so the result is stored, and the words of later rows are added to it. The words
 * of a deleted row stay until the next scan, which only widens a search's candidates.
 */
export class Vocabulary {
  private readonly cache: Cache;
  private loaded: { version: number; words: Promise<WordList> } | null = null;

  constructor(cache: Cache) {
    this.cache = cache;
  }

  loadWords(): Promise<WordList> {
    const version = this.cache.templateVersion;
    if (this.loaded?.version !== version) {
      const words = this.loadChunks(version).then(
        chunks => new WordList(chunks),
        error => {
          this.loaded = null;
          throw error;
        },
      );
      this.loaded = { version, words };
    }
    return this.loaded.words;
  }

  private async loadChunks(version: number): Promise<string[]> {
    const [[newest], stored] = await Promise.all([
      this.cache.query<{ docid: number | null }>(
        'SELECT MAX(docid) AS docid FROM template',
      ),
      this.cache.query<{ words: string; lastDocid: number }>(
        'SELECT words, last_docid AS lastDocid FROM word_chunk',
      ),
    ]);
    const lastDocid = newest?.docid ?? 0;
    const scannedDocid = stored[0]?.lastDocid ?? 0;
    if (lastDocid - scannedDocid <= scannedDocid * MAX_UNSCANNED_FRACTION) {
      return [
        ...stored.map(({ words }) => words),
        await this.loadWordsAfter(scannedDocid),
      ];
    }
    const chunks = await this.scanIndex('');
    // Without the copy, the next load only scans again.
    this.storeChunks(chunks, lastDocid, version).catch(() => undefined);
    return chunks;
  }

  private async loadWordsAfter(docid: number): Promise<string> {
    const rows = await this.cache.query<{ text: string }>(
      "SELECT search_title || ' ' || search_body AS text FROM template WHERE docid > ?",
      [docid],
    );
    return [...new Set(rows.flatMap(({ text }) => splitTokens(text)))].join(
      ' ',
    );
  }

  private storeChunks(
    chunks: string[],
    lastDocid: number,
    version: number,
  ): Promise<void> {
    return this.cache.write(transaction => {
      // After a wipe, the file belongs to the next user.
      if (this.cache.templateVersion === version) {
        transaction.statements.push(
          ['DELETE FROM word_chunk', []],
          ...buildInserts(
            'INSERT INTO word_chunk (words, last_docid)',
            chunks.map(words => [words, lastDocid]),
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
