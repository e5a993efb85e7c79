/** @jest-environment node */
import { FakeObservable } from '../../../dev/fakes/FakeObservable';
import { deleteCategory } from '../../../src/store/library/categoryThunks';
import { setFavorite } from '../../../src/store/library/templateThunks';
import { preferencesChanged } from '../../../src/store/settings/settingsSlice';
import { setUpServer } from '../../support/testServer';

const server = setUpServer();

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
    const [device, other] = await server.startDevicePair();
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
    const [device, other] = await server.startDevicePair();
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
    const [device, other] = await server.startDevicePair();
    const { id } = await device.createTemplate({ title: 'Delay' });
    await device.dispatch(setFavorite(id, true));
    device.dispatch(preferencesChanged({ tone: 'formal' }));

    await device.sync();
    await other.sync();

    expect((await other.getTemplate('Delay')).isFavorite).toBe(true);
    expect(other.state.settings.preferences.tone).toBe('formal');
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
