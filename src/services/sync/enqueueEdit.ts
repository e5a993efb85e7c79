import type { SyncState } from '../../domain/records';
import type { Cache, Transaction } from '../cache/Cache';
import {
  getRecordId,
  getRecordType,
  loadRecordEntries,
  putEntry,
  removeEntry,
  type Edit,
} from './changeQueue';

/** Returns the current time, or the instant after `previousVersion` if the clock is behind it. */
export function createVersion(previousVersion?: string): string {
  const earliestTime = previousVersion ? Date.parse(previousVersion) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

/**
 * Queues `edit`. If it was made on top of an unsent change, it replaces that change
 * and takes over its base, so the server never sees the intermediate text.
 */
export async function enqueueEdit(
  cache: Cache,
  transaction: Transaction,
  edit: Edit,
  syncState: SyncState,
): Promise<void> {
  const entries = await loadRecordEntries(
    cache,
    getRecordType(edit),
    getRecordId(edit),
  );
  const unsentEntries = entries.filter(({ status }) => status !== 'sent');

  if (edit.kind === 'category.reorder') {
    const previous = unsentEntries.find(
      ({ change }) => change.kind === edit.kind,
    );
    putEntry(transaction, edit, { syncState, sequence: previous?.sequence });
    return;
  }

  const previous = unsentEntries.find(
    ({ change }) =>
      'updatedAt' in change && change.updatedAt === edit.baseUpdatedAt,
  );
  if (!previous || !('baseUpdatedAt' in previous.change)) {
    putEntry(transaction, edit, { syncState });
    return;
  }
  const mergedEdit = { ...edit, baseUpdatedAt: previous.change.baseUpdatedAt };
  if (syncState !== 'pendingDelete') {
    putEntry(transaction, mergedEdit, { ...previous, status: 'queued' });
    return;
  }
  // A deletion goes to the end, after those of the category's children.
  removeEntry(transaction, previous);
  if (previous.syncState !== 'pendingCreate') {
    putEntry(transaction, mergedEdit, { syncState });
  }
}
