import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

const NEEDS_FFMPEG = '**/*.ffmpeg.spec.ts';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
  projects: [
    { name: 'browser', testIgnore: NEEDS_FFMPEG },
    { name: 'ffmpeg', testMatch: NEEDS_FFMPEG },
  ],
});
