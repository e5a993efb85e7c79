/** @jest-environment node */
import { NativeModules } from 'react-native';
import initSqlJs from 'sql.js';
import { SqliteDatabase } from '../../../src/platform/android/SqliteDatabase';

/** The callbacks and result shapes of the library's SQLitePlugin.java, over sql.js. */
function createNativePlugin(sqlJs) {
  let file = null;
  let isOpen = false;

  function executeStatement({ sql, params }) {
    try {
      const statement = file.prepare(sql, params);
      const rows = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      statement.free();
      return { type: 'success', result: rows.length > 0 ? { rows } : {} };
    } catch (error) {
      return { type: 'error', result: { message: error.message } };
    }
  }

  const callLater = callback =>
    jest.fn((...args) => setImmediate(callback, ...args));

  return {
    open: callLater((_options, onSuccess) => {
      file ??= new sqlJs.Database();
      isOpen = true;
      onSuccess('Database opened');
    }),
    close: callLater((_options, onSuccess) => {
      isOpen = false;
      onSuccess('database removed');
    }),
    delete: callLater((_options, onSuccess, onError) => {
      if (file === null) {
        return onError("couldn't delete database");
      }
      file = null;
      isOpen = false;
      onSuccess('database deleted');
    }),
    backgroundExecuteSqlBatch: callLater(({ executes }, onSuccess, onError) =>
      isOpen
        ? onSuccess(executes.map(executeStatement))
        : onError('database not open'),
    ),
  };
}

const CREATE_TABLE = ['CREATE TABLE notes (id INTEGER PRIMARY KEY, body)', []];
const insertNote = (id, body) => [
  'INSERT INTO notes VALUES (?, ?)',
  [id, body],
];
const listTables = () => database.query('SELECT name FROM sqlite_master');
const failNextOpen = () =>
  NativeModules.SQLite.open.mockImplementationOnce((_options, _, onError) =>
    setImmediate(onError, "Can't open database."),
  );

let database;

beforeEach(async () => {
  NativeModules.SQLite = createNativePlugin(await initSqlJs());
  database = new SqliteDatabase();
});

// The library keeps its open databases in module state.
afterEach(() => database.deleteFile());

test('a query returns the rows that a batch wrote', async () => {
  await database.executeBatch([CREATE_TABLE, insertNote(1, 'Grüße 👋')]);

  expect(await database.query('SELECT * FROM notes WHERE id = ?', [1])).toEqual(
    [{ id: 1, body: 'Grüße 👋' }],
  );
});

test('a query without matches returns an empty array', async () => {
  expect(await listTables()).toEqual([]);
});

test('an invalid query rejects with an Error that has the message of SQLite', async () => {
  await expect(database.query('SELECT * FROM missing')).rejects.toStrictEqual(
    new Error('no such table: missing'),
  );
});

test('a batch with a failing statement writes nothing', async () => {
  await database.executeBatch([CREATE_TABLE]);

  await expect(
    database.executeBatch([insertNote(1, 'a'), insertNote(1, 'b')]),
  ).rejects.toThrow('UNIQUE');

  expect(await database.query('SELECT * FROM notes')).toEqual([]);
});

test('a query rejects if the file cannot be opened', async () => {
  failNextOpen();

  await expect(listTables()).rejects.toThrow('Could not open database');
});

test('the call after a failed open tries again', async () => {
  failNextOpen();
  await listTables().catch(() => {});

  expect(await listTables()).toEqual([]);
});

test('deleteFile runs between the calls before and after it', async () => {
  const [, tablesBefore, , tablesAfter] = await Promise.all([
    database.executeBatch([CREATE_TABLE]),
    listTables(),
    database.deleteFile(),
    listTables(),
  ]);

  expect(tablesBefore).toEqual([{ name: 'notes' }]);
  expect(tablesAfter).toEqual([]);
});

test('deleteFile resolves if no file exists', async () => {
  await expect(database.deleteFile()).resolves.toBeUndefined();
});

test('deleteFile deletes a file that cannot be opened', async () => {
  NativeModules.SQLite.open({}, () => {});
  failNextOpen();

  await database.deleteFile();

  expect(NativeModules.SQLite.delete).toHaveBeenCalledTimes(1);
});
