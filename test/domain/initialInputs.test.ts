import { resolveProjectReference } from '@/domain/catalog';
import { duplicateSettings } from '@/domain/duplication';
import {
  getInitialEmergenceInputs,
  getInitialOrderInputs,
  getInitialProfitInputs,
  getInitialSowingInputs,
} from '@/domain/initialInputs';
import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import type { ProjectDocument } from '@/domain/project';

import {
  buildBalance,
  buildCheck,
  buildDocument,
  buildOrder,
  buildSowing,
  buildWithdrawnDocument,
  CATALOG,
  editProject,
} from '../support/builders';

function createContext(document: ProjectDocument, today = '2026-09-01') {
  const reference = resolveProjectReference(CATALOG, document.project);
  return { document, reference, catalog: CATALOG, preferences: DEFAULT_PREFERENCES, today };
}

describe('an order', () => {
  const editedInputs = {
    band: 'late',
    targetSeedsM2: 170,
    marginPct: 5,
    seedsPerUnit: 700_000,
    unitPrice: 80,
  } as const;
  const document = buildDocument({}, buildOrder(editedInputs));

  test('starts from the optimal standard and the variety', () => {
    expect(getInitialOrderInputs(createContext(buildDocument()))).toEqual({
      band: 'optimal',
      targetSeedsM2: 130,
      marginPct: 0,
      seedsPerUnit: 500_000,
      unitPrice: 60,
    });
  });

  test('keeps every input after an area change', () => {
    expect(getInitialOrderInputs(createContext(editProject(document, { areaHa: 14 })))).toEqual(
      editedInputs,
    );
  });

  test('resets only the density after a region change', () => {
    expect(
      getInitialOrderInputs(createContext(editProject(document, { regionId: 'FR-NOR' }))),
    ).toEqual({ ...editedInputs, targetSeedsM2: 150 });
  });

  test('resets density, unit size and price after a variety change', () => {
    expect(
      getInitialOrderInputs(createContext(editProject(document, { varietyId: 'hyligo' }))),
    ).toEqual({
      ...editedInputs,
      targetSeedsM2: 150,
      seedsPerUnit: 500_000,
      unitPrice: 60,
    });
  });
});

describe('a sowing', () => {
  const orderedDocument = buildDocument({}, buildOrder({ band: 'late', targetSeedsM2: 170 }));

  test.each([
    ['today inside a window', orderedDocument, '2026-10-12', '2026-10-12', 130],
    ['the order’s band outside the windows', orderedDocument, '2026-09-01', '2026-10-24', 170],
    ['the optimal band without an order', buildDocument(), '2027-01-10', '2026-10-09', 130],
    [
      'its own season when today is in another',
      buildDocument({ harvestYear: 2028 }),
      '2026-10-12',
      '2027-10-09',
      130,
    ],
    [
      'its latest record',
      buildDocument({}, buildSowing({ targetSeedsM2: 141 })),
      '2026-10-20',
      '2026-10-14',
      141,
    ],
  ])('starts from %s', (_name, document, today, sowingDate, targetSeedsM2) => {
    expect(getInitialSowingInputs(createContext(document, today))).toMatchObject({
      sowingDate,
      targetSeedsM2,
    });
  });

  test('resets the grain weight after a variety change', () => {
    const document = editProject(buildDocument({}, buildSowing({ tgwG: 52 })), {
      varietyId: 'hyligo',
    });

    expect(getInitialSowingInputs(createContext(document)).tgwG).toBe(48);
  });
});

test('an emergence check keeps its date and takes the band of a newer sowing', () => {
  const document = buildDocument({}, buildCheck(), buildSowing({ sowingDate: '2026-10-28' }));

  expect(getInitialEmergenceInputs(createContext(document))).toMatchObject({
    countDate: '2026-11-04',
    band: 'late',
  });
});

describe('a profit balance', () => {
  test('keeps a seed cost that the user changed', () => {
    const document = buildDocument({}, buildOrder(), buildBalance());

    expect(getInitialProfitInputs(createContext(document), 'forecast').hybrid.seedCost).toBe(250);
  });

  test('drops the seed cost of the previous variety', () => {
    const document = editProject(buildDocument({}, buildOrder(), buildBalance()), {
      varietyId: 'hyligo',
    });

    expect(
      getInitialProfitInputs(createContext(document), 'forecast').hybrid.seedCost,
    ).toBeUndefined();
  });

  test('takes the line’s seed cost of a new region', () => {
    const document = editProject(buildDocument({}, buildBalance()), {
      regionId: 'DE-BY',
      varietyId: 'su-hyvega',
    });

    expect(getInitialProfitInputs(createContext(document), 'forecast').line).toMatchObject({
      grainT: 8.5,
      seedCost: 97.2,
    });
  });
});

test('a duplicate does not take a withdrawn variety', () => {
  expect(duplicateSettings(CATALOG, buildWithdrawnDocument().project, 'nextSeason')).toMatchObject({
    regionId: 'FR-HDF',
    varietyId: '',
    harvestYear: 2028,
  });
});
