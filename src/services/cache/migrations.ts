import type { Database, SqlStatement } from '../../platform/types';

const INITIAL_SCHEMA = [
  `CREATE TABLE category (
    id TEXT PRIMARY KEY,
    scope TEXT NOT NULL,
    parent_id TEXT,
    name TEXT NOT NULL,
    sort_index INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  )`,

  // Rows are inserted and deleted, never updated, so a later text has a higher docid.
  // `category_id` is '' for none.
  `CREATE TABLE template (
    docid INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    scope TEXT NOT NULL,
    category_id TEXT NOT NULL,
    source TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    shortcut TEXT,
    search_shortcut TEXT,
    title TEXT NOT NULL,
    search_title TEXT NOT NULL,
    search_body TEXT NOT NULL,
    body TEXT NOT NULL
  )`,
  'CREATE INDEX template_by_category ON template (scope, category_id, search_title)',
  'CREATE INDEX template_by_title ON template (scope, search_title)',
  `CREATE INDEX template_by_shortcut ON template (scope, search_shortcut)
    WHERE search_shortcut IS NOT NULL`,
  'CREATE VIRTUAL TABLE template_search USING fts4(content="template", search_title, search_body)',
  'CREATE VIRTUAL TABLE template_word USING fts4aux(template_search)',

  // A copy of `template_word` that loads quickly, for the templates up to `last_docid`.
  'CREATE TABLE word_chunk (words TEXT NOT NULL, last_docid INTEGER NOT NULL)',

  // Lets the category tree load without counting templates.
  `CREATE TABLE template_count (
    scope TEXT NOT NULL,
    category_id TEXT NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (scope, category_id)
  ) WITHOUT ROWID`,
  `CREATE TRIGGER template_inserted AFTER INSERT ON template BEGIN
    INSERT OR IGNORE INTO template_count VALUES (new.scope, new.category_id, 0);
    UPDATE template_count SET count = count + 1
      WHERE scope = new.scope AND category_id = new.category_id;
  END`,
  `CREATE TRIGGER template_deleted BEFORE DELETE ON template BEGIN
    DELETE FROM template_search WHERE docid = old.docid;
    UPDATE template_count SET count = count - 1
      WHERE scope = old.scope AND category_id = old.category_id;
  END`,

  // A removed favorite keeps its row, because starring it again needs its version.
  `CREATE TABLE favorite (
    id TEXT PRIMARY KEY,
    is_deleted INTEGER NOT NULL,
    updated_at TEXT NOT NULL
  )`,
  'CREATE INDEX favorite_by_time ON favorite (is_deleted, updated_at)',

  `CREATE TABLE recent_use (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    template_id TEXT NOT NULL UNIQUE
  )`,

  `CREATE TABLE pending_change (
    sequence INTEGER PRIMARY KEY,
    record_type TEXT NOT NULL,
    record_id TEXT NOT NULL,
    sync_state TEXT NOT NULL,
    status TEXT NOT NULL,
    push_order INTEGER NOT NULL,
    payload TEXT NOT NULL
  )`,
  'CREATE INDEX pending_change_by_record ON pending_change (record_type, record_id)',

  'CREATE TABLE pull_position (cursor TEXT NOT NULL, sync_epoch TEXT NOT NULL)',
];

/** Entry `n` upgrades the schema from version `n`. Append entries; never edit a released one. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies the missing migrations and the new version in one transaction. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const missingSql = MIGRATIONS.slice(row?.user_version).flat();
  if (missingSql.length > 0) {
    await database.executeBatch(
      [...missingSql, `PRAGMA user_version = ${MIGRATIONS.length}`].map(
        (sql): SqlStatement => [sql, []],
      ),
    );
  }
}
