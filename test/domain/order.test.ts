import * as fc from 'fast-check';

import { calculateAdjustedDensity } from '@/domain/densityAdjustment';
import {
  calculateCostPerHa,
  calculateCoverage,
  calculateOrder,
  calculateSeedCostPerHa,
} from '@/domain/order';
import { aggregateOrders } from '@/domain/orderAggregation';

const ORDER_INPUT = {
  areaHa: 10,
  targetSeedsM2: 150,
  marginPct: 0,
  seedsPerUnit: 1_000_000,
  unitPrice: 60,
};

function divideRoundingUp(dividend: bigint, divisor: bigint): bigint {
  return (dividend + divisor - 1n) / divisor;
}

test('calculateOrder adds no unit when seedsNeeded is a multiple of seedsPerUnit', () => {
  expect(calculateOrder({ ...ORDER_INPUT, areaHa: 20, marginPct: 10 }).unitsToOrder).toBe(33);
});

test('calculateOrder rounds seedsNeeded up to a whole seed', () => {
  expect(
    calculateOrder({ ...ORDER_INPUT, areaHa: 0.1001, targetSeedsM2: 51, marginPct: 0.1 })
      .seedsNeeded,
  ).toBe(51_103);
});

test('calculateOrder rounds totalCost to the cent', () => {
  expect(calculateOrder({ ...ORDER_INPUT, unitPrice: 60.005 }).totalCost).toBe(900.08);
});

test('calculateOrder equals exact integer arithmetic', () => {
  const inputs = fc.record({
    // Whole hectares often land on an exact multiple of the unit size.
    areaAres: fc.oneof(
      fc.integer({ min: 10, max: 1_000_000 }),
      fc.integer({ min: 1, max: 200 }).map((ha) => ha * 100),
    ),
    targetSeedsM2: fc.oneof(fc.integer({ min: 50, max: 400 }), fc.constantFrom(100, 150, 200)),
    marginPermille: fc.oneof(
      fc.integer({ min: 0, max: 200 }),
      fc.constantFrom(0, 50, 100, 150, 200),
    ),
    seedsPerUnit: fc.oneof(
      fc.integer({ min: 10_000, max: 10_000_000 }),
      fc.constantFrom(500_000, 1_000_000),
    ),
    priceCents: fc.integer({ min: 0, max: 200_000 }),
  });

  fc.assert(
    fc.property(inputs, ({ areaAres, targetSeedsM2, marginPermille, seedsPerUnit, priceCents }) => {
      const seeds = divideRoundingUp(
        BigInt(areaAres) * 100n * BigInt(targetSeedsM2) * BigInt(1000 + marginPermille),
        1000n,
      );
      const units = divideRoundingUp(seeds, BigInt(seedsPerUnit));

      const order = calculateOrder({
        areaHa: areaAres / 100,
        targetSeedsM2,
        marginPct: marginPermille / 10,
        seedsPerUnit,
        unitPrice: priceCents / 100,
      });

      expect(order).toEqual({
        seedsNeeded: Number(seeds),
        unitsToOrder: Number(units),
        totalCost: Number(units * BigInt(priceCents)) / 100,
      });
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('calculateCostPerHa rounds to the cent', () => {
  expect(calculateCostPerHa(3960, 24.5)).toBe(161.63);
});

test('calculateSeedCostPerHa does not round to whole units', () => {
  expect(calculateSeedCostPerHa({ targetSeedsM2: 240, seedsPerUnit: 500_000, unitPrice: 18 })).toBe(
    86.4,
  );
});

test('131 units at 190 seeds/m² cover 34.5 of 42.3 ha, 30 units short', () => {
  const coverage = calculateCoverage({
    areaHa: 42.3,
    targetSeedsM2: 190,
    unitsToOrder: 131,
    seedsPerUnit: 500_000,
  });

  expect(coverage).toEqual({ coveredHa: expect.closeTo(34.5, 1), missingUnits: 30 });
});

describe('aggregateOrders', () => {
  const line = {
    varietyId: 'su-hyreal',
    seedsNeeded: 32_805_500,
    seedsPerUnit: 500_000,
    unitPrice: 60,
  };

  test('sums the seeds before rounding up once', () => {
    expect(aggregateOrders([line, { ...line, seedsNeeded: 48_048_000 }])).toEqual([
      { ...line, seedsNeeded: 80_853_500, unitsToOrder: 162, totalCost: 9720 },
    ]);
  });

  test.each([{ varietyId: 'hyligo' }, { seedsPerUnit: 700_000 }, { unitPrice: 61 }])(
    'keeps %j apart',
    (difference) => {
      expect(aggregateOrders([line, { ...line, ...difference }])).toHaveLength(2);
    },
  );
});

test.each([
  ['good', 95, 130],
  ['good', 100, 130],
  ['average', 95, 143],
  ['difficult', 95, 156],
  ['average', 85, 160],
] as const)(
  '130 seeds/m² on a %s seedbed at %d germination becomes %d',
  (seedbed, germinationPct, expectedDensity) => {
    expect(
      calculateAdjustedDensity({ standardSeedsM2: 130, seedbed, germinationPct }).targetSeedsM2,
    ).toBe(expectedDensity);
  },
);
