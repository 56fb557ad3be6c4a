import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/chromium';

export default defineConfig({
  testDir: './test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: process.env.E2E_BASE_URL,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
