import { defineConfig } from '@playwright/test';
import { APP_URL, READY_URL } from './dev/addresses.js';
import { getChromiumLaunchOptions, PHONE_CONTEXT } from './e2e/support/browser.js';
import { screensVariant } from './e2e/support/screensVariant.js';

export default defineConfig({
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIR ?? 'test-results',
  // The tests share one local operator and one dev clock.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    baseURL: APP_URL,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
    // Each animation frame of the map is drawn in software. A test of motion calls `page.emulateMedia`.
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    // A Tuesday at 10:00 in Malta, so that no result depends on when the tests run.
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js', use: { startTimeMs: Date.parse('2026-03-10T09:00Z') } },
    {
      name: 'screens',
      testDir: 'e2e/screens',
      testMatch: '*.screens.js',
      fullyParallel: true,
      use: screensVariant.contextOptions,
    },
  ],
  webServer: {
    command: 'npm run dev',
    env: { WASLET_PRODUCTION: '1' },
    url: READY_URL,
    reuseExistingServer: true,
    timeout: 420_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
  },
});
