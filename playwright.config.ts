import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import { VIEWPORTS } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  globalSetup: require.resolve('./e2e/support/buildPreview'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  // Every step waits for a condition, so long timeouts cost only a failing test.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
