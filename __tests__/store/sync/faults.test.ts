/** @jest-environment node */
import { v4 as createUuid } from 'uuid';
import { MemoryFile } from '../../../dev/fakes/MemoryFile';
import { SqlJsDatabase } from '../../../dev/fakes/SqlJsDatabase';
import { signOut } from '../../../src/store/session/accountThunks';
import { TestDevice } from '../../support/TestDevice';
import { startStore } from '../../support/signedInStore';
import { setUpServer } from '../../support/testServer';

const server = setUpServer();

function createServerTemplate(title: string) {
  return server.devApi.createTemplates(server.company.member, 'personal', [
    { title, body: 'Original' },
  ]);
}

async function startDeviceWithTemplate(overrides = {}) {
  await createServerTemplate('Delay');
  return server.startDevice(server.company.member, overrides);
}

async function listTitles(device: TestDevice) {
  return (await device.listTemplates()).map(({ title }) => title);
}

/** Makes the next transaction that contains `sql` fail after its last statement. */
function interruptWrite({ services: { database } }: TestDevice, sql: string) {
  const executeBatch = database.executeBatch.bind(database);
  const spy = jest.spyOn(database, 'executeBatch');
  spy.mockImplementation(statements => {
    if (!statements.some(statement => statement[0].includes(sql))) {
      return executeBatch(statements);
    }
    spy.mockRestore();
    return executeBatch([
      ...statements,
      ['INSERT INTO missing VALUES (1)', []],
    ]);
  });
}

describe('an interrupted cache write', () => {
  test('of an edit is reported and leaves the template as it was', async () => {
    const device = await startDeviceWithTemplate();
    const template = await device.getTemplate('Delay');
    interruptWrite(device, 'INSERT INTO template');

    const result = await device.editTemplate(template, { body: 'Edited' });

    expect(result).toEqual({
      ok: false,
      message: expect.stringMatching(/^Couldn’t save/),
    });
    expect(await device.listTemplates()).toEqual([template]);
  });

  test('of a pulled page is repeated from the same cursor', async () => {
    const device = await startDeviceWithTemplate();
    await createServerTemplate('Thanks');
    interruptWrite(device, 'INSERT INTO template');

    await device.sync();
    expect(device.state.sync.hasFailed).toBe(true);
    await device.sync();

    expect(await listTitles(device)).toEqual(['Delay', 'Thanks']);
  });

  test('of a push result is repeated without a duplicate', async () => {
    const device = await startDeviceWithTemplate();
    interruptWrite(device, 'DELETE FROM pending_change');
    await device.editTemplate(await device.getTemplate('Delay'), {
      body: 'Edited',
    });

    await device.sync();
    await device.sync();

    expect(await device.listTemplates()).toMatchObject([
      { body: 'Edited', isPending: false },
    ]);
  });
});

test.each([
  ['header', 0],
  ['content', 4096],
])(
  'a cache file with a corrupt %s is downloaded again',
  async (_part, offset) => {
    const file = new MemoryFile();
    const { store, services } = await startDeviceWithTemplate({
      database: new SqlJsDatabase({ file }),
    });
    store.stop();
    file.bytes!.fill(0xff, offset);

    const newServices = { ...services, database: new SqlJsDatabase({ file }) };
    const device = new TestDevice(await startStore(newServices), newServices);

    await device.waitForState(({ notices }) => notices.length > 0);
    await device.sync();
    expect(await listTitles(device)).toEqual(['Delay']);
    expect(device.state.notices).toMatchObject([
      { title: 'Downloading your templates again' },
    ]);
  },
);

test('an unreadable keychain entry asks for a sign-in and keeps the queue', async () => {
  const device = await server.startDevice(server.company.member);
  device.goOffline();
  await device.createTemplate({ title: 'Pending' });
  jest
    .spyOn(device.services.credentialStore, 'readSecret')
    .mockRejectedValue(new Error('Could not decrypt data'));

  await device.restart();
  expect(device.state.session.status).toBe('expired');
  device.services.networkStatus.setValue(true);
  await server.signIn(device, server.company.member);
  await device.sync();

  expect(await device.listTemplates()).toMatchObject([
    { title: 'Pending', isPending: false },
  ]);
});

test.each([
  [200, 'text/html', '<h1>Hotel Wi-Fi</h1>'],
  [401, 'text/html', '<h1>Log in</h1>'],
  [200, 'application/json', '{"captive":true}'],
])(
  'a captive portal that answers %i %s loses nothing',
  async (status, contentType, body) => {
    const device = await startDeviceWithTemplate();
    device.proxy.interceptor = async () => ({ status, contentType, body });

    await device.sync();
    await device.createTemplate({ title: 'Pending' });
    await device.sync();

    expect(await listTitles(device)).toEqual(['Delay', 'Pending']);
    expect(device.state).toMatchObject({
      session: { status: 'signedIn' },
      sync: { hasFailed: true, pendingCount: 1 },
    });
  },
);

