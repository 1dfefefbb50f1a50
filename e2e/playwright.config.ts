import { execSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: '.output',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath },
  },
  projects: [
    { name: 'acceptance', testDir: 'tests' },
    { name: 'light', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'dark', testDir: 'screenshots', use: { deviceScaleFactor: 2, colorScheme: 'dark' } },
    {
      name: 'narrow',
      testDir: 'screenshots',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 640 } },
    },
  ],
});
