import { defineConfig } from '@playwright/test';
import { PHONE } from './browser/support/screens.ts';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './browser/support/prepareRun.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  // Generous, for a slow and busy machine. Nothing waits them out unless it is failing.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    ...PHONE,
    hasTouch: true,
    actionTimeout: 30_000,
    locale: 'en-US',
    // Far from any test center, so that a time shown in the phone's own zone is caught.
    timezoneId: 'Asia/Kolkata',
    permissions: ['camera'],
    screenshot: 'only-on-failure',
  },
});
