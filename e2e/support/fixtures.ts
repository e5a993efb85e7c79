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
  provide: (phone: Phone) => Promise<void>,
) {
  const uncaughtErrors: Error[] = [];
  page.on('pageerror', error => uncaughtErrors.push(error));
  await page.goto('/');
  await provide(new Phone(page, devApi));
  expect(uncaughtErrors).toEqual([]);
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { option: true }],

  previewUrl: [
    async ({}, provide) => {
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
      await provide(`http://127.0.0.1:${port}`);
      await api.stop();
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  devApi: async ({ previewUrl }, provide) => {
    const devApi = new DevApi(previewUrl);
    await devApi.setAiMode('normal');
    await provide(devApi);
  },

  company: async ({ devApi, isSeeded }, provide) =>
    provide(await devApi.createCompany({ isSeeded })),

  phone: ({ page, devApi }, provide) => providePhone(page, devApi, provide),

  secondPhone: async ({ browser, devApi }, provide) => {
    const context = await browser.newContext();
    await providePhone(await context.newPage(), devApi, provide);
    await context.close();
  },
});

export { expect };
