import { defineConfig } from '@playwright/test';
import which from 'which';

// Workers inherit the variable, so each run has one output directory and concurrent runs share none.
process.env.FLOWS_RUN_ID ??= String(process.pid);

// Chromium's headless shell opens a browser context about three times faster than the full browser.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

export default defineConfig({
  testDir: 'test',
  testMatch: '{flows,gallery}/*.spec.ts',
  outputDir: `test-results/${process.env.FLOWS_RUN_ID}`,
  globalSetup: ['./test/flows/support/set-up-database.ts', './test/flows/support/set-up-app.ts'],
  // `npm run ts` compiles these; Playwright's own compiler emits no decorator metadata.
  build: { external: ['**/core/src/**', '**/dev/demo/**', '**/server/{src,test}/**'] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: process.env.TZ ?? 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--disable-gpu',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
});
