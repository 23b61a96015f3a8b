// `npm run screenshots` writes screenshots/<language>/<state>.png, and <state>-full.png for a
// screen that scrolls. A state fails if it has clipped text or a small or unnamed control.
import { expect } from '@playwright/test';

import { test } from './appDriver';
import { listLayoutProblems, measureHiddenHeight } from './layoutAudit';
import { SCREEN_STATES } from './screenStates';

const ANIMATION_DURATION_MS = 700;

const DEVICES = [
  { language: 'en', viewport: { width: 390, height: 844 } },
  { language: 'fr', viewport: { width: 375, height: 667 } },
  { language: 'de', viewport: { width: 320, height: 640 } },
] as const;

for (const { language, viewport } of DEVICES) {
  test.describe(`[${language}]`, () => {
    test.use({ language, viewport });

    for (const [name, openState] of Object.entries(SCREEN_STATES)) {
      test(name, async ({ app, page }) => {
        await openState(app);
        await page.getByRole('heading').or(page.getByRole('progressbar')).first().waitFor();
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({ path: `screenshots/${language}/${name}.png` });
        const problems = await page.evaluate(listLayoutProblems);

        const hiddenHeight = await page.evaluate(measureHiddenHeight);
        if (hiddenHeight > 0) {
          await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
          await page.screenshot({ path: `screenshots/${language}/${name}-full.png` });
        }
        expect(problems).toEqual([]);
      });
    }
  });
}
