/** @jest-environment node */
import { sampleFields } from '../../../dev/fakes/sampleFields';
import { createHttpClient } from '../../../src/services/api/httpClient';
import { pullPage } from '../../../src/services/api/sync';
import {
  requestDeletion,
  signOut,
} from '../../../src/store/session/accountThunks';
import {
  linkConfirmed,
  linkOpened,
  linkRequested,
  signInCancelled,
} from '../../../src/store/session/signInSlice';
import type { TestDevice } from '../../support/TestDevice';
import { setUpServer } from '../../support/testServer';

const server = setUpServer();

async function expectWiped(device: TestDevice) {
  await device.waitForState(({ session }) => session.status === 'signedOut');
  await device.waitForWrites();
  expect(await device.listTemplates()).toEqual([]);
  expect(await device.services.credentialStore.readSecret()).toBeNull();
  expect(await device.services.keyValueStore.getItem('account')).toBeNull();
}

async function startDeviceWithPendingTemplate() {
  const device = await server.startDevice(server.company.member);
  device.proxy.interceptor = async (request, forward) =>
    request.method === 'POST' && request.path === '/sync' ? null : forward();
  await device.createTemplate({ title: 'Pending' });
  return device;
}

describe('requesting a link', () => {
  async function requestLink(device: TestDevice, email: string) {
    device.dispatch(linkRequested(email));
    await device.waitForState(({ signIn }) => !signIn.isSending);
    return device.state.signIn;
  }

  test('an email without a membership is told so', async () => {
    const device = await server.startSignedOutDevice();

    expect(await requestLink(device, 'nobody@example.com')).toMatchObject({
      step: 'email',
      errorMessage: 'No company account found for this email',
    });
  });

  test('a captive portal counts as no connection', async () => {
    const device = await server.startSignedOutDevice();
    device.proxy.interceptor = async () => ({
      status: 200,
      contentType: 'text/html',
      body: '<h1>Hotel Wi-Fi</h1>',
    });

    expect(await requestLink(device, 'maya@example.com')).toMatchObject({
      step: 'email',
      errorMessage: 'Needs connection',
    });
  });
});

describe('opening a link', () => {
  test('a requested link signs in at once, even after a restart', async () => {
    const device = await server.startSignedOutDevice();
    const link = await server.requestLink(device, server.company.member);
    await device.restart();

    device.dispatch(linkOpened(link));

    await device.waitForState(({ session }) => session.status === 'signedIn');
    await device.restart();
    expect(device.state.session).toMatchObject({
      status: 'signedIn',
      account: { email: server.company.member.email },
    });
  });

  test('a used link explains itself', async () => {
    const device = await server.startSignedOutDevice();
    const link = await server.requestLink(device, server.company.member);
    const token = new URL(link).searchParams.get('token');
    await createHttpClient(server.url).post('/auth/verify', { token });

    device.dispatch(linkOpened(`replydeck://sign-in?token=${token}`));

    await device.waitForState(({ signIn }) => signIn.errorMessage !== null);
    expect(device.state.signIn.errorMessage).toMatch(/expired or was already/);
  });

  test('a URL without a sign-in token is ignored', async () => {
    const device = await server.startSignedOutDevice();

    device.dispatch(linkOpened('replydeck://settings?token=abc'));

    expect(device.state.signIn.step).toBe('email');
  });

  test('a link that this device did not request needs confirmation', async () => {
    const device = await server.startSignedOutDevice();
    const other = await server.startSignedOutDevice();

    device.dispatch(
      linkOpened(await server.requestLink(other, server.company.member)),
    );

    await device.waitForState(({ signIn }) => signIn.step === 'confirming');
    expect(device.state.session.status).toBe('signedOut');
  });

  test('a sign-out during the confirmation does not block the next link', async () => {
    const device = await startDeviceWithPendingTemplate();
    device.dispatch(
      linkOpened(await server.requestLink(device, server.company.manager)),
    );
    await device.waitForState(({ signIn }) => signIn.step === 'confirming');
    await device.dispatch(signOut());

    await server.signIn(device, server.company.member2);

    expect(device.state.session.account?.userId).toBe(
      server.company.member2.id,
    );
  });

  describe('of another user', () => {
    async function openManagerLink() {
      const device = await startDeviceWithPendingTemplate();
      device.dispatch(
        linkOpened(await server.requestLink(device, server.company.manager)),
      );
      await device.waitForState(({ signIn }) => signIn.step === 'confirming');
      return device;
    }

    test('first shows the account and the changes that would be lost', async () => {
      const device = await openManagerLink();

      expect(device.state.signIn.confirmation).toMatchObject({
        account: { email: server.company.manager.email },
        lostChangeCount: 1,
      });
    });

    test('changes nothing when it is declined', async () => {
      const device = await openManagerLink();

      device.dispatch(signInCancelled());

      await device.restart();
      expect(device.state.session.account?.userId).toBe(
        server.company.member.id,
      );
      expect(await device.getTemplate('Pending')).toBeDefined();
    });

    test('starts with an empty cache when it is confirmed', async () => {
      const device = await openManagerLink();

      device.dispatch(linkConfirmed());

      await device.waitForState(
        ({ session }) => session.account?.userId === server.company.manager.id,
      );
      device.proxy.interceptor = null;
      await device.sync();
      expect(await device.listTemplates()).toEqual([]);
    });
  });
});

