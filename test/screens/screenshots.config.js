import { defineConfig } from '@playwright/test';
import config from '../../playwright.config.js';

export default defineConfig(config, {
  testDir: '.',
  globalTeardown: '../browser/contactSheets.js',
  use: { savesPictures: true },
});
