import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/chromium.js';

const args = [
  ...launchOptions.args,
  // The pages of one browser context share a process, which test/browser/warmPhone.js relies on.
  '--process-per-site',
  // A test's page lives for a few seconds, which is too short for optimised code to repay its compiling.
  '--js-flags=--no-maglev --no-turbofan',
];

export default defineConfig({
  testDir: 'test',
  testMatch: '**/*.spec.js',
  // Node runs the tests and the server as they are, so Playwright need not compile them.
  build: { external: ['**/*'] },
  fullyParallel: true,
  // Each worker has a server, and together with the other suites they stay within PostgreSQL's default 100 connections.
  workers: 4,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: { launchOptions: { ...launchOptions, args }, actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
