import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

export default defineConfig({
  testDir: 'test/acceptance',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
});
