import { calculateBreakEvenYieldDelta, calculateMargin, calculateProfit } from '@/domain/profit';
import { calculateSensitivityMatrix } from '@/domain/sensitivityMatrix';

import { HYBRID, LINE } from '../support/builders';

test('calculateProfit returns the figures of the specification’s example', () => {
  expect(calculateProfit({ hybrid: HYBRID, line: LINE, areaHa: 10 })).toEqual({
    marginHybrid: 1550,
    marginLine: 1620,
    diffHa: -70,
    diffFarm: -700,
    breakEvenT: 0.35,
  });
});

test('the margin adds straw and subtracts other costs', () => {
  expect(calculateMargin({ ...HYBRID, strawT: 4.5, strawPrice: 20, otherCost: -15 })).toBe(1655);
});

test('equal margins give 0, and never -0', () => {
  const hybrid = { ...HYBRID, grainT: 8.2, grainPrice: 210, seedCost: 122 };
  const line = { ...LINE, grainT: 8, grainPrice: 210, seedCost: 80 };

  expect(calculateProfit({ hybrid, line, areaHa: 10 })).toMatchObject({
    diffHa: 0,
    diffFarm: 0,
    breakEvenT: 0,
  });
});

test.each([
  ['null when hybrid is behind', 200, null],
  ['0 when hybrid is ahead', 0, 0],
])('at a hybrid grain price of 0, breakEvenT is %s', (_name, lineGrainPrice, expectedBreakEven) => {
  const crops = {
    hybrid: { ...HYBRID, grainPrice: 0, seedCost: 0 },
    line: { ...LINE, grainPrice: lineGrainPrice },
  };

  expect(calculateProfit({ ...crops, areaHa: 10 }).breakEvenT).toBe(expectedBreakEven);
});

test('the break-even yield delta includes the lead that hybrid already has', () => {
  expect(calculateBreakEvenYieldDelta({ hybrid: HYBRID, line: LINE })).toBe(0.85);
});

describe('calculateSensitivityMatrix', () => {
  test('varies yield and price around the current case', () => {
    const { yieldDeltas, rows } = calculateSensitivityMatrix({ hybrid: HYBRID, line: LINE });

    expect(yieldDeltas).toEqual([-0.1, 0.2, 0.5, 0.8, 1.1]);
    expect(
      rows.map(({ grainPrice, cells }) => [grainPrice, cells.map(({ diffHa }) => diffHa)]),
    ).toEqual([
      [160, [-186, -138, -90, -42, 6]],
      [200, [-190, -130, -70, -10, 50]],
      [240, [-194, -122, -50, 22, 94]],
    ]);
  });

  test('marks the cell that equals the result, also when the prices differ', () => {
    const crops = { hybrid: { ...HYBRID, grainPrice: 215 }, line: LINE };

    const cells = calculateSensitivityMatrix(crops).rows.flatMap((row) => row.cells);

    expect(cells.filter((cell) => cell.isCurrent)).toEqual([{ isCurrent: true, diffHa: 65 }]);
  });

  test('uses no negative price', () => {
    const { rows } = calculateSensitivityMatrix({
      hybrid: { ...HYBRID, grainPrice: 5 },
      line: LINE,
    });

    expect(rows.map((row) => row.grainPrice)).toEqual([5, 15, 25]);
  });
});
