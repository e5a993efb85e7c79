import type { Database, SqlStatement, SqlValue } from '../../platform/types';
import { migrateDatabase } from './migrations';

/** Collects the statements that `Cache.write` commits together. */
export interface Transaction {
  statements: SqlStatement[];
  hasWrittenTemplates: boolean;
  /** Runs once the statements are committed, before the next write starts. */
  afterCommit?: () => Promise<void>;
}

/** SQLite's messages for SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_MESSAGE = /malformed|not a database/i;

/** With the default of 2 MB, a large pull rereads and rewrites the same index pages. */
const PAGE_CACHE_KIB = 16_000;

/** The device's SQLite database: migrated on first use, with one writer at a time. */
export class Cache {
  /** Changes when a template is written and when the file is deleted. */
  templateVersion = 0;
  /** Called after a corrupt file was replaced by an empty one. */
  onCorruption: (() => void) | null = null;

  private readonly database: Database;
  private preparation: Promise<void> | null = null;
  private deletion: Promise<void> | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(database: Database) {
    this.database = database;
  }

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.runOperation(() => this.database.query<Row>(sql, parameters));
  }

  /**
   * Commits the statements that `build` collects. No other write runs in between,
   * so what `build` reads stays true; it does not see its own statements.
   */
  write<Value>(
    build: (transaction: Transaction) => Value | Promise<Value>,
  ): Promise<Value> {
    return this.runExclusive(async () => {
      const transaction: Transaction = {
        statements: [],
        hasWrittenTemplates: false,
      };
      const value = await build(transaction);
      if (transaction.statements.length > 0) {
        await this.runOperation(() =>
          this.database.executeBatch(transaction.statements),
        );
      }
      if (transaction.hasWrittenTemplates) {
        this.templateVersion += 1;
      }
      await transaction.afterCommit?.();
      return value;
    });
  }

  /** Runs `task` after all earlier writes and before all later ones. */
  runExclusive<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }

  deleteFile(): Promise<void> {
    this.deletion ??= this.database.deleteFile().finally(() => {
      this.deletion = null;
      this.preparation = null;
      this.templateVersion += 1;
    });
    return this.deletion;
  }

  private async prepareDatabase(): Promise<void> {
    await migrateDatabase(this.database);
    await this.database.query(`PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  }

  private async runOperation<Value>(
    operation: () => Promise<Value>,
  ): Promise<Value> {
    await this.deletion;
    const preparation = (this.preparation ??= this.prepareDatabase());
    try {
      await preparation;
      return await operation();
    } catch (error) {
      // Concurrent operations fail together, and only the first one recovers.
      if (this.preparation === preparation) {
        // Android deletes a corrupt file by itself, so the schema is checked again.
        this.preparation = null;
        if (CORRUPTION_MESSAGE.test(String((error as Error).message))) {
          await this.deleteFile();
          this.onCorruption?.();
        }
      }
      throw error;
    }
  }
}
