import { defineConfig } from '@playwright/test';

import { API_PORT, APP_PORT, E2E_DATABASE_URL, findChromium } from './e2e/environment';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Paris',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  // The README's own command, on separate ports and with a database that starts empty.
  webServer: {
    command: `tsx e2e/dropDatabase.ts && npm run dev -- --port ${APP_PORT}`,
    port: APP_PORT,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    env: {
      DATABASE_URL: E2E_DATABASE_URL,
      API_PORT: String(API_PORT),
      CI: 'true',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
