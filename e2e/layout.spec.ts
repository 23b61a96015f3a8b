// The densest screens at the tightest size. `npm run screenshots` audits every state.
import { expect } from '@playwright/test';

import { test } from './appDriver';
import { listLayoutProblems } from './layoutAudit';
import { SCREEN_STATES } from './screenStates';

test.use({ language: 'de', viewport: { width: 320, height: 640 } });

for (const name of ['home', 'project-edit', 'order', 'sowing', 'emergence', 'profit', 'season']) {
  test(`${name} has no clipped text or small control in German at 320 points`, async ({
    app,
    page,
  }) => {
    await SCREEN_STATES[name]?.(app);
    await page.getByRole('heading').first().waitFor();

    expect(await page.evaluate(listLayoutProblems)).toEqual([]);
  });
}
