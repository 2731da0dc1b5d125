import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/findChromium';
import { APP_PORT, APP_URL, SERVER_PORT, SERVER_URL } from './e2e/support/addresses';

const STARTUP_TIMEOUT_MS = 300_000;
const screenshotOptions = { testDir: 'e2e/screenshots', dependencies: ['bundle'] };

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    {
      name: 'bundle',
      testDir: 'e2e/support',
      testMatch: 'bundle.setup.ts',
      timeout: STARTUP_TIMEOUT_MS,
    },
    { name: 'flows', testDir: 'e2e/flows', dependencies: ['bundle'] },
    { ...screenshotOptions, name: 'screenshots-light', use: { colorScheme: 'light' } },
    { ...screenshotOptions, name: 'screenshots-dark', use: { colorScheme: 'dark' } },
    {
      ...screenshotOptions,
      name: 'screenshots-small',
      grep: /@dense/,
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: [
    {
      command: `npm run dev:server -- --host 127.0.0.1 --port ${SERVER_PORT}`,
      url: `${SERVER_URL}/health`,
      // Playwright empties test-results before each run, so each run starts from the sample data.
      env: { TAILSCOPE_DATA_DIRECTORY: path.resolve('test-results/data') },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
    {
      command: `npm run dev:app -- --localhost --port ${APP_PORT}`,
      url: APP_URL,
      env: {
        EXPO_PUBLIC_SERVER_URL: SERVER_URL,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      timeout: STARTUP_TIMEOUT_MS,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
