import { defineConfig } from '@playwright/test';
import config from '../../playwright.config.js';

export default defineConfig(config, {
  testDir: '.',
  testMatch: 'lessons.js',
  timeout: 600_000,
  // A Tuesday morning in Cairo, so that every recording shows the same day.
  use: { serverOptions: { startAt: '2027-03-02T08:00:00Z' } },
});
