import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: 'list',
  use: { viewport: PHONE, launchOptions: launchOptions(), actionTimeout: 15000 },
});
