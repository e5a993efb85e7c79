import { test as base, expect, type Page } from '@playwright/test';
import { probePort, startTestServer } from '../../dev/apiServer';
import { DevApi, type TestCompany } from '../../dev/devApi';
import { Phone } from './Phone';

interface TestFixtures {
  /** Whether `company` has the sample library. Set it with `test.use`. */
  isSeeded: boolean;
  devApi: DevApi;
  /** A company that no other test uses. */
  company: TestCompany;
  phone: Phone;
  /** Another device, in its own browser context. */
  secondPhone: Phone;
}

interface WorkerFixtures {
  /** Serves the preview and proxies this worker's own API server. */
  previewUrl: string;
}

async function providePhone(
  page: Page,
  devApi: DevApi,
  use: (phone: Phone) => Promise<void>,
) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await page.goto('/');
  await use(new Phone(page, devApi));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true }],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, use) => {
      const { preview } = await import('vite');
      const api = await startTestServer();
      process.env.API_URL = api.url;
      const port = await probePort(0);
      const server = await preview({
        root: 'dev/preview',
        logLevel: 'silent',
        build: { outDir: process.env.PREVIEW_DIRECTORY },
        preview: { port },
      });
      await use(`http://127.0.0.1:${port}`);
      await api.stop();
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ previewUrl }, use) => use(previewUrl),

  devApi: async ({ previewUrl }, use) => {
    const devApi = new DevApi(previewUrl);
    await devApi.setAiMode('normal');
    await use(devApi);
  },

  company: async ({ devApi, isSeeded }, use) =>
    use(await devApi.createCompany({ isSeeded })),

  phone: ({ page, devApi }, use) => providePhone(page, devApi, use),

  secondPhone: async ({ browser, devApi }, use) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), devApi, use);
    await context.close();
  },
});

export { expect };
