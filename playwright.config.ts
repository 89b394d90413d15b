import { defineConfig } from '@playwright/test';
import { findChromium } from './tests/acceptance/support/chromium';

export default defineConfig({
  testDir: 'tests/acceptance',
  globalSetup: require.resolve('./tests/acceptance/support/buildOnce'),
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
