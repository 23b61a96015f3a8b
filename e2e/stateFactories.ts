import { getFakeApiUrl, type AppDriver } from './appDriver';

export type OpenState = (app: AppDriver) => Promise<void>;
type Scenario = Record<string, string>;

export const COMPLETE = 'Long Meadow';
export const ORDERED = 'Mill Field';
export const STALE = 'North Slope';
export const EMPTY = 'Church Piece';
export const WITHDRAWN = 'Old Orchard';
const LONG_NAME = 'Großer Schlag hinter dem alten Forsthaus an der Landstraße 7';

export async function openNewProject(app: AppDriver, scenario: Scenario = {}): Promise<void> {
  await app.open(scenario);
  await app.press(app.t('home.create'));
}

export function createLocationState(location: string): OpenState {
  return async (app) => {
    await openNewProject(app, { location });
    await app.press(app.t('location.useMyLocation'));
  };
}

export function createEmergenceState(plants: string): OpenState {
  return async (app) => {
    await app.openSampleStep(COMPLETE, 'emergence');
    await app.fill({
      [`${app.t('emergence.countName', { number: 1 })}: ${app.t('fields.plants')}`]: plants,
    });
  };
}

export function createProfitState(grainYield: string, seedCost: string): OpenState {
  return async (app) => {
    const getLabel = (field: 'grainT' | 'seedCost'): string =>
      `${app.t('profit.hybrid')}: ${app.t(`fields.${field}`)}`;
    await app.openSampleStep(COMPLETE, 'profit');
    await app.fill({ [getLabel('grainT')]: grainYield, [getLabel('seedCost')]: seedCost });
  };
}

export function createExportState(scenario: Scenario): OpenState {
  return async (app) => {
    await app.openSampleProject(COMPLETE, scenario);
    await app.press(app.t('export.title'), app.t('export.sendByMail'));
  };
}

export function createRefreshState(scenario: string): OpenState {
  return async (app) => {
    await app.open({ projects: 'sample', api: getFakeApiUrl(scenario) });
    await app.press(app.t('tabs.settings'), app.t('reference.refresh'));
  };
}

export function createRestoreState(text: string): OpenState {
  return async (app) => {
    await app.open({ projects: 'sample' });
    const fileChooser = app.page.waitForEvent('filechooser');
    await app.press(app.t('tabs.settings'), app.t('backup.title'), app.t('restore.pick'));
    await (
      await fileChooser
    ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) });
  };
}

export function createSampleState(
  getControlNames: (t: AppDriver['t']) => string[],
  scenario: Scenario = {},
): OpenState {
  return async (app) => {
    await app.open({ projects: 'sample', api: getFakeApiUrl('current'), ...scenario });
    await app.press(...getControlNames(app.t));
  };
}

/** The longest name, the largest area and a seven-digit unit size. */
export function createExtremeState(getControlNames: (t: AppDriver['t']) => string[]): OpenState {
  return async (app) => {
    const { t } = app;
    await app.openSampleProject(COMPLETE);
    await app.press(t('project.edit'));
    await app.fill({ [t('fields.name')]: LONG_NAME, [t('fields.area')]: '9999,99' });
    await app.save();
    await app.press(t('steps.order'));
    await app.fill({ [t('fields.unitSize')]: '1000000', [t('fields.unitPrice')]: '120,55' });
    await app.save();
    await app.press(...getControlNames(t));
  };
}
