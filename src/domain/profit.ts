import { Big } from 'big.js';

import { roundDecimal } from './decimal';

export const PROFIT_MODES = ['forecast', 'harvest'] as const;
export type ProfitMode = (typeof PROFIT_MODES)[number];

export type CropInput = {
  grainT: number;
  grainPrice: number;
  strawT: number;
  strawPrice: number;
  seedCost: number;
  otherCost: number;
};

export type CropPair = { hybrid: CropInput; line: CropInput };

export type ProfitResult = {
  marginHybrid: number;
  marginLine: number;
  diffHa: number;
  diffFarm: number;
  /** `null` when hybrid is behind and its grain price is 0, so that no yield closes the gap. */
  breakEvenT: number | null;
};

export type ProfitOutcome = 'gain' | 'loss' | 'tie';

export function calculateMargin(crop: CropInput): number {
  const grainRevenue = Big(crop.grainT).times(crop.grainPrice);
  const strawRevenue = Big(crop.strawT).times(crop.strawPrice);
  return roundDecimal(grainRevenue.plus(strawRevenue).minus(crop.seedCost).minus(crop.otherCost));
}

export function calculateDiffHa({ hybrid, line }: CropPair): number {
  return roundDecimal(Big(calculateMargin(hybrid)).minus(calculateMargin(line)));
}

function calculateBreakEven(diffHa: number, hybridGrainPrice: number): number | null {
  if (diffHa >= 0) return 0;
  if (hybridGrainPrice === 0) return null;
  return roundDecimal(Big(diffHa).neg().div(hybridGrainPrice));
}

export function calculateProfit(input: CropPair & { areaHa: number }): ProfitResult {
  const diffHa = calculateDiffHa(input);
  return {
    marginHybrid: calculateMargin(input.hybrid),
    marginLine: calculateMargin(input.line),
    diffHa,
    diffFarm: roundDecimal(Big(diffHa).times(input.areaHa)),
    breakEvenT: calculateBreakEven(diffHa, input.hybrid.grainPrice),
  };
}

export function calculateYieldDelta({ hybrid, line }: CropPair): number {
  return roundDecimal(Big(hybrid.grainT).minus(line.grainT));
}

/** The total `yieldDelta` at which both margins are equal; `null` if the grain price is 0. */
export function calculateBreakEvenYieldDelta(crops: CropPair): number | null {
  if (crops.hybrid.grainPrice === 0) return null;
  const surplusT = Big(calculateDiffHa(crops)).div(crops.hybrid.grainPrice);
  return roundDecimal(Big(calculateYieldDelta(crops)).minus(surplusT));
}

export function getProfitOutcome(difference: number): ProfitOutcome {
  if (difference === 0) return 'tie';
  return difference > 0 ? 'gain' : 'loss';
}

/** A French quintal and a German Dezitonne are both 100 kg. */
export const QUINTALS_PER_TONNE = 10;
