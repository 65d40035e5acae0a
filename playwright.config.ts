import { defineConfig } from '@playwright/test';

import { findChromiumPath, PHONE_CONTEXT_OPTIONS } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: { executablePath: findChromiumPath() },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
