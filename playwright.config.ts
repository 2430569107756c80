import { defineConfig } from '@playwright/test';

import { BROWSER_OPTIONS, CONTEXT_OPTIONS } from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.build/e2e-results',
  globalSetup: './test/e2e/support/global-setup.ts',
  tsconfig: './tsconfig.json',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: BROWSER_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
