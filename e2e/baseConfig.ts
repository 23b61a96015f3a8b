import type { PlaywrightTestConfig } from '@playwright/test';

import { API_PORT, APP_PORT, E2E_DATABASE_URL, findChromium } from './environment';

export function createBaseConfig(expoFlags = ''): PlaywrightTestConfig {
  return {
    globalSetup: require.resolve('./globalSetup'),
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
    // The README's own command, on separate ports and with a database that starts empty.
    webServer: {
      command: `tsx e2e/dropDatabase.ts && npm run dev -- --port ${APP_PORT} ${expoFlags}`,
      cwd: process.cwd(),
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
  };
}
