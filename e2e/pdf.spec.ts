import { expect } from '@playwright/test';

import { test } from './appDriver';

test('a name with markup characters appears intact in the PDF', async ({ app, page }) => {
  const name = "L'Épine 3/4 <Nord> & Cie";
  await app.openSampleProject('Long Meadow');
  await app.press('Edit project');
  await app.fill({ Name: name });
  await app.save();

  await app.press('Export', 'Send by e-mail');

  await expect(app.getText("Tillera 2027 - L'Épine 3-4 Nord & Cie.pdf")).toBeVisible();
  await expect(page.frameLocator('iframe').getByRole('heading', { level: 1 })).toHaveText(name);
});
