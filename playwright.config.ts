import { defineConfig } from '@playwright/test';

import { createBaseConfig } from './e2e/baseConfig';

export default defineConfig(createBaseConfig(), {
  testDir: 'e2e',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
