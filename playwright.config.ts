import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './test/support/chromium';

const PHONE_VIEWPORT = { width: 390, height: 844 };

export default defineConfig({
  testMatch: '**/*.spec.ts',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  // Without retries, a flaky test fails the run.
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
  },
  projects: [
    { name: 'preview-export', testDir: 'test/support', testMatch: 'exportPreview.ts' },
    { name: 'page', testDir: 'test/page' },
    {
      name: 'journey',
      testDir: 'test/journey',
      dependencies: ['preview-export'],
      // One step can include a silent link's 10 s and a sign-in over a slow one.
      timeout: 240_000,
      expect: { timeout: 45_000 },
      use: { actionTimeout: 45_000 },
    },
    { name: 'acceptance', testDir: 'test/acceptance', dependencies: ['preview-export'] },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      dependencies: ['preview-export'],
      timeout: 240_000,
    },
  ],
});
