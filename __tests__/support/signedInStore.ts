import { v4 as createUuid } from 'uuid';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { waitForState } from '../../dev/syncedDevice';
import type { Account, Role } from '../../src/domain/records';
import { createAppServices } from '../../src/services/appServices';
import {
  putCategories,
  putFavorites,
  putTemplates,
  type StoredCategory,
  type StoredTemplate,
} from '../../src/services/cache/recordWrites';
import { writeValue } from '../../src/services/storage/deviceStorage';
import { saveSession } from '../../src/services/storage/sessionStorage';
import { createAppStore, type AppStore } from '../../src/store/createAppStore';

interface Options {
  role?: Role;
  services?: FakeServices;
  categories?: Partial<StoredCategory>[];
  templates?: Partial<StoredTemplate & { isFavorite: boolean }>[];
}

const VERSION = '2026-01-01T00:00:00.000Z';
const stores: AppStore[] = [];

afterEach(() => stores.splice(0).forEach(store => store.stop()));

/** Starts a store that stops after the test, and waits until it has restored its session. */
export async function startStore(services: FakeServices) {
  const store = createAppStore(services);
  stores.push(store);
  await waitForState(store, state => state.session.status !== 'restoring');
  return store;
}

/** A signed-in device whose cache holds the given synced records, and that reaches no server. */
export async function createSignedInStore({
  role = 'member',
  services = createFakeServices(),
  categories = [],
  templates = [],
}: Options = {}) {
  const account: Account = {
    userId: 'user-1',
    email: 'maya@northwind.example',
    displayName: 'Maya Chen',
    companyName: 'Northwind',
    role,
  };
  const appServices = createAppServices(services);
  await saveSession(appServices, account, {
    sessionToken: 'session-token',
    expiresAt: '2999-01-01T00:00:00.000Z',
  });
  await writeValue(services.keyValueStore, 'lastPulledAt', Date.now());

  const storedTemplates = templates.map(template => ({
    id: createUuid(),
    scope: 'personal' as const,
    categoryId: null,
    title: 'Title',
    body: 'Body',
    shortcut: null,
    source: 'manual' as const,
    updatedAt: VERSION,
    ...template,
  }));
  await appServices.cache.write(transaction => {
    putCategories(
      transaction,
      categories.map((category, sortIndex) => ({
        id: createUuid(),
        scope: 'personal',
        parentId: null,
        name: 'Category',
        sortIndex,
        updatedAt: VERSION,
        ...category,
      })),
    );
    putTemplates(transaction, storedTemplates);
    putFavorites(
      transaction,
      storedTemplates
        .filter(template => template.isFavorite)
        .map(({ id }) => ({
          templateId: id,
          deleted: false,
          updatedAt: VERSION,
        })),
    );
  });
  return { store: await startStore(services), services, account };
}
