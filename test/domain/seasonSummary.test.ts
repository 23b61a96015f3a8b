import { summarizeSeasonOrder, summarizeSeasonProfit } from '@/domain/seasonSummary';

import { buildBalance, buildDocument, buildOrder, editProject, HYBRID } from '../support/builders';

test('only the latest order of a project is counted', () => {
  const document = buildDocument({}, buildOrder(), buildOrder({ marginPct: 10 }));

  expect(summarizeSeasonOrder([document])).toMatchObject({
    unitsToOrder: 29,
    totalCost: 1740,
    areaHa: 10,
  });
});

test('projects without a current order are excluded with their reason', () => {
  const documents = [buildDocument(), editProject(buildDocument({}, buildOrder()), { areaHa: 14 })];

  expect(summarizeSeasonOrder(documents)).toMatchObject({
    unitsToOrder: 0,
    excludedProjects: [{ reason: 'missing' }, { reason: 'stale' }],
  });
});

test('a harvest balance is preferred to a newer forecast', () => {
  const harvest = buildBalance({ mode: 'harvest', hybrid: { ...HYBRID, grainT: 10 } });

  expect(summarizeSeasonProfit([buildDocument({}, harvest, buildBalance())]).diffFarm).toBe(1300);
});

test('a stale balance is listed and not counted', () => {
  const document = editProject(buildDocument({}, buildBalance()), { areaHa: 14 });

  expect(summarizeSeasonProfit([document])).toMatchObject({
    diffFarm: 0,
    balances: [],
    staleBalances: [{ project: document.project }],
  });
});
