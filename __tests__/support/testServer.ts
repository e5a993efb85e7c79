import { startTestServer, type ApiServer } from '../../dev/apiServer';
import { DevApi, type TestCompany, type TestUser } from '../../dev/devApi';
import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { createSignedInServices } from '../../dev/syncedDevice';
import { linkOpened, linkRequested } from '../../src/store/session/signInSlice';
import { startStore } from './signedInStore';
import { TestDevice } from './TestDevice';
import { TestProxy } from './TestProxy';

/** Runs the real server during this test file, with a new company for each test. */
export function setUpServer() {
  let server: ApiServer;
  const proxies: TestProxy[] = [];

  async function startProxy() {
    const proxy = new TestProxy(server.url);
    proxies.push(proxy);
    return { proxy, apiBaseUrl: await proxy.start() };
  }

  const context = {
    url: '',
    devApi: {} as DevApi,
    company: {} as TestCompany,

    async startSignedOutDevice() {
      const { proxy, apiBaseUrl } = await startProxy();
      const services = createFakeServices({ apiBaseUrl });
      const device = new TestDevice(await startStore(services), services);
      return Object.assign(device, { proxy });
    },

    /** A synced device of `user`, behind a proxy of its own. */
    async startDevice(user: TestUser, overrides: Partial<FakeServices> = {}) {
      const { proxy, apiBaseUrl } = await startProxy();
      const services = await createSignedInServices(user, {
        apiBaseUrl,
        ...overrides,
      });
      const device = new TestDevice(await startStore(services), services);
      await device.sync();
      return Object.assign(device, { proxy });
    },

    /** Two devices of the same user. */
    async startDevicePair() {
      return [
        await context.startDevice(context.company.member),
        await context.startDevice(context.company.member),
      ];
    },

    /** Requests a link on `device` and returns it from the mail. */
    async requestLink(device: TestDevice, user: TestUser) {
      device.dispatch(linkRequested(user.email));
      await device.waitForState(({ signIn }) => !signIn.isSending);
      const mails = await context.devApi.listMails();
      return mails.find(({ to }) => to === user.email)!.link;
    },

    async signIn(device: TestDevice, user: TestUser) {
      device.dispatch(linkOpened(await context.requestLink(device, user)));
      await device.waitForState(
        ({ session }) =>
          session.status === 'signedIn' && session.account?.userId === user.id,
      );
    },
  };

  beforeAll(async () => {
    server = await startTestServer();
    context.url = server.url;
    context.devApi = new DevApi(server.url);
  });
  beforeEach(async () => {
    context.company = await context.devApi.createCompany();
  });
  afterEach(() => proxies.splice(0).forEach(proxy => proxy.stop()));
  afterAll(() => server.stop());
  return context;
}
