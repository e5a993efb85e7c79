import chunk from 'lodash/chunk';
import type { SqlStatement, SqlValue } from '../../platform/types';

export const MAX_PARAMETER_COUNT = 999;

export interface Page {
  offset: number;
  limit: number;
}

/** Returns `?, ?, ?` for a `count` of 3. */
export function repeatParameter(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** Builds multi-row statements; `insertClause` ends before `VALUES`. */
export function buildInserts(
  insertClause: string,
  rows: SqlValue[][],
): SqlStatement[] {
  const columnCount = rows[0]?.length ?? 1;
  const tuple = `(${repeatParameter(columnCount)})`;
  return chunk(rows, Math.floor(MAX_PARAMETER_COUNT / columnCount)).map(
    rowChunk => [
      `${insertClause} VALUES ${rowChunk.map(() => tuple).join(', ')}`,
      rowChunk.flat(),
    ],
  );
}

export function buildDeletes(table: string, ids: string[]): SqlStatement[] {
  return chunk(ids, MAX_PARAMETER_COUNT).map(idChunk => [
    `DELETE FROM ${table} WHERE id IN (${repeatParameter(idChunk.length)})`,
    idChunk,
  ]);
}

/** Returns the SQL for the `SyncState` of the current row of `table`. */
export function selectSyncState(table: 'template' | 'category'): string {
  return `COALESCE((
    SELECT sync_state FROM pending_change
    WHERE record_type = '${table}' AND record_id = ${table}.id
  ), 'synced')`;
}
