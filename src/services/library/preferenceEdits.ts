import { DEFAULT_PREFERENCES, type Preferences } from '../../domain/records';
import type { KeyValueStore } from '../../platform/types';
import type { AppServices } from '../appServices';
import { readValue, writeValue } from '../storage/deviceStorage';
import { createVersion, enqueueEdit } from '../sync/enqueueEdit';

export async function loadPreferences(
  store: KeyValueStore,
): Promise<Preferences> {
  const { tone, outputLanguage, emojiRange } =
    (await readValue(store, 'preferences')) ?? DEFAULT_PREFERENCES;
  return { tone, outputLanguage, emojiRange };
}

export function writePreferences(
  { cache, platform: { keyValueStore } }: AppServices,
  changedValues: Partial<Preferences>,
): Promise<void> {
  return cache.write(async transaction => {
    const current = await readValue(keyValueStore, 'preferences');
    const preferences = {
      ...(await loadPreferences(keyValueStore)),
      ...changedValues,
      updatedAt: createVersion(current?.updatedAt),
    };
    await enqueueEdit(
      cache,
      transaction,
      {
        kind: 'preferences.set',
        ...preferences,
        baseUpdatedAt: current?.updatedAt ?? null,
      },
      current ? 'pendingUpdate' : 'pendingCreate',
    );
    transaction.afterCommit = () =>
      writeValue(keyValueStore, 'preferences', preferences);
  });
}
