import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

/** The app ignores a second tap on one spot within this time, also on the next screen. */
const DOUBLE_TAP_INTERVAL_MS = 500;

const previewPort = Number(process.env.PREVIEW_PORT ?? 8091);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-IL',
    timezoneId: 'Asia/Jerusalem',
    // A server's first export starts a process of low priority.
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), slowMo: DOUBLE_TAP_INTERVAL_MS },
  },
  webServer: {
    command: `expo serve --port ${previewPort}`,
    cwd: 'dev',
    port: previewPort,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
