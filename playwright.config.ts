import { defineConfig } from '@playwright/test';

import { CHROMIUM_OPTIONS, PHONE } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  tsconfig: 'tsconfig.node.json',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Generous, since they only bound a failure and the machine may be busy.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: CHROMIUM_OPTIONS,
    ...PHONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
