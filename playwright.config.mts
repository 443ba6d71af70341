import { defineConfig } from '@playwright/test';
import { CHROMIUM, PHONE } from './scripts/support/browser';

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    timezoneId: 'Asia/Kathmandu',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: CHROMIUM,
      // A name for this machine that the browser trusts no more than any on a local network.
      args: ['--host-resolver-rules=MAP office.test 127.0.0.1'],
    },
  },
});
