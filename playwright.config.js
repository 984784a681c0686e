import { defineConfig } from '@playwright/test';
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE_CONTEXT_OPTIONS, launchOptions: getLaunchOptions(), actionTimeout: 15_000 },
});
