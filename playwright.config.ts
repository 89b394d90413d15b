import { defineConfig } from '@playwright/test';
import { findChromium } from './tests/acceptance/support/chromium';

export default defineConfig({
  testDir: 'tests/acceptance',
  globalSetup: require.resolve('./tests/acceptance/support/buildOnce'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
