import type { Account, Preferences } from '../../domain/records';
import type { DeviceSettings } from '../../domain/deviceSettings';
import type { KeyValueStore } from '../../platform/types';

interface StoredPreferences extends Preferences {
  updatedAt: string;
}

interface StoredValues {
  /** The user whose data the cache holds. */
  account: Account;
  preferences: StoredPreferences;
  /** When the last complete pull ended, in milliseconds since the epoch. */
  lastPulledAt: number;
  /** The address that this device last requested a sign-in link for. */
  requestedEmail: string;
  settings: DeviceSettings;
}

export async function readValue<Key extends keyof StoredValues>(
  store: KeyValueStore,
  key: Key,
): Promise<StoredValues[Key] | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null');
}

/** A `value` of null removes the entry. */
export function writeValue<Key extends keyof StoredValues>(
  store: KeyValueStore,
  key: Key,
  value: StoredValues[Key] | null,
): Promise<void> {
  return value === null
    ? store.removeItem(key)
    : store.setItem(key, JSON.stringify(value));
}
