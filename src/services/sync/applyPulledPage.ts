import type { PullResponse } from '../api/types';
import type { AppServices } from '../appServices';
import type { Cache, Transaction } from '../cache/Cache';
import { writeValue } from '../storage/deviceStorage';
import { loadPendingKeys } from './changeQueue';
import { storeServerRecords } from './serverRecords';

interface PullPosition {
  cursor: string;
  syncEpoch: string;
}

interface PullProgress {
  hasChanges: boolean;
  isComplete: boolean;
}

async function loadPosition(cache: Cache): Promise<PullPosition | undefined> {
  const [position] = await cache.query<PullPosition>(
    'SELECT cursor, sync_epoch AS syncEpoch FROM pull_position',
  );
  return position;
}

export async function loadCursor(cache: Cache): Promise<string | null> {
  return (await loadPosition(cache))?.cursor ?? null;
}

function discardSyncedRecords(transaction: Transaction): void {
  for (const table of ['template', 'category', 'favorite']) {
    transaction.statements.push([
      `DELETE FROM ${table} WHERE id NOT IN (
        SELECT record_id FROM pending_change WHERE record_type = ?
      )`,
      [table],
    ]);
  }
  transaction.statements.push(['DELETE FROM pull_position', []]);
}

/** Stores the page that was requested with `since`, in one transaction with its cursor. */
export function applyPulledPage(
  services: AppServices,
  since: string | null,
  page: PullResponse,
): Promise<PullProgress> {
  const { cache, platform } = services;
  return cache.write(async transaction => {
    const position = await loadPosition(cache);
    // A corrupt cache was replaced during the request, so the page would leave a gap.
    if ((position?.cursor ?? null) !== since) {
      return { hasChanges: false, isComplete: false };
    }
    // The server's database was restored, so the cursor and the records are invalid.
    if (position && position.syncEpoch !== page.syncEpoch) {
      discardSyncedRecords(transaction);
      return { hasChanges: true, isComplete: false };
    }

    const pendingKeys = await loadPendingKeys(cache);
    await storeServerRecords(services, transaction, page, pendingKeys);
    const hasChanges = transaction.statements.length > 0;
    if (page.cursor !== since) {
      transaction.statements.push(
        ['DELETE FROM pull_position', []],
        [
          'INSERT INTO pull_position (cursor, sync_epoch) VALUES (?, ?)',
          [page.cursor, page.syncEpoch],
        ],
      );
    }
    await writeValue(platform.keyValueStore, 'account', page.account);
    return { hasChanges, isComplete: !page.hasMore };
  });
}
