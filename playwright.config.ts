import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

// The headless shell opens pages about twice as fast as the full browser.
const executablePath =
  process.env.CHROMIUM_PATH ??
  execSync(
    'command -v chromium-headless-shell || command -v chromium || command -v chromium-browser',
    {
      encoding: 'utf8',
    },
  ).trim();

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 1200, height: 848 },
    hasTouch: true,
    actionTimeout: 15_000,
    launchOptions: { executablePath, args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e' },
    {
      name: 'screenshots',
      testDir: 'e2e/screens',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
