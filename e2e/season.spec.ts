import { expect } from '@playwright/test';

import { test, type AppDriver } from './appDriver';

async function createProject(app: AppDriver, name: string, area: string): Promise<void> {
  await app.press('Create a project');
  await app.fill({ Name: name, Area: area, 'Row spacing': '12,5' });
  await app.press('Use my location', 'Choose a variety', 'SU Hyreal');
  await app.save();
}

test('a whole season is still there after a reload', async ({ app, page }) => {
  const consoleErrors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  await app.open();
  await createProject(app, 'Long Meadow', '24.5');

  await app.press('Order');
  await app.fill({ 'Safety margin': '3' });
  await app.save();

  await app.press('Sowing', 'Sowing date', '14 October 2026');
  await app.fill({ 'Drill width': '4', 'Weight collected': '2 660' });
  await app.save();

  await app.press('Emergence', 'Add a count');
  await app.fill({ 'Count 1: Plants': '15', 'Count 2: Plants': '13' });
  await app.save();

  await app.press('Profitability');

  await app.fill({
    'Hybrid: Grain price': '190',
    'Hybrid: Grain yield': '9,2',
    'Line: Grain yield': '8.6',
  });
  await app.save();

  await page.reload();
  await app.press('Long Meadow');

  await expect(app.getControl('Order, Done, 66 units')).toBeVisible();
  await expect(app.getControl('Sowing, Done, 62.4 kg/ha, 14 Oct · optimal window')).toBeVisible();
  await expect(app.getControl('Emergence, Done, 112 plants/m²')).toBeVisible();
  await expect(app.getControl('Profitability, Done, +€38.77/ha')).toBeVisible();
  expect(consoleErrors).toEqual([]);
});

test('a swipe deletes a project', async ({ app, page }) => {
  await app.open();
  await createProject(app, 'Long Meadow', '24.5');
  await app.press('Back');

  await app.swipeLeft('Long Meadow');
  await app.getText('Delete').click();
  await app.press('Delete project');

  await expect(app.getText('No projects yet')).toBeVisible();
  await page.reload();
  await expect(app.getText('No projects yet')).toBeVisible();
});

async function saveEveryStep(app: AppDriver): Promise<void> {
  const fieldsByStep = {
    Order: {},
    Sowing: { 'Drill width': '3' },
    Emergence: { 'Count 1: Plants': '14' },
    Profitability: {
      'Hybrid: Grain yield': '9',
      'Line: Grain yield': '8.5',
      'Line: Grain price': '200',
    },
  };
  for (const [stepName, fields] of Object.entries(fieldsByStep)) {
    await app.press(stepName);
    await app.fill(fields);
    await app.save();
  }
}

test('a season of six plots and two varieties is totalled after a restore', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open();
  await createProject(app, 'Plot 1', '24.5');
  await saveEveryStep(app);
  for (const [index, area] of ['35.2', '14.1', '6.75', '18.3', '9.9'].entries()) {
    await app.press('More actions', 'Duplicate as another plot');
    await app.fill({ Name: `Plot ${index + 2}`, Area: area });
    if (index === 2) await app.press('Variety', 'Hyligo');
    await app.save();
    await saveEveryStep(app);
  }
  await app.press('Back', 'Settings', 'Back up and restore', 'Save the backup');
  const backupText = await app.readFakeOutput();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  const fileChooser = page.waitForEvent('filechooser');
  await app.press('Settings', 'Back up and restore', 'Choose a backup file');
  await (
    await fileChooser
  ).setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(backupText),
  });
  await app.press('Add to this phone', 'Back', 'Season');

  // 73.8 ha and 34.95 ha at 130 seeds/m² are 191.88 and 90.87 units.
  await expect(app.getText('192 units of 500,000 seeds')).toBeVisible();
  await expect(app.getText('91 units of 500,000 seeds')).toBeVisible();
  await expect(app.getText('6 plots from their forecast')).toBeVisible();
});
