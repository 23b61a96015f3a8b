import * as fc from 'fast-check';

import { LIMITS, type NumberLimits } from '@/domain/limits';
import { PROFIT_MODES } from '@/domain/profit';
import { BANDS } from '@/domain/sowingBand';

import { buildBalance, buildCheck, buildDocument, buildOrder, buildSowing } from './builders';

function createNumberArbitrary({ min, max, isInteger }: NumberLimits) {
  if (isInteger) return fc.integer({ min, max });
  return fc
    .integer({ min: Math.ceil(min * 100), max: max * 100 })
    .map((hundredths) => hundredths / 100);
}

function createFieldsArbitrary<Name extends keyof typeof LIMITS>(...names: Name[]) {
  const entries = names.map((name) => [name, createNumberArbitrary(LIMITS[name])]);
  return Object.fromEntries(entries) as Record<Name, fc.Arbitrary<number>>;
}

const band = fc.constantFrom(...BANDS);

const crop = fc.record({
  grainT: createNumberArbitrary(LIMITS.yieldTHa),
  grainPrice: createNumberArbitrary(LIMITS.pricePerT),
  strawT: createNumberArbitrary(LIMITS.yieldTHa),
  strawPrice: createNumberArbitrary(LIMITS.pricePerT),
  ...createFieldsArbitrary('seedCost', 'otherCost'),
});

/** A factory of any record that the forms accept. */
export const recordFactoryArbitrary = fc.oneof(
  fc
    .record({
      band,
      ...createFieldsArbitrary('targetSeedsM2', 'marginPct', 'seedsPerUnit', 'unitPrice'),
    })
    .map(buildOrder),
  fc
    .record({
      ...createFieldsArbitrary('targetSeedsM2', 'tgwG', 'widthM'),
      test: fc.constantFrom(
        { method: 'area', areaM2: 250 } as const,
        { method: 'distance', distanceM: 33.3 } as const,
      ),
      measuredGrams: fc.option(createNumberArbitrary(LIMITS.measuredGrams)),
      currentSetting: fc.option(createNumberArbitrary(LIMITS.currentSetting)),
    })
    .map(buildSowing),
  fc
    .record({
      band,
      ...createFieldsArbitrary('rowSpacingCm'),
      counts: fc.array(fc.record(createFieldsArbitrary('plants', 'rowLengthM')), {
        minLength: 1,
        maxLength: 20,
      }),
    })
    .map(buildCheck),
  fc.record({ mode: fc.constantFrom(...PROFIT_MODES), hybrid: crop, line: crop }).map(buildBalance),
);

export const settingsArbitrary = fc.record({
  name: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 15 }),
  areaHa: createNumberArbitrary(LIMITS.areaHa),
  rowSpacingCm: fc.option(createNumberArbitrary(LIMITS.rowSpacingCm)),
  harvestYear: fc.integer({ min: 2026, max: 2030 }),
  regionId: fc.constantFrom('FR-HDF', 'DE-BY'),
  regionSource: fc.constantFrom('gps', 'manual'),
  varietyId: fc.constantFrom('other-hybrid', 'su-hycardi'),
});

export const documentsArbitrary = fc.array(
  fc
    .tuple(settingsArbitrary, fc.array(recordFactoryArbitrary, { maxLength: 8 }))
    .map(([settings, factories]) => buildDocument(settings, ...factories)),
  { maxLength: 6 },
);
