import { defineConfig } from '@playwright/test';
import tests from '../../playwright.config';

export default defineConfig(tests, {
  testDir: 'scenes',
  outputDir: '../../screenshots',
  use: { photograph: true, deviceScaleFactor: 2 },
  projects: [
    { name: '320', use: { viewport: { width: 320, height: 568 } } },
    { name: '390', use: { viewport: { width: 390, height: 844 } } },
  ],
});
