import noop from 'lodash/noop';
import SQLite, {
  type ResultSet,
  type SQLError,
} from 'react-native-sqlite-storage';
import type { Database, SqlStatement, SqlValue } from '../types';

const DATABASE_FILE = { name: 'replydeck.db', location: 'default' } as const;

type OnSuccess<Result> = (result: Result) => void;
type OnError = (error: SQLError | string | undefined) => void;

/** The published types omit `sqlBatch` and misstate the callbacks of `executeSql`. */
interface Connection {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: OnSuccess<ResultSet>,
    onError: OnError,
  ): void;
  sqlBatch(
    statements: SqlStatement[],
    onSuccess: OnSuccess<void>,
    onError: OnError,
  ): void;
  close(onSuccess: OnSuccess<void>, onError: OnError): void;
}

/**
 * Replaces the library's promise mode, in which `openDatabase` resolves before
 * the file is open, and a query never settles if opening then fails.
 */
function callDriver<Result = void>(
  call: (onSuccess: OnSuccess<Result>, onError: OnError) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call(resolve, error =>
      reject(new Error(typeof error === 'object' ? error.message : error)),
    );
  });
}

export class SqliteDatabase implements Database {
  private connection: Connection | null = null;
  private lastOperation: Promise<unknown> = Promise.resolve();

  query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.enqueueOperation(async () => {
      const connection = await this.openConnection();
      const resultSet = await callDriver<ResultSet>((onSuccess, onError) =>
        connection.executeSql(sql, parameters, onSuccess, onError),
      );
      return resultSet.rows.raw();
    });
  }

  executeBatch(statements: SqlStatement[]): Promise<void> {
    return this.enqueueOperation(async () => {
      const connection = await this.openConnection();
      await callDriver((onSuccess, onError) =>
        connection.sqlBatch(statements, onSuccess, onError),
      );
    });
  }

  deleteFile(): Promise<void> {
    return this.enqueueOperation(async () => {
      // Opening creates a missing file, whose deletion would fail. A file that
      // cannot be opened must still be deleted.
      const connection = await this.openConnection().catch(() => null);
      this.connection = null;
      if (connection !== null) {
        await callDriver((onSuccess, onError) =>
          connection.close(onSuccess, onError),
        );
      }
      await callDriver((onSuccess, onError) =>
        SQLite.deleteDatabase({ ...DATABASE_FILE }, onSuccess, onError),
      );
    });
  }

  /** The library never settles a statement that is queued when the file is closed. */
  private enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = this.lastOperation.then(operation);
    // Discarding the result keeps the last query's rows from staying in memory.
    this.lastOperation = result.then(noop, noop);
    return result;
  }

  private async openConnection(): Promise<Connection> {
    this.connection ??= (await callDriver<unknown>((onSuccess, onError) =>
      SQLite.openDatabase({ ...DATABASE_FILE }, onSuccess, onError),
    )) as Connection;
    return this.connection;
  }
}
