import * as fc from 'fast-check';

import {
  calculateCalibration,
  calculateDrillRate,
  calculateSuggestedSetting,
} from '@/domain/drill';
import { calculateCalibrationTarget } from '@/domain/recordFactories';

test('Farmers Weekly: 80 seeds/m² at 50 g is 40 kg/ha', () => {
  expect(
    calculateDrillRate({ targetSeedsM2: 80, tgwG: 50, widthM: 3, testDistanceM: 100 }).targetKgHa,
  ).toBe(40);
});

test('Lemken Saphir 7: 198 kg/ha over 2.5 m × 100 m is 4,950 g', () => {
  expect(
    calculateDrillRate({ targetSeedsM2: 396, tgwG: 50, widthM: 2.5, testDistanceM: 100 }),
  ).toEqual({ targetKgHa: 198, targetGrams: 4950 });
});

test('Amazone AD: 175 measured against 125 at setting 70 gives setting 50', () => {
  expect(
    calculateSuggestedSetting({ targetGrams: 125, measuredGrams: 175, currentSetting: 70 }),
  ).toBe(50);
});

test('a deviation of exactly −5% is within tolerance', () => {
  const { targetGrams } = calculateDrillRate({
    targetSeedsM2: 150,
    tgwG: 42,
    widthM: 4,
    testDistanceM: 100,
  });

  expect(calculateCalibration({ targetGrams, measuredGrams: 2394 })).toMatchObject({
    deviationPct: -5,
    isWithinTolerance: true,
  });
});

test('a test by area is calculated from the area, not from its recurring distance', () => {
  const target = calculateCalibrationTarget({
    targetSeedsM2: 150,
    tgwG: 46,
    widthM: 3,
    test: { method: 'area', areaM2: 250 },
  });

  expect(target.targetGrams).toBe(1725);
});

test('isWithinTolerance equals exact integer arithmetic at and beside both limits', () => {
  const inputs = fc.record({
    targetSeedsM2: fc.integer({ min: 50, max: 400 }),
    tgwDecigrams: fc.integer({ min: 200, max: 700 }),
    widthDm: fc.integer({ min: 10, max: 360 }),
    testDistanceM: fc.integer({ min: 1, max: 200 }),
    limitPct: fc.constantFrom(95, 105),
    offsetMilligrams: fc.integer({ min: -1, max: 1 }),
  });

  fc.assert(
    fc.property(
      inputs,
      ({ targetSeedsM2, tgwDecigrams, widthDm, testDistanceM, limitPct, offsetMilligrams }) => {
        // `target` counts 10⁻⁵ g and `measured` 10⁻⁷ g.
        const target = BigInt(targetSeedsM2 * tgwDecigrams * widthDm * testDistanceM);
        const measured = target * BigInt(limitPct) + BigInt(offsetMilligrams * 10_000);
        const { targetGrams } = calculateDrillRate({
          targetSeedsM2,
          tgwG: tgwDecigrams / 10,
          widthM: widthDm / 10,
          testDistanceM,
        });

        const { isWithinTolerance } = calculateCalibration({
          targetGrams,
          measuredGrams: Number(measured) / 1e7,
        });

        expect(isWithinTolerance).toBe(measured >= target * 95n && measured <= target * 105n);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
