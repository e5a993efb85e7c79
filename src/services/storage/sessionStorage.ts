import type { Account, Session } from '../../domain/records';
import type { AppServices } from '../appServices';
import { readValue, writeValue } from './deviceStorage';

interface StoredSession {
  account: Account;
  /** Null when the secure storage cannot be read. */
  session: Session | null;
}

async function eraseUserData({ platform, cache }: AppServices): Promise<void> {
  const { credentialStore, keyValueStore } = platform;
  // Without an account a secret that could not be deleted is never used.
  await credentialStore.deleteSecret().catch(() => undefined);
  await cache.deleteFile();
  await writeValue(keyValueStore, 'preferences', null);
  await writeValue(keyValueStore, 'lastPulledAt', null);
  // An account without a secret marks an interrupted wipe, so it is removed last.
  await writeValue(keyValueStore, 'account', null);
}

/** Deletes the session and everything cached for its user, after the writes in progress. */
export function wipeDevice(services: AppServices): Promise<void> {
  return services.cache.runExclusive(() => eraseUserData(services));
}

/** Returns null when nobody is signed in, after completing an interrupted wipe. */
export async function loadSession(
  services: AppServices,
): Promise<StoredSession | null> {
  const { credentialStore, keyValueStore } = services.platform;
  const account = await readValue(keyValueStore, 'account');
  if (account === null) {
    return null;
  }
  let session: Session | null;
  try {
    session = JSON.parse((await credentialStore.readSecret()) ?? 'null');
  } catch {
    // The cache and its pending changes stay, for the same user's next sign-in.
    return { account, session: null };
  }
  if (session === null) {
    await wipeDevice(services);
    return null;
  }
  return { account, session };
}

/** Keeps the cache only if it belongs to the same user. */
export function saveSession(
  services: AppServices,
  account: Account,
  { sessionToken, expiresAt }: Session,
): Promise<void> {
  const { credentialStore, keyValueStore } = services.platform;
  return services.cache.runExclusive(async () => {
    const owner = await readValue(keyValueStore, 'account');
    if (owner?.userId !== account.userId) {
      await eraseUserData(services);
    }
    await credentialStore.writeSecret(
      JSON.stringify({ sessionToken, expiresAt }),
    );
    await writeValue(keyValueStore, 'account', account);
  });
}
