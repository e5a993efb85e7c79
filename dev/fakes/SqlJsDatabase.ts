import zipObject from 'lodash/zipObject';
import initSqlJs, { type Database as Connection, type Statement } from 'sql.js';
import type {
  Database,
  SqlStatement,
  SqlValue,
} from '../../src/platform/types';

/** Where the database's bytes outlive a reload. */
export interface DatabaseFile {
  readBytes(): Promise<Uint8Array | null>;
  writeBytes(bytes: Uint8Array): Promise<void>;
  deleteBytes(): Promise<void>;
}

interface Options {
  file?: DatabaseFile;
  wasmUrl?: string;
}

const MAX_PARAMETER_COUNT = 999;

/** Syntax that sql.js accepts and SQLite 3.9 (Android 7) does not. */
const UNSUPPORTED_SYNTAX = {
  UPSERT: /\bDO\s+(UPDATE|NOTHING)\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\bOVER\s*\(/i,
  'JSON functions': /\bjson\w*\s*\(/i,
  'row values': /(?<!\w)\(\s*[\w.]+(\s*,\s*[\w.]+)+\s*\)\s*([<>=]|IN\b)/i,
  'TRUE and FALSE': /\b(TRUE|FALSE)\b/i,
  'NULLS FIRST and LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
  'IIF and FILTER': /\b(IIF|FILTER)\s*\(/i,
  MATERIALIZED: /\bMATERIALIZED\b/i,
  'DROP and RENAME COLUMN': /\b(DROP|RENAME)\s+COLUMN\b/i,
  'table-valued pragmas': /\bpragma_\w+/i,
};

function prepareStatement(connection: Connection, sql: string): Statement {
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sql)) {
      throw new Error(`SQLite 3.9 does not support ${feature}: ${sql}`);
    }
  }
  return connection.prepare(sql);
}

/** Converts `parameters` as react-native-sqlite-storage does on Android. */
function convertParameters(sql: string, parameters: SqlValue[]): SqlValue[] {
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(
      `SQLite 3.9 binds at most ${MAX_PARAMETER_COUNT} parameters, received ${parameters.length}.`,
    );
  }
  return /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql)
    ? parameters
    : parameters.map(parameter => String(parameter ?? ''));
}

function runTransaction(
  connection: Connection,
  statements: SqlStatement[],
): void {
  const preparedBySql = new Map<string, Statement>();
  connection.run('BEGIN');
  try {
    for (const [sql, parameters] of statements) {
      const prepared =
        preparedBySql.get(sql) ?? prepareStatement(connection, sql);
      preparedBySql.set(sql, prepared);
      prepared.run(convertParameters(sql, parameters));
    }
    connection.run('COMMIT');
  } catch (error) {
    connection.run('ROLLBACK');
    throw error;
  } finally {
    preparedBySql.forEach(prepared => prepared.free());
  }
}

/** SQLite in WebAssembly, limited to what the oldest supported phone accepts. */
export class SqlJsDatabase implements Database {
  private connection: Promise<Connection> | null = null;

  constructor(private readonly options: Options = {}) {}

  async query<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const statement = prepareStatement(await this.getConnection(), sql);
    try {
      statement.bind(convertParameters(sql, parameters));
      const rows: Row[] = [];
      const columnNames = statement.getColumnNames();
      while (statement.step()) {
        rows.push(zipObject(columnNames, statement.get()) as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async executeBatch(statements: SqlStatement[]): Promise<void> {
    const connection = await this.getConnection();
    runTransaction(connection, statements);
    await this.options.file?.writeBytes(connection.export());
  }

  async deleteFile(): Promise<void> {
    (await this.getConnection()).close();
    this.connection = null;
    await this.options.file?.deleteBytes();
  }

  private getConnection(): Promise<Connection> {
    this.connection ??= this.openConnection();
    return this.connection;
  }

  private async openConnection(): Promise<Connection> {
    const { file, wasmUrl } = this.options;
    const sqlJs = await initSqlJs(wasmUrl ? { locateFile: () => wasmUrl } : {});
    return new sqlJs.Database(await file?.readBytes());
  }
}
