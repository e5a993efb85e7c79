import type { PullResponse } from '../api/types';
import type { AppServices } from '../appServices';
import type { Transaction } from '../cache/Cache';
import {
  deleteRecords,
  putCategories,
  putFavorites,
  putTemplates,
} from '../cache/recordWrites';
import { writeValue } from '../storage/deviceStorage';
import { getRecordKey, type RecordType } from './changeQueue';

type ServerRecords = Pick<
  PullResponse,
  'categories' | 'templates' | 'favorites' | 'preferences'
>;

function getDeletedIds(records: { id: string; deleted: boolean }[]): string[] {
  return records.filter(({ deleted }) => deleted).map(({ id }) => id);
}

/** Stores `records`, except those in `pendingKeys`: their push returns the current record. */
export async function storeServerRecords(
  { platform }: AppServices,
  transaction: Transaction,
  records: ServerRecords,
  pendingKeys: ReadonlySet<string>,
): Promise<void> {
  const isSynced = (type: RecordType, id: string): boolean =>
    !pendingKeys.has(getRecordKey(type, id));

  const categories = records.categories.filter(({ id }) =>
    isSynced('category', id),
  );
  deleteRecords(transaction, 'category', getDeletedIds(categories));
  putCategories(
    transaction,
    categories.filter(({ deleted }) => !deleted),
  );

  const templates = records.templates.filter(({ id }) =>
    isSynced('template', id),
  );
  deleteRecords(transaction, 'template', getDeletedIds(templates));
  putTemplates(
    transaction,
    templates.filter(({ deleted }) => !deleted),
  );

  putFavorites(
    transaction,
    records.favorites.filter(({ templateId }) =>
      isSynced('favorite', templateId),
    ),
  );

  // Written before the transaction commits, so an interruption only repeats it.
  if (records.preferences && isSynced('preferences', '')) {
    await writeValue(
      platform.keyValueStore,
      'preferences',
      records.preferences,
    );
  }
}
