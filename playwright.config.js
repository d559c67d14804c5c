import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/chromium.js';

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
