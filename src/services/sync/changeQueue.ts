import { v4 as createUuid } from 'uuid';
import type { SyncState } from '../../domain/records';
import type { Change } from '../api/types';
import type { Cache, Transaction } from '../cache/Cache';

export type RecordType = 'template' | 'category' | 'favorite' | 'preferences';

/**
 * `queued` can still be replaced by a later edit. `sent` is resent unchanged until
 * it is acknowledged. `held` was rejected, and waits for an edit or a manual refresh.
 */
type ChangeStatus = 'queued' | 'sent' | 'held';

export interface QueueEntry {
  sequence: number;
  status: ChangeStatus;
  syncState: SyncState;
  change: Change;
}

type WithoutChangeId<Union> = Union extends unknown
  ? Omit<Union, 'changeId'>
  : never;

export type Edit = WithoutChangeId<Change>;

const MAX_BATCH_SIZE = 200;

/** A category is created before its templates arrive, and deleted after they have left. */
const PUSH_ORDER: Record<Change['kind'], number> = {
  'category.upsert': 0,
  'category.reorder': 1,
  'template.upsert': 2,
  'template.delete': 2,
  'favorite.set': 3,
  'category.delete': 4,
  'preferences.set': 5,
};

export function getRecordType(edit: Edit): RecordType {
  return edit.kind.split('.')[0] as RecordType;
}

/** The preferences are one record, whose id is empty. */
export function getRecordId(edit: Edit): string {
  return 'id' in edit ? edit.id : '';
}

export function getRecordKey(type: RecordType, id: string): string {
  return `${type}:${id}`;
}

export function getEditKey(edit: Edit): string {
  return getRecordKey(getRecordType(edit), getRecordId(edit));
}

async function selectEntries(
  cache: Cache,
  clauses: string,
  parameters: string[] = [],
): Promise<QueueEntry[]> {
  const rows = await cache.query<
    Omit<QueueEntry, 'change'> & { payload: string }
  >(
    `SELECT sequence, status, sync_state AS syncState, payload FROM pending_change ${clauses}`,
    parameters,
  );
  return rows.map(({ payload, ...entry }) => ({
    ...entry,
    change: JSON.parse(payload),
  }));
}

export function loadRecordEntries(
  cache: Cache,
  type: RecordType,
  id: string,
): Promise<QueueEntry[]> {
  return selectEntries(
    cache,
    'WHERE record_type = ? AND record_id = ? ORDER BY sequence',
    [type, id],
  );
}

export function loadSentEntries(cache: Cache): Promise<QueueEntry[]> {
  return selectEntries(
    cache,
    "WHERE status = 'sent' ORDER BY push_order, sequence",
  );
}

/** Returns the `getRecordKey` of each record with a pending change. */
export async function loadPendingKeys(cache: Cache): Promise<Set<string>> {
  const rows = await cache.query<{ type: RecordType; id: string }>(
    'SELECT record_type AS type, record_id AS id FROM pending_change',
  );
  return new Set(rows.map(({ type, id }) => getRecordKey(type, id)));
}

export async function countPendingRecords(cache: Cache): Promise<number> {
  return (await loadPendingKeys(cache)).size;
}

/** Stores `edit` under a new change id; a `sequence` replaces that entry in its position. */
export function putEntry(
  transaction: Transaction,
  edit: Edit,
  entry: Pick<QueueEntry, 'syncState'> &
    Partial<Pick<QueueEntry, 'sequence' | 'status'>>,
): void {
  transaction.statements.push([
    `INSERT OR REPLACE INTO pending_change
      (sequence, record_type, record_id, sync_state, status, push_order, payload)
      VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      entry.sequence ?? null,
      getRecordType(edit),
      getRecordId(edit),
      entry.syncState,
      entry.status ?? 'queued',
      PUSH_ORDER[edit.kind],
      JSON.stringify({ ...edit, changeId: createUuid() }),
    ],
  ]);
}

export function removeEntry(transaction: Transaction, entry: QueueEntry): void {
  transaction.statements.push([
    'DELETE FROM pending_change WHERE sequence = ?',
    [entry.sequence],
  ]);
}

/** Returns the changes to push next: the unacknowledged ones, or else a new batch. */
export function takeNextBatch(cache: Cache): Promise<Change[]> {
  return cache.write(async transaction => {
    const sentEntries = await loadSentEntries(cache);
    if (sentEntries.length > 0) {
      return sentEntries.map(({ change }) => change);
    }
    const queuedEntries = await selectEntries(
      cache,
      `WHERE status = 'queued' ORDER BY push_order, sequence LIMIT ${MAX_BATCH_SIZE}`,
    );
    const batch = new Map<string, Change>();
    for (const { sequence, change } of queuedEntries) {
      // The second change of a record waits for the version that its first one gets.
      if (batch.has(getEditKey(change))) {
        break;
      }
      batch.set(getEditKey(change), change);
      transaction.statements.push([
        "UPDATE pending_change SET status = 'sent' WHERE sequence = ?",
        [sequence],
      ]);
    }
    return [...batch.values()];
  });
}

export function releaseHeldChanges(cache: Cache): Promise<void> {
  return cache.write(transaction => {
    transaction.statements.push([
      "UPDATE pending_change SET status = 'queued' WHERE status = 'held'",
      [],
    ]);
  });
}
