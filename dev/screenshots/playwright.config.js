import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.js';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'en-light', use: { locale: 'en-GB', colorScheme: 'light' } },
    { name: 'sv-dark', use: { locale: 'sv-SE', colorScheme: 'dark' } },
    { name: 'en-dark', use: { locale: 'en-GB', colorScheme: 'dark' } },
    { name: 'sv-light', use: { locale: 'sv-SE', colorScheme: 'light' } },
    { name: 'sv-320', use: { locale: 'sv-SE', viewport: { width: 320, height: 568 } } },
  ],
});
