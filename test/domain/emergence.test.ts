import * as fc from 'fast-check';

import { calculateCountRange, calculateEmergence } from '@/domain/emergence';

function createCounts(plantCounts: number[], rowLengthM: number) {
  return plantCounts.map((plants) => ({ plants, rowLengthM }));
}

test.each([
  [[14], 1, 14, { minPlantsM2: 100, maxPlantsM2: 400 }],
  [[22, 22, 22, 21, 21], 1, 12, { minPlantsM2: 0, maxPlantsM2: 180 }],
  [[22, 25, 25], 3, 10, { minPlantsM2: 80, maxPlantsM2: 400 }],
])(
  '%j plants on %d m at %d cm are ok at the limit of %j',
  (plantCounts, rowLengthM, rowSpacingCm, range) => {
    expect(
      calculateEmergence({ counts: createCounts(plantCounts, rowLengthM), rowSpacingCm, ...range })
        .verdict,
    ).toBe('ok');
  },
);

test('AHDB: 18 plants on 0.3 m at 20 cm are 300 plants/m²', () => {
  expect(
    calculateEmergence({
      counts: createCounts([18], 0.3),
      rowSpacingCm: 20,
      minPlantsM2: 0,
      maxPlantsM2: 400,
    }).plantsM2,
  ).toBe(300);
});

test('plantsM2 is the mean of the counts, not weighted by row length', () => {
  const counts = [...createCounts([10], 1), ...createCounts([60], 3)];

  expect(
    calculateEmergence({ counts, rowSpacingCm: 10, minPlantsM2: 0, maxPlantsM2: 400 }).plantsM2,
  ).toBe(150);
});

test('calculateCountRange compares counts per metre', () => {
  expect(calculateCountRange([...createCounts([15], 1), ...createCounts([26], 2)], 12.5)).toEqual({
    min: 104,
    max: 120,
  });
});

test('the verdict equals exact integer arithmetic when a limit is at or beside plantsM2', () => {
  const inputs = fc.record({
    plantCounts: fc.array(fc.integer({ min: 0, max: 60 }), { minLength: 1, maxLength: 20 }),
    rowLengthDm: fc.constantFrom(3, 5, 10, 15, 20, 30),
    rowSpacingMm: fc.constantFrom(100, 120, 125, 140, 150, 167),
    limitOffset: fc.integer({ min: -1, max: 1 }),
  });

  fc.assert(
    fc.property(inputs, ({ plantCounts, rowLengthDm, rowSpacingMm, limitOffset }) => {
      const numerator = 10_000 * plantCounts.reduce((sum, plants) => sum + plants);
      const denominator = plantCounts.length * rowLengthDm * rowSpacingMm;
      const limit = Math.floor(numerator / denominator) + limitOffset;
      const expectedVerdict = ['low', 'ok', 'high'][Math.sign(numerator - limit * denominator) + 1];

      const { verdict } = calculateEmergence({
        counts: createCounts(plantCounts, rowLengthDm / 10),
        rowSpacingCm: rowSpacingMm / 10,
        minPlantsM2: limit,
        maxPlantsM2: limit,
      });

      expect(verdict).toBe(expectedVerdict);
    }),
    { seed: 1, numRuns: 3000 },
  );
});
