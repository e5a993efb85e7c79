/** @jest-environment node */
import { FakeObservable } from '../../../dev/fakes/FakeObservable';
import {
  deleteCategory,
  renameCategory,
  reorderCategories,
} from '../../../src/store/library/categoryThunks';
import {
  deleteTemplate,
  setFavorite,
} from '../../../src/store/library/templateThunks';
import { preferencesChanged } from '../../../src/store/settings/settingsSlice';
import { setUpServer } from '../../support/testServer';

const server = setUpServer();

async function startManagerDevices() {
  return [
    await server.startDevice(server.company.manager),
    await server.startDevice(server.company.manager),
  ];
}

/** Both devices are offline afterwards, and have the template "Delay". */
async function startWithSharedTemplate() {
  const { manager, member } = server.company;
  await server.devApi.setRole(member, 'manager');
  await server.devApi.createTemplates(manager, 'company', [
    { title: 'Delay', body: 'Original' },
  ]);
  const first = await server.startDevice(manager);
  const second = await server.startDevice(member);
  first.goOffline();
  second.goOffline();
  return { first, second, template: await first.getTemplate('Delay') };
}

function waitForNextMillisecond() {
  return new Promise(resolve => setTimeout(resolve, 2));
}

describe('the queue', () => {
  test('uploads and keeps ten unsynced templates when the server is empty', async () => {
    const device = await server.startDevice(server.company.member);
    device.goOffline();
    for (let index = 0; index < 10; index++) {
      await device.createTemplate({ title: `Template ${index}` });
    }

    await device.sync();

    const other = await server.startDevice(server.company.member);
    expect(await other.listTemplates()).toHaveLength(10);
    expect(await device.listTemplates()).toEqual(await other.listTemplates());
    expect(device.state.sync.pendingCount).toBe(0);
  });

  test('survives a restart and is sent on reconnecting', async () => {
    const device = await server.startDevice(server.company.member);
    device.goOffline();
    await device.createTemplate({ title: 'Delay' });
    await device.restart();
    await device.waitForState(({ sync }) => sync.pendingCount === 1);

    device.services.networkStatus.setValue(true);

    await device.waitForState(({ sync }) => sync.pendingCount === 0);
    const other = await server.startDevice(server.company.member);
    expect(await other.getTemplate('Delay')).toBeDefined();
  });

  test('resends a change unchanged after a lost response', async () => {
    const device = await server.startDevice(server.company.member);
    device.proxy.dropPushResponses();
    const template = await device.createTemplate({ title: 'Delay' });
    await device.sync();
    await device.editTemplate(template, { body: 'Edited' });
    await device.sync();

    const pushes = device.proxy.requests.filter(({ body }) => body !== '');
    expect(pushes.length).toBeGreaterThan(1);
    expect(new Set(pushes.map(({ body }) => body)).size).toBe(1);
  });

  test('applies an edit made during a push without a conflict', async () => {
    const device = await server.startDevice(server.company.member);
    const heldPush = device.proxy.holdNextResponse();
    const template = await device.createTemplate({ title: 'Delay' });
    const releasePush = await heldPush;
    await device.editTemplate(template, { body: 'Edited' });

    releasePush();
    await device.sync();

    const other = await server.startDevice(server.company.member);
    expect(await other.listTexts()).toEqual([
      { scope: 'personal', title: 'Delay', body: 'Edited' },
    ]);
  });

  test('keeps an edit made during a pull of the same template', async () => {
    const [device, other] = await startManagerDevices();
    const template = await device.createTemplate({ title: 'Delay' });
    await device.sync();
    await other.sync();
    await other.editTemplate(await other.getTemplate('Delay'), {
      shortcut: 'd',
    });
    await other.sync();
    const heldPull = device.proxy.holdNextResponse();
    const sync = device.sync();
    const releasePull = await heldPull;
    await device.editTemplate(template, { body: 'Edited' });
    device.proxy.interceptor = async () => null;

    releasePull();
    await sync;

    expect((await device.getTemplate('Delay')).body).toBe('Edited');
  });

  test('moves a template to a new category before it deletes the old one', async () => {
    const [device, other] = await startManagerDevices();
    const oldCategory = await device.createCategory('Old');
    await device.createTemplate({ title: 'Delay', categoryId: oldCategory.id });
    await device.sync();
    device.goOffline();
    await device.editTemplate(await device.getTemplate('Delay'), {
      categoryId: null,
    });
    await device.dispatch(deleteCategory(oldCategory));
    const { id: categoryId } = await device.createCategory('New');
    await device.editTemplate(await device.getTemplate('Delay'), {
      categoryId,
    });

    await device.sync();
    await other.sync();

    expect(await other.listCategoryPaths()).toEqual(['New']);
    expect(await other.getTemplate('Delay')).toMatchObject({ categoryId });
  });

  test('carries favorites and preferences to the other device of the user', async () => {
    const [device, other] = await startManagerDevices();
    const { id } = await device.createTemplate({ title: 'Delay' });
    await device.dispatch(setFavorite(id, true));
    device.dispatch(preferencesChanged({ tone: 'formal' }));

    await device.sync();
    await other.sync();

    expect((await other.getTemplate('Delay')).isFavorite).toBe(true);
    expect(other.state.settings.preferences.tone).toBe('formal');
  });
});

