import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'takeScreenshots.ts',
  globalSetup: '../e2e/support/globalSetup.ts',
  use: { ...baseConfig.use, viewport: { width: 390, height: 780 }, deviceScaleFactor: 2 },
});
