import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/browser/launchOptions';

/** The tests run on the output of `npm run build` and `npm run build:states`. */
export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'ja-JP',
    screenshot: 'only-on-failure',
  },
});