describe('conflicts', () => {
  const COPY = { scope: 'personal', title: 'Delay (conflicted copy)' };

  test('the later edit wins, and the earlier text becomes a copy of its author', async () => {
    const { first, second, template } = await startWithSharedTemplate();
    await first.editTemplate(template, { body: 'Earlier' });
    await waitForNextMillisecond();
    await second.editTemplate(template, { body: 'Later' });

    await second.sync();
    await first.sync();

    expect(await first.listTexts()).toEqual([
      { scope: 'company', title: 'Delay', body: 'Later' },
      { ...COPY, body: 'Earlier' },
    ]);
    expect(first.state.notices).toMatchObject([
      { title: 'Someone else also changed “Delay”' },
    ]);
  });

  test('an editor that was open during a sync keeps the text that it never showed', async () => {
    const { first, second, template } = await startWithSharedTemplate();
    await second.editTemplate(template, { body: 'Unseen' });
    await second.sync();
    await first.sync();

    await first.editTemplate(template, { body: 'From the open editor' });
    await first.sync();
    await second.sync();

    expect(await second.listTexts()).toEqual([
      { scope: 'company', title: 'Delay', body: 'From the open editor' },
      { ...COPY, body: 'Unseen' },
    ]);
  });

  test('an unchanged form does not undo what a sync brought', async () => {
    const { first, second, template } = await startWithSharedTemplate();
    await second.editTemplate(template, { body: 'Newer' });
    await second.sync();
    await first.sync();

    await first.editTemplate(template, {});

    expect((await first.getTemplate('Delay')).body).toBe('Newer');
  });

  test('a deletion that loses to a later edit brings the template back', async () => {
    const { first, second, template } = await startWithSharedTemplate();
    await first.dispatch(deleteTemplate(template));
    await waitForNextMillisecond();
    await second.editTemplate(template, { body: 'Later' });

    await second.sync();
    await first.sync();

    expect((await first.getTemplate('Delay')).body).toBe('Later');
  });

  test('a demoted manager keeps the personal edit and a copy of the company edit', async () => {
    const { first, template } = await startWithSharedTemplate();
    await first.editTemplate(template, { body: 'Company edit' });
    await first.createTemplate({ title: 'Mine', body: 'Personal edit' });
    await server.devApi.setRole(server.company.manager, 'member');

    await first.sync();

    const other = await server.startDevice(server.company.manager);
    expect(await other.listTexts()).toEqual([
      { scope: 'company', title: 'Delay', body: 'Original' },
      { ...COPY, body: 'Company edit' },
      { scope: 'personal', title: 'Mine', body: 'Personal edit' },
    ]);
    expect(await first.listTexts()).toEqual(await other.listTexts());
    expect(first.state.session.account?.role).toBe('member');
    expect(first.state.notices).toMatchObject([{ kind: 'error' }]);
  });

  test('a category deleted offline returns when it has gained a template', async () => {
    const [first, second] = await startManagerDevices();
    const category = await first.createCategory('Orders');
    await first.sync();
    await second.sync();
    first.goOffline();
    await first.dispatch(deleteCategory(category));
    await second.createTemplate({ title: 'Delay', categoryId: category.id });
    await second.sync();

    await first.sync();

    expect(await first.listCategories()).toMatchObject([
      { name: 'Orders', templateCount: 1 },
    ]);
    expect(first.state.notices).toMatchObject([
      { message: 'It isn’t empty any more, so it was kept.' },
    ]);
  });

  test('an offline reorder and a rename elsewhere both hold', async () => {
    const [first, second] = await startManagerDevices();
    const orders = await first.createCategory('Orders');
    const billing = await first.createCategory('Billing');
    await first.sync();
    await second.sync();
    first.goOffline();
    await first.dispatch(reorderCategories([billing, orders]));
    await second.dispatch(renameCategory(orders, 'Shipping'));
    await second.sync();

    await first.sync();
    await second.sync();

    expect(await first.listCategoryPaths()).toEqual(['Billing', 'Shipping']);
    expect(await second.listCategoryPaths()).toEqual(['Billing', 'Shipping']);
  });
});

describe('pulling', () => {
  test('reads every page of a large library', async () => {
    const templates = Array.from({ length: 2100 }, (_, index) => ({
      title: `Template ${index}`,
      body: 'Body',
    }));
    const { manager, member } = server.company;
    await server.devApi.createTemplates(manager, 'company', templates);

    const device = await server.startDevice(member);

    expect(await device.listTemplates()).toHaveLength(2100);
  });

  test('an open app receives an edit through the socket', async () => {
    const { manager, member } = server.company;
    const device = await server.startDevice(member, {
      apiBaseUrl: server.url,
      foregroundStatus: new FakeObservable(true),
    });
    const { revision } = device.state.library;

    await server.devApi.createTemplates(manager, 'company', [
      { title: 'Delay', body: 'Body' },
    ]);

    await device.waitForState(({ library }) => library.revision > revision);
    expect(await device.getTemplate('Delay')).toBeDefined();
  });
});
