import { defineConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (process.env.PATH ?? '')
  .split(path.delimiter)
  .flatMap((folder) => BROWSER_NAMES.map((name) => path.join(folder, name)))
  .find((file) => existsSync(file));

export default defineConfig({
  testDir: 'e2e',
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kathmandu',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? onPath,
      // A name for this machine that the browser trusts no more than any on a local network.
      args: ['--host-resolver-rules=MAP office.test 127.0.0.1'],
    },
  },
});
