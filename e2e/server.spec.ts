// These tests use the real API, scheduler and PostgreSQL that `npm run dev` starts.
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect } from '@playwright/test';

import { test } from './appDriver';
import { API_PORT, E2E_DATABASE_URL } from './environment';

const API_URL = `http://127.0.0.1:${API_PORT}`;

// The import changes the version that the other tests read.
test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ request }) => {
  await expect(async () =>
    expect(await request.get(`${API_URL}/forecast?regionId=FR-HDF`)).toBeOK(),
  ).toPass();
});

test('/reference serves the bundled file', async ({ request }) => {
  const response = await request.get(`${API_URL}/reference`);

  expect(await response.json()).toEqual(JSON.parse(readFileSync('assets/reference.json', 'utf8')));
});

test('the Sowing Guide shows the scheduler’s forecast with its attribution', async ({ app }) => {
  await app.open({ projects: 'sample' });

  await app.press('Long Meadow', 'Sowing');

  await expect(app.getText('Sample forecast')).toBeVisible();
  await expect(app.page.getByRole('button', { name: /of rain/ })).toHaveCount(10);
});

test('a refresh without a newer version reports the current one', async ({ app }) => {
  await app.open();

  await app.press('Settings', 'Refresh reference data');

  await expect(app.getText('is the latest')).toBeVisible();
});

test('an imported version reaches the Order Calculator after a refresh', async ({
  app,
}, testInfo) => {
  const dataDirectory = testInfo.outputPath('data');
  cpSync('server/data', dataDirectory, { recursive: true });
  const editFile = (name: string, edit: (text: string) => string): void => {
    const file = path.join(dataDirectory, name);
    writeFileSync(file, edit(readFileSync(file, 'utf8')));
  };
  editFile('version.txt', (text) => String(Number(text) + 1));
  editFile('standards.csv', (text) =>
    text.replace(/^(FR-HDF,hyligo,optimal,[^,]+,[^,]+),\d+/m, '$1,137'),
  );
  execFileSync(
    'poetry',
    ['-C', 'server', 'run', 'tillera-server', 'import-reference', dataDirectory],
    {
      env: { ...process.env, DATABASE_URL: E2E_DATABASE_URL },
    },
  );
  await app.open({ projects: 'sample' });

  await app.press('Settings', 'Refresh reference data');
  await expect(app.getText('Updated to version')).toBeVisible();
  await app.press('Projects', 'Church Piece', 'Order');

  await expect(app.getField('Density')).toHaveValue('137');
});
