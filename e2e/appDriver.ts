import { test as base, expect, type Locator, type Page } from '@playwright/test';

import type { Language } from '@/domain/language';
import type { Step } from '@/domain/records';
import { createLocalizer, type Localizer } from '@/i18n/localizer';

import { FAKE_API_PORT } from './environment';

export function getFakeApiUrl(scenario: string): string {
  return `http://127.0.0.1:${FAKE_API_PORT}/${scenario}`;
}

function createPrefixPattern(text: string): RegExp {
  return new RegExp(
    `^${text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}($|[,:.])`,
  );
}

/** Acts as a user, through the accessible names of the screen on top. */
export class AppDriver {
  readonly page: Page;
  readonly language: Language;
  readonly t: Localizer['t'];

  constructor(page: Page, language: Language) {
    this.page = page;
    this.language = language;
    this.t = createLocalizer(language).t;
  }

  async open(scenario: Record<string, string> = {}): Promise<void> {
    const query = new URLSearchParams({
      language: this.language,
      today: '2026-10-12',
      ...scenario,
    });
    await this.page.goto(`/?${query}`);
  }

  getControl(name: string): Locator {
    const options = { name: createPrefixPattern(name) };
    return (['radio', 'link', 'tab'] as const)
      .reduce(
        (locator, role) => locator.or(this.page.getByRole(role, options)),
        this.page.getByRole('button', options),
      )
      .last();
  }

  getText(text: string): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  async press(...names: string[]): Promise<void> {
    for (const name of names) await this.getControl(name).click();
  }

  async fill(textByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textByLabel)) await this.getField(label).fill(text);
  }

  /** Saves the form and waits for the project's overview. */
  async save(): Promise<void> {
    await this.press(this.t('common.save'));
    await expect(this.getControl(this.t('overview.menu'))).toBeVisible();
  }

  async openSampleProject(name: string, scenario: Record<string, string> = {}): Promise<void> {
    await this.open({ projects: 'sample', api: getFakeApiUrl('current'), ...scenario });
    await this.press(name);
  }

  async openSampleStep(
    name: string,
    step: Step,
    scenario: Record<string, string> = {},
  ): Promise<void> {
    await this.openSampleProject(name, scenario);
    await this.press(this.t(`steps.${step}`));
  }

  /** Sends touch events, because a mouse drag would also press the row. */
  async swipeLeft(name: string): Promise<void> {
    const box = await this.getControl(name).boundingBox();
    if (box === null) throw new Error(`The control name=${name} is not visible`);

    const session = await this.page.context().newCDPSession(this.page);
    const createPoints = (distance: number) => [
      { x: box.x + box.width - 30 - distance, y: box.y + box.height / 2 },
    ];
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: createPoints(0),
    });
    for (let distance = 15; distance <= 180; distance += 15) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: createPoints(distance),
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  /** Returns the text of the file that a fake service is showing, and closes its panel. */
  async readFakeOutput(): Promise<string> {
    const panel = this.page.getByRole('dialog', { name: 'Fake service output' });
    const url = await panel.getByRole('link').getAttribute('href');
    const text = await this.page.evaluate(async (href) => (await fetch(href ?? '')).text(), url);
    await panel.getByRole('button').click();
    return text;
  }
}

export const test = base.extend<{ language: Language; app: AppDriver }>({
  language: ['en', { option: true }],
  app: async ({ page, language }, provide) => provide(new AppDriver(page, language)),
});
