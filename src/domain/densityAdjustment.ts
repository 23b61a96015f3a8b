import { Big } from 'big.js';

import { roundDecimal } from './decimal';

export const SEEDBEDS = ['good', 'average', 'difficult'] as const;
export type Seedbed = (typeof SEEDBEDS)[number];

export const SEEDBED_INCREASE_PCT: Record<Seedbed, number> = {
  good: 0,
  average: 10,
  difficult: 20,
};

/** The germination that the standard densities assume. */
export const STANDARD_GERMINATION_PCT = 95;

export function calculateAdjustedDensity(input: {
  standardSeedsM2: number;
  seedbed: Seedbed;
  germinationPct: number;
}): { seedbedFactor: number; isGerminationCorrected: boolean; targetSeedsM2: number } {
  const seedbedFactor = Big(SEEDBED_INCREASE_PCT[input.seedbed]).times(0.01).plus(1);
  const isGerminationCorrected = input.germinationPct < STANDARD_GERMINATION_PCT;
  const seedbedDensity = seedbedFactor.times(input.standardSeedsM2);
  const density = isGerminationCorrected
    ? seedbedDensity.times(STANDARD_GERMINATION_PCT).div(input.germinationPct)
    : seedbedDensity;

  return {
    seedbedFactor: roundDecimal(seedbedFactor),
    isGerminationCorrected,
    targetSeedsM2: roundDecimal(density, 0),
  };
}
