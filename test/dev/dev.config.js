import { defineConfig } from '@playwright/test';
import config from '../../playwright.config.js';

export default defineConfig(config, {
  testDir: '.',
  testMatch: '*.check.js',
  timeout: 600_000,
  outputDir: '../../.data/dev-results',
});
