import { expect } from '@playwright/test';

import { serializeBackup } from '@/storage/backupFile';

import { getFakeApiUrl } from './appDriver';
import {
  COMPLETE,
  createEmergenceState,
  createExportState,
  createExtremeState,
  createLocationState,
  createProfitState,
  createRefreshState,
  createRestoreState,
  createSampleState,
  EMPTY,
  openNewProject,
  ORDERED,
  STALE,
  WITHDRAWN,
  type OpenState,
} from './stateFactories';
import { createLargeFarm } from '../dev/sampleProjects';

/** Every screen and state of the app, each with the steps that reach it. */
export const SCREEN_STATES: Record<string, OpenState> = {
  'launch-slow': async (app) => {
    await app.open({ storage: 'pending' });
    await expect(app.getText(app.t('launch.slow'))).toBeVisible();
  },
  'launch-storage-error': (app) => app.open({ storage: 'unreadable' }),
  'launch-crash': async (app) => {
    await app.open({ projects: 'sample', crash: '1' });
    await expect(app.getText(app.t('launch.crashTitle'))).toBeVisible();
    // Expo's development overlay covers the screen.
    await app.page.addStyleTag({ content: '#error-overlay, #error-toast { display: none }' });
  },

  'home-empty': (app) => app.open(),
  home: createSampleState(() => []),
  'home-corrupt': createSampleState(() => [], { projects: 'corrupt' }),
  'home-empty-search': async (app) => {
    await app.open({ projects: 'large' });
    await app.fill({ [app.t('search.label')]: 'Zebra' });
  },
  'home-swipe': async (app) => {
    await app.open({ projects: 'sample' });
    await app.swipeLeft(COMPLETE);
  },

  'project-new': (app) => openNewProject(app),
  'project-errors': async (app) => {
    await openNewProject(app);
    await app.fill({
      [app.t('fields.name')]: ' ',
      [app.t('fields.area')]: '0',
      [app.t('fields.rowSpacing')]: '12abc',
    });
  },
  'project-edit': createSampleState((t) => [COMPLETE, t('project.edit')]),
  'project-varieties': createSampleState((t) => [COMPLETE, t('project.edit'), t('fields.variety')]),
  'project-variety-cleared': createSampleState((t) => [
    COMPLETE,
    t('project.edit'),
    t('fields.region'),
    'Bayern',
  ]),
  'project-duplicate': createSampleState((t) => [
    COMPLETE,
    t('overview.menu'),
    t('overview.duplicatePlot'),
  ]),
  'project-regions-empty-search': async (app) => {
    await openNewProject(app);
    await app.press(app.t('project.chooseRegion'));
    await app.fill({ [app.t('search.label')]: 'Kent' });
  },
  'location-pending': createLocationState('pending'),
  'location-denied': createLocationState('denied'),
  'location-permanently-denied': createLocationState('permanentlyDenied'),
  'location-services-off': createLocationState('servicesOff'),
  'location-timeout': createLocationState('timeout'),
  'location-outside-regions': createLocationState('outsideRegions'),

  overview: createSampleState(() => [COMPLETE]),
  'overview-stale': createSampleState(() => [STALE]),
  'overview-withdrawn': createSampleState(() => [WITHDRAWN]),
  'overview-menu': createSampleState((t) => [COMPLETE, t('overview.menu')]),
  'overview-delete': createSampleState((t) => [COMPLETE, t('overview.menu'), t('project.delete')]),

  order: (app) => app.openSampleStep(COMPLETE, 'order'),
  'order-stale': (app) => app.openSampleStep(STALE, 'order'),
  'order-errors': async (app) => {
    await app.openSampleStep(COMPLETE, 'order');
    await app.fill({
      [app.t('fields.density')]: '130,5',
      [app.t('fields.margin')]: '',
      [app.t('fields.unitPrice')]: app.language === 'en' ? '1,250' : '1.250',
    });
  },
  'order-adjustment': async (app) => {
    await app.openSampleStep(COMPLETE, 'order');
    await app.press(app.t('adjustment.title'), app.t('adjustment.seedbeds.average'));
    await app.fill({ [app.t('adjustment.germination')]: '85' });
  },
  'order-save-failed': createSampleState((t) => [COMPLETE, t('steps.order'), t('common.save')], {
    storage: 'full',
  }),
  'order-discard': createSampleState((t) => [
    COMPLETE,
    t('steps.order'),
    t('bands.late'),
    t('common.back'),
  ]),

  sowing: (app) => app.openSampleStep(COMPLETE, 'sowing'),
  'sowing-forecast-loading': (app) =>
    app.openSampleStep(EMPTY, 'sowing', { api: getFakeApiUrl('timeout') }),
  'sowing-calendar': createSampleState((t) => [
    COMPLETE,
    t('steps.sowing'),
    t('fields.sowingDate'),
  ]),
  'sowing-outside-window-shortfall-offline': async (app) => {
    await app.openSampleStep(ORDERED, 'sowing', { api: 'offline' });
    await app.press(app.t('fields.sowingDate'), app.t('calendar.nextMonth'));
    await app.page.getByRole('button', { name: /^20\b/ }).click();
  },
  'sowing-by-area-within-tolerance': async (app) => {
    await app.openSampleStep(COMPLETE, 'sowing');
    await app.press(app.t('calibration.methods.area'), app.t('calibration.stepsTitle'));
    await app.fill({ [app.t('fields.measuredGrams')]: '1600' });
  },

  emergence: (app) => app.openSampleStep(COMPLETE, 'emergence'),
  'emergence-new': (app) => app.openSampleStep(EMPTY, 'emergence'),
  'emergence-low': createEmergenceState('0'),
  'emergence-high': createEmergenceState('40'),
  'emergence-error': createEmergenceState('14,5'),

  profit: (app) => app.openSampleStep(COMPLETE, 'profit'),
  'profit-new': (app) => app.openSampleStep(EMPTY, 'profit'),
  'profit-loss': createProfitState('8,7', '250'),
  'profit-tie': createProfitState('8,6', '96,4'),
  'profit-error': createProfitState('92', '160'),

  history: createSampleState((t) => [COMPLETE, t('steps.order'), t('history.title')]),
  'history-empty': createSampleState((t) => [EMPTY, t('steps.order'), t('history.title')]),
  'record-emergence': createSampleState((t) => [
    COMPLETE,
    t('steps.emergence'),
    t('history.title'),
    `112 ${t('units.plantsM2')}`,
  ]),
  'record-sowing': async (app) => {
    await app.openSampleStep(COMPLETE, 'sowing');
    await app.press(app.t('history.title'), '62');
  },

  export: createSampleState((t) => [COMPLETE, t('export.title')]),
  'export-stale': createSampleState((t) => [STALE, t('export.title')]),
  'export-pending': createExportState({ pdf: 'pending' }),
  'export-failed': createExportState({ pdf: 'failed' }),
  'export-no-mail-app': createExportState({ mail: 'unavailable' }),

  season: createSampleState((t) => [t('tabs.season')]),
  'season-empty': createSampleState((t) => [t('tabs.season')], { projects: 'none' }),
  'season-export': createSampleState((t) => [t('tabs.season'), t('season.export')]),

  settings: createSampleState((t) => [t('tabs.settings')]),
  'settings-language': createSampleState((t) => [t('tabs.settings'), t('settings.language')]),
  'settings-refresh-pending': createRefreshState('timeout'),
  'settings-refresh-current': createRefreshState('current'),
  'settings-refresh-updated': createRefreshState('updated'),
  'settings-refresh-failed': createRefreshState('server-error'),
  privacy: createSampleState((t) => [t('tabs.settings'), t('privacy.title')]),
  'backup-preview': createRestoreState(
    serializeBackup(createLargeFarm(7, 4), '2026-10-01T10:00:00.000Z'),
  ),
  'backup-error': createRestoreState('name;area'),

  'extreme-home': createExtremeState((t) => [t('common.back')]),
  'extreme-overview': createExtremeState(() => []),
  'extreme-order': createExtremeState((t) => [t('steps.order')]),
  'extreme-profit': createExtremeState((t) => [t('steps.profit')]),
  'extreme-season': createExtremeState((t) => [t('common.back'), t('tabs.season')]),
};
