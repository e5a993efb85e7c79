import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { waitForState } from '../../dev/syncedDevice';
import { flattenCategories } from '../../src/domain/categoryTree';
import type { Scope, Template, TemplateDraft } from '../../src/domain/records';
import type { Result } from '../../src/domain/result';
import { loadCategoryTree } from '../../src/services/cache/categoryQueries';
import { selectTemplates } from '../../src/services/cache/templateQueries';
import type { AppStore } from '../../src/store/createAppStore';
import { addCategory } from '../../src/store/library/categoryThunks';
import {
  readLibrary,
  type LibraryRead,
} from '../../src/store/library/readLibrary';
import { saveTemplate } from '../../src/store/library/templateThunks';
import { refreshRequested } from '../../src/store/sync/syncSlice';
import { createSignedInStore, startStore } from './signedInStore';

function unwrapResult<Value>(result: Result<Value>) {
  if (!result.ok) {
    throw new Error(`Expected a successful result: ${result.message}`);
  }
  return result.value;
}

/** A store with the steps that tests repeat. */
export class TestDevice {
  constructor(
    public store: AppStore,
    readonly services: FakeServices,
  ) {}

  get state() {
    return this.store.getState();
  }

  get dispatch() {
    return this.store.dispatch;
  }

  waitForState(predicate: Parameters<typeof waitForState>[1]) {
    return waitForState(this.store, predicate);
  }

  async restart() {
    this.store.stop();
    await this.waitForWrites();
    this.store = await startStore(this.services);
  }

  waitForWrites() {
    return this.read(({ cache }) => cache.runExclusive(async () => {}));
  }

  goOffline() {
    this.services.networkStatus.setValue(false);
  }

  /** Goes online and waits for the end of one sync, successful or not. */
  async sync() {
    if (!this.services.networkStatus.value) {
      this.services.networkStatus.setValue(true);
    }
    this.dispatch(refreshRequested());
    await this.waitForState(
      ({ sync, session }) =>
        sync.refresh === 'none' || session.status !== 'signedIn',
    );
  }

  read<Value>(read: LibraryRead<Value>) {
    return this.dispatch(readLibrary(read));
  }

  listTemplates() {
    return this.read(({ cache }) =>
      selectTemplates(cache, 'FROM template ORDER BY title, body, id', []),
    );
  }

  async listTexts() {
    return (await this.listTemplates()).map(({ scope, title, body }) => ({
      scope,
      title,
      body,
    }));
  }

  async getTemplate(title: string) {
    const templates = await this.listTemplates();
    return templates.find(template => template.title === title)!;
  }

  async listCategories(scope: Scope = 'personal') {
    const tree = await this.read(({ cache }) => loadCategoryTree(cache, scope));
    return flattenCategories(tree.roots);
  }

  async listCategoryPaths(scope?: Scope) {
    return (await this.listCategories(scope)).map(({ path }) =>
      path.join(' > '),
    );
  }

  async createTemplate(draft: Partial<TemplateDraft> & { title: string }) {
    const id = unwrapResult(
      await this.dispatch(
        saveTemplate({
          scope: 'personal',
          categoryId: null,
          body: 'Original',
          shortcut: '',
          source: 'manual',
          ...draft,
        }),
      ),
    );
    return (await this.listTemplates()).find(template => template.id === id)!;
  }

  editTemplate(original: Template, changes: Partial<TemplateDraft>) {
    const draft = { ...original, shortcut: original.shortcut ?? '' };
    return this.dispatch(saveTemplate({ ...draft, ...changes }, original));
  }

  async createCategory(
    name: string,
    parentId: string | null = null,
    scope: Scope = 'personal',
  ) {
    const id = unwrapResult(
      await this.dispatch(addCategory({ scope, parentId, name })),
    );
    return (await this.listCategories(scope)).find(node => node.id === id)!;
  }
}

/** A signed-in device without a network. */
export async function createOfflineDevice(
  options: Parameters<typeof createSignedInStore>[0] = {},
) {
  const { store, services } = await createSignedInStore(options);
  const device = new TestDevice(store, services);
  device.goOffline();
  return device;
}
