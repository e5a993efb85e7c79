import type { Notice } from '../../domain/records';
import { getConflictedCopyTitle } from '../../domain/validation';
import type { Change, ChangeResult, TemplateUpsert } from '../api/types';
import type { AppServices } from '../appServices';
import type { Cache, Transaction } from '../cache/Cache';
import { deleteRecords } from '../cache/recordWrites';
import { createTemplate } from '../library/templateEdits';
import {
  getEditKey,
  getRecordId,
  getRecordType,
  loadRecordEntries,
  loadSentEntries,
  putEntry,
  removeEntry,
  type QueueEntry,
} from './changeQueue';
import { describeResult } from './resultNotices';
import { storeServerRecords } from './serverRecords';

/**
 * Gives the change that was made on top of `change` the server's version of it.
 * Returns false if there is none.
 */
function rebaseSuccessor(
  transaction: Transaction,
  laterEntries: QueueEntry[],
  change: Change,
  result: ChangeResult,
): boolean {
  for (const entry of laterEntries) {
    if (
      'updatedAt' in change &&
      'baseUpdatedAt' in entry.change &&
      entry.change.baseUpdatedAt === change.updatedAt
    ) {
      // A change that wrote nothing passes on its base, so the successor conflicts too.
      const baseUpdatedAt = result.appliedUpdatedAt ?? change.baseUpdatedAt;
      putEntry(transaction, { ...entry.change, baseUpdatedAt }, entry);
      return true;
    }
  }
  return false;
}

/** Keeps the text of a rejected edit. Returns true if the template itself stays pending. */
function keepRejectedText(
  transaction: Transaction,
  change: TemplateUpsert,
  { template }: ChangeResult,
): boolean {
  // The copy of a new personal template would be rejected in turn, without end.
  if (change.scope === 'personal' && template === null) {
    putEntry(transaction, change, {
      syncState: 'pendingCreate',
      status: 'held',
    });
    return true;
  }
  if (template?.title !== change.title || template.body !== change.body) {
    createTemplate(transaction, {
      scope: 'personal',
      categoryId: null,
      title: getConflictedCopyTitle(change.title),
      body: change.body,
      shortcut: null,
      source: change.source,
    });
  }
  return false;
}

/** Removes an acknowledged `entry`. Returns true if its record is still pending. */
async function acknowledgeEntry(
  cache: Cache,
  transaction: Transaction,
  entry: QueueEntry,
  result: ChangeResult,
): Promise<boolean> {
  const { change } = entry;
  const type = getRecordType(change);
  const id = getRecordId(change);
  const laterEntries = (await loadRecordEntries(cache, type, id)).filter(
    ({ sequence }) => sequence !== entry.sequence,
  );
  removeEntry(transaction, entry);
  const isSuperseded = rebaseSuccessor(
    transaction,
    laterEntries,
    change,
    result,
  );
  const isHeld =
    result.outcome === 'rejected' &&
    change.kind === 'template.upsert' &&
    !isSuperseded &&
    keepRejectedText(transaction, change, result);
  if (isHeld || laterEntries.length > 0) {
    return true;
  }
  if (type !== 'preferences' && result[type] === null) {
    deleteRecords(transaction, type, [id]);
  }
  return false;
}

/** Applies the server's answers to the sent changes, and returns what the user is told. */
export function applyPushResults(
  services: AppServices,
  results: ChangeResult[],
): Promise<Notice[]> {
  const { cache } = services;
  const resultsById = new Map(results.map(result => [result.changeId, result]));
  return cache.write(async transaction => {
    const pendingKeys = new Set<string>();
    const notices: Notice[] = [];
    for (const entry of await loadSentEntries(cache)) {
      const result = resultsById.get(entry.change.changeId);
      if (!result) {
        continue;
      }
      if (await acknowledgeEntry(cache, transaction, entry, result)) {
        pendingKeys.add(getEditKey(entry.change));
      }
      const notice = describeResult(entry.change, result);
      if (notice) {
        notices.push(notice);
      }
    }
    const records = {
      categories: results.flatMap(({ category }) => category ?? []),
      templates: results.flatMap(({ template }) => template ?? []),
      favorites: results.flatMap(({ favorite }) => favorite ?? []),
      preferences:
        results.find(({ preferences }) => preferences)?.preferences ?? null,
    };
    await storeServerRecords(services, transaction, records, pendingKeys);
    return notices;
  });
}