describe('an expired session', () => {
  async function startRevokedDevice() {
    const device = await startDeviceWithPendingTemplate();
    await server.devApi.revokeSessions(server.company.member);
    device.proxy.interceptor = null;
    await device.sync();
    return device;
  }

  test('stays expired after a restart without a network', async () => {
    const device = await startRevokedDevice();
    device.goOffline();

    await device.restart();

    expect(device.state.session.status).toBe('expired');
  });

  test('sends its queue when the same user signs in again', async () => {
    const device = await startRevokedDevice();

    await server.signIn(device, server.company.member);
    await device.sync();

    expect(await device.listTemplates()).toMatchObject([
      { title: 'Pending', isPending: false },
    ]);
  });

  test('is noticed by its timestamp when the keyboard is shown', async () => {
    const device = await server.startDevice(server.company.member);
    device.goOffline();
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(3000, 0));

    device.services.inputMethod.focusField(sampleFields.chat);

    await device.waitForState(({ session }) => session.status === 'expired');
    clock.mockRestore();
    expect(device.state.signIn.infoMessage).toMatch(/session has expired/);
  });

  test('is still wiped once its user is deactivated', async () => {
    const device = await startRevokedDevice();
    await server.devApi.deactivateUser(server.company.member);

    await device.restart();

    await expectWiped(device);
  });
});

test('a deactivated user is signed out and wiped at the next sync', async () => {
  const device = await server.startDevice(server.company.member);
  await device.createTemplate({ title: 'Delay' });
  await server.devApi.deactivateUser(server.company.member);

  await device.sync();

  await expectWiped(device);
  expect(device.state.signIn.infoMessage).toMatch(/no longer active/);
});

test('sign-out wipes the device and revokes the session', async () => {
  const device = await startDeviceWithPendingTemplate();

  await device.dispatch(signOut());

  await expectWiped(device);
  const http = createHttpClient(server.url, server.company.member.sessionToken);
  await expect(pullPage(http, null)).rejects.toMatchObject({ status: 401 });
});

describe('a deletion request', () => {
  test('signs out and wipes the device', async () => {
    const device = await startDeviceWithPendingTemplate();

    expect((await device.dispatch(requestDeletion())).ok).toBe(true);

    await expectWiped(device);
  });

  test('that does not reach the server keeps the session', async () => {
    const device = await server.startDevice(server.company.member);
    device.proxy.interceptor = async () => null;

    expect(await device.dispatch(requestDeletion())).toEqual({
      ok: false,
      message: 'Needs connection',
    });
    expect(device.state.session.status).toBe('signedIn');
  });
});
