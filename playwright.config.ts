import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

const APP_PROJECT = { name: 'app', testIgnore: '**/e2e/motion/**', fullyParallel: true };
// The pose model needs the whole processor to keep up with a video in real time.
const MOTION_PROJECT = { name: 'motion', testDir: 'e2e/motion', workers: 1, timeout: 300_000 };

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_BASE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: process.env.MOTION_DATA_DIRECTORY ? [APP_PROJECT, MOTION_PROJECT] : [APP_PROJECT],
});
