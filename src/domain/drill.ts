import { Big } from 'big.js';

import { M2_PER_HA, roundDecimal } from './decimal';
import { isInRange } from './limits';

export const TOLERANCE_PCT = { min: -5, max: 5 };
const PLAUSIBLE_DEVIATION_PCT = { min: -50, max: 50 };

/** 1/10, 1/20 and 1/40 ha, as drill manuals give them. */
export const TEST_AREAS_M2 = [1000, 500, 250] as const;

type SeedRate = { targetSeedsM2: number; tgwG: number };
type DrillRate = { targetKgHa: number; targetGrams: number };
type Weights = { targetGrams: number; measuredGrams: number };

export type CalibrationTest =
  { method: 'distance'; distanceM: number } | { method: 'area'; areaM2: number };

export function calculateTargetKgHa({ targetSeedsM2, tgwG }: SeedRate): number {
  return roundDecimal(Big(targetSeedsM2).times(tgwG).times(0.01));
}

function calculateRateOnArea(seedRate: SeedRate, areaM2: Big): DrillRate {
  const targetKgHa = calculateTargetKgHa(seedRate);
  // 1 kg/ha is 0.1 g/m².
  return { targetKgHa, targetGrams: roundDecimal(areaM2.times(targetKgHa).times(0.1)) };
}

export function calculateDrillRate(
  input: SeedRate & { widthM: number; testDistanceM: number },
): DrillRate {
  return calculateRateOnArea(input, Big(input.widthM).times(input.testDistanceM));
}

export function calculateDrillRateByArea(input: SeedRate & { testAreaM2: number }): DrillRate {
  return calculateRateOnArea(input, Big(input.testAreaM2));
}

export function calculateTestDistance(testAreaM2: number, widthM: number): number {
  return roundDecimal(Big(testAreaM2).div(widthM));
}

/** 40 for 250 m², which is 1/40 ha. */
export function getHectareDenominator(testAreaM2: number): number {
  return M2_PER_HA / testAreaM2;
}

export function calculateCalibration({ targetGrams, measuredGrams }: Weights): {
  deviationPct: number;
  isWithinTolerance: boolean;
  settingFactor: number;
} {
  const deviationPct = roundDecimal(
    Big(measuredGrams).minus(targetGrams).times(100).div(targetGrams),
  );
  return {
    deviationPct,
    isWithinTolerance: isInRange(deviationPct, TOLERANCE_PCT),
    settingFactor: roundDecimal(Big(targetGrams).div(measuredGrams)),
  };
}

export function calculateSuggestedSetting(input: Weights & { currentSetting: number }): number {
  return roundDecimal(Big(input.currentSetting).times(input.targetGrams).div(input.measuredGrams));
}

/** False for a deviation that a wrong unit or a missing tare explains better than the drill. */
export function isDeviationPlausible(deviationPct: number): boolean {
  return isInRange(deviationPct, PLAUSIBLE_DEVIATION_PCT);
}

export function calculateSeedsPerRowMetre(targetSeedsM2: number, rowSpacingCm: number): number {
  return roundDecimal(Big(targetSeedsM2).times(rowSpacingCm).times(0.01));
}