test('a push result that is stored while the network is lost reaches the screen', async () => {
  const device = await server.startDevice(server.company.member);
  device.goOffline();
  await device.createTemplate({ title: 'Pending' });
  const { database } = device.services;
  const executeBatch = database.executeBatch.bind(database);
  jest.spyOn(database, 'executeBatch').mockImplementation(statements => {
    if (
      statements.some(([sql]) => sql.includes('DELETE FROM pending_change'))
    ) {
      device.goOffline();
    }
    return executeBatch(statements);
  });

  await device.sync();

  expect(device.state.sync).toMatchObject({
    pendingCount: 0,
    hasFailed: false,
  });
});

test('losing the network ends a sync without waiting for its response', async () => {
  const device = await server.startDevice(server.company.member);
  const heldPull = device.proxy.holdNextResponse();
  void device.sync();
  await heldPull;

  device.goOffline();

  expect(device.state.sync.isSyncing).toBe(false);
});

describe('one user’s data never reaches the next', () => {
  test('after a sign-out during a pull', async () => {
    const device = await server.startDevice(server.company.member);
    await createServerTemplate('Private');
    const heldPull = device.proxy.holdNextResponse();
    void device.sync();
    const releasePull = await heldPull;

    await device.dispatch(signOut());
    await server.signIn(device, server.company.member2);
    releasePull();
    await device.sync();

    expect(await listTitles(device)).toEqual([]);
  });

  test('after a sign-out during a cache write', async () => {
    const device = await server.startDevice(server.company.member);

    const save = device.createTemplate({ title: 'Private' });
    await Promise.all([device.dispatch(signOut()), save]);
    await server.signIn(device, server.company.member2);
    await device.sync();

    expect(await listTitles(device)).toEqual([]);
  });

  test('after a wipe that failed', async () => {
    const device = await startDeviceWithTemplate();
    jest
      .spyOn(device.services.database, 'deleteFile')
      .mockRejectedValueOnce(new Error('I/O error'));
    await device.dispatch(signOut());

    await server.signIn(device, server.company.member2);

    expect(await listTitles(device)).toEqual([]);
  });
});

test('an interrupted wipe is completed at the next start', async () => {
  const device = await startDeviceWithTemplate();
  await device.services.credentialStore.deleteSecret();

  await device.restart();

  expect(device.state.session.status).toBe('signedOut');
  expect(await listTitles(device)).toEqual([]);
});

test('a new sync epoch replaces the cache and keeps the pending changes', async () => {
  const device = await startDeviceWithTemplate();
  const syncEpoch = createUuid();
  let pendingSave: Promise<unknown> | undefined;
  // The restored database has no templates. The edit is made while it is first seen.
  device.proxy.interceptor = async (request, forward) => {
    const response = await forward();
    if (request.method === 'POST') {
      return null;
    }
    await (pendingSave ??= device.createTemplate({ title: 'Pending' }));
    const page = { ...JSON.parse(response.body), syncEpoch, templates: [] };
    return { ...response, body: JSON.stringify(page) };
  };

  await device.sync();

  expect(await device.listTemplates()).toMatchObject([
    { title: 'Pending', isPending: true },
  ]);
});

describe('a new personal template that the server rejects', () => {
  async function createRejectedTemplate() {
    const device = await server.startDevice(server.company.member);
    device.proxy.interceptor = async (request, forward) => {
      if (request.method === 'GET') {
        return forward();
      }
      const results = JSON.parse(request.body).changes.map(({ changeId }) => ({
        changeId,
        outcome: 'rejected',
        code: 'limit_reached',
        template: null,
      }));
      const body = JSON.stringify({ results });
      return { status: 200, contentType: 'application/json', body };
    };
    await device.createTemplate({ title: 'Delay' });
    await device.waitForState(
      ({ notices, sync }) => notices.length > 0 && !sync.isSyncing,
    );
    return device;
  }

  test('stays on the device and is not sent again by itself', async () => {
    const device = await createRejectedTemplate();

    expect(await listTitles(device)).toEqual(['Delay']);
    expect(device.proxy.requests.filter(({ body }) => body)).toHaveLength(1);
  });

  test('is sent again by a manual refresh', async () => {
    const device = await createRejectedTemplate();
    device.proxy.interceptor = null;

    await device.sync();

    expect((await device.getTemplate('Delay')).isPending).toBe(false);
  });
});
