import type { TestUser } from './devApi';
import {
  createFakeServices,
  type FakeServices,
} from './fakes/createFakeServices';
import { createHttpClient } from '../src/services/api/httpClient';
import { pullPage } from '../src/services/api/sync';
import { createAppServices } from '../src/services/appServices';
import { saveSession } from '../src/services/storage/sessionStorage';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import type { RootState } from '../src/store/rootReducer';

const FAR_FUTURE = '2999-01-01T00:00:00.000Z';

export function waitForState(
  store: AppStore,
  predicate: (state: RootState) => boolean,
): Promise<void> {
  return new Promise(resolve => {
    const checkState = (): void => {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = store.subscribe(checkState);
    checkState();
  });
}

/** Returns the services of a device that has `user`'s session and an empty cache. */
export async function createSignedInServices(
  user: TestUser,
  overrides: Partial<FakeServices> & { apiBaseUrl: string },
): Promise<FakeServices> {
  const services = createFakeServices(overrides);
  const { sessionToken } = user;
  const http = createHttpClient(services.apiBaseUrl, sessionToken);
  const { account } = await pullPage(http, FAR_FUTURE);
  await saveSession(createAppServices(services), account, {
    sessionToken,
    expiresAt: FAR_FUTURE,
  });
  return services;
}

export async function startSyncedStore(
  services: FakeServices,
): Promise<AppStore> {
  const store = createAppStore(services);
  await waitForState(
    store,
    ({ sync }) => sync.lastPulledAt !== null || sync.hasFailed,
  );
  if (store.getState().sync.hasFailed) {
    store.stop();
    throw new Error(`The first sync with ${services.apiBaseUrl} failed.`);
  }
  return store;
}
