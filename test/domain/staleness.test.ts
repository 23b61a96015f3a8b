import type { ProjectDocument } from '@/domain/project';
import { STEPS } from '@/domain/records';
import { getStepStatus } from '@/domain/staleness';

import {
  addRecords,
  buildBalance,
  buildCompleteDocument,
  buildDocument,
  buildOrder,
  buildSowing,
  editProject,
  HYBRID,
} from '../support/builders';

const DOCUMENT = buildCompleteDocument();

function listStaleSteps(document: ProjectDocument) {
  return STEPS.filter((step) => getStepStatus(document, step) === 'stale');
}

test.each([
  [{ regionId: 'FR-NOR' }, [...STEPS]],
  [{ varietyId: 'hyligo' }, [...STEPS]],
  [{ areaHa: 14 }, ['order', 'profit']],
  [{ rowSpacingCm: 15 }, ['emergence']],
  [{ name: 'Mill Field' }, []],
])('the change %j makes %j stale', (changes, expectedSteps) => {
  expect(listStaleSteps(editProject(DOCUMENT, changes))).toEqual(expectedSteps);
});

test('a change that is changed back makes nothing stale', () => {
  expect(
    listStaleSteps(editProject(editProject(DOCUMENT, { areaHa: 14 }), { areaHa: 10 })),
  ).toEqual([]);
});

test.each([
  ['a sowing in another band', buildSowing({ sowingDate: '2026-10-28' }), ['emergence']],
  ['a sowing in the same band', buildSowing({ sowingDate: '2026-10-20' }), []],
  ['an order with another cost per hectare', buildOrder({ unitPrice: 70 }), ['profit']],
  ['an order with the same cost per hectare', buildOrder(), []],
])('%s makes the expected steps stale', (_name, createRecord, expectedSteps) => {
  expect(listStaleSteps(addRecords(DOCUMENT, createRecord))).toEqual(expectedSteps);
});

test('a first order at the cost that the balance already uses leaves it current', () => {
  const document = buildDocument(
    {},
    buildBalance({ hybrid: { ...HYBRID, seedCost: 156 } }),
    buildOrder(),
  );

  expect(listStaleSteps(document)).toEqual([]);
});
