import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { KeyValueStore } from '../../src/platform/types';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { FakeObservable } from '../fakes/FakeObservable';
import { SqlJsDatabase, type DatabaseFile } from '../fakes/SqlJsDatabase';
import { FakeCredentialStore } from '../fakes/storage';
import { BrowserSkeleton } from './BrowserSkeleton';

const CACHE_NAME = 'replydeck';
const DATABASE_PATH = '/device.sqlite';

const databaseFile: DatabaseFile = {
  async readBytes() {
    const response = await caches.match(DATABASE_PATH);
    return response ? new Uint8Array(await response.arrayBuffer()) : null;
  },
  async writeBytes(bytes) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(DATABASE_PATH, new Response(bytes.slice()));
  },
  async deleteBytes() {
    await caches.delete(CACHE_NAME);
  },
};

const keyValueStore: KeyValueStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

/** The fakes, with storage that outlives a reload as a phone's outlives a restart. */
export function createBrowserServices(): FakeServices {
  const services = createFakeServices({
    apiBaseUrl: location.origin,
    database: new SqlJsDatabase({ file: databaseFile, wasmUrl }),
    keyValueStore,
    credentialStore: new FakeCredentialStore(keyValueStore),
    foregroundStatus: new FakeObservable(true),
    Skeleton: BrowserSkeleton,
  });
  addEventListener('online', () => services.networkStatus.setValue(true));
  addEventListener('offline', () => services.networkStatus.setValue(false));
  document.addEventListener('copy', () => {
    services.clipboard.text = String(getSelection());
  });
  return services;
}
