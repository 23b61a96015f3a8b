import { sumDecimals } from './decimal';
import { calculateDiffHa, calculateYieldDelta, type CropPair } from './profit';

const YIELD_STEP_T = 0.3;
const YIELD_COLUMN_COUNT = 5;
const PRICE_ROW_COUNT = 3;

export type SensitivityMatrix = {
  yieldDeltas: number[];
  rows: { grainPrice: number; cells: { diffHa: number; isCurrent: boolean }[] }[];
};

/** Returns `count` offsets centred on 0, shifted up where `baseValue` would become negative. */
function createOffsets(baseValue: number, step: number, count: number): number[] {
  const stepsBelow = Math.min((count - 1) / 2, Math.floor(baseValue / step));
  return Array.from({ length: count }, (_, index) => (index - stepsBelow) * step);
}

/** About 20% of `grainPrice`, as a multiple of 10. */
function getPriceStep(grainPrice: number): number {
  return Math.max(10, Math.round(grainPrice / 50) * 10);
}

/**
 * Varies the hybrid's yield across columns and the grain price across rows. Both crops' prices
 * move by the same amount, so a premium of one over the other is kept.
 */
export function calculateSensitivityMatrix({ hybrid, line }: CropPair): SensitivityMatrix {
  const hybridYields = createOffsets(hybrid.grainT, YIELD_STEP_T, YIELD_COLUMN_COUNT).map(
    (offset) => ({ grainT: sumDecimals([hybrid.grainT, offset]), isCurrent: offset === 0 }),
  );
  const priceOffsets = createOffsets(
    Math.min(hybrid.grainPrice, line.grainPrice),
    getPriceStep(hybrid.grainPrice),
    PRICE_ROW_COUNT,
  );

  return {
    yieldDeltas: hybridYields.map(({ grainT }) =>
      calculateYieldDelta({ hybrid: { ...hybrid, grainT }, line }),
    ),
    rows: priceOffsets.map((priceOffset) => {
      const grainPrice = sumDecimals([hybrid.grainPrice, priceOffset]);
      const rowLine = { ...line, grainPrice: sumDecimals([line.grainPrice, priceOffset]) };
      const cells = hybridYields.map(({ grainT, isCurrent }) => ({
        diffHa: calculateDiffHa({ hybrid: { ...hybrid, grainT, grainPrice }, line: rowLine }),
        isCurrent: isCurrent && priceOffset === 0,
      }));
      return { grainPrice, cells };
    }),
  };
}
