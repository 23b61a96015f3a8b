import { Big } from 'big.js';

import { roundDecimal } from './decimal';

export const VERDICTS = ['low', 'ok', 'high'] as const;
export type Verdict = (typeof VERDICTS)[number];

export type PlantCount = { plants: number; rowLengthM: number };
export type PlantRange = { minPlantsM2: number; maxPlantsM2: number };

export const RECOMMENDED_MIN_COUNTS = 5;

function calculatePlantsM2(counts: readonly PlantCount[], rowSpacingCm: number): number {
  const plantsPerMetreSum = counts.reduce(
    (sum, count) => sum.plus(Big(count.plants).div(count.rowLengthM)),
    Big(0),
  );
  return roundDecimal(plantsPerMetreSum.times(100).div(Big(rowSpacingCm).times(counts.length)));
}

function getVerdict(plantsM2: number, { minPlantsM2, maxPlantsM2 }: PlantRange): Verdict {
  if (plantsM2 < minPlantsM2) return 'low';
  if (plantsM2 > maxPlantsM2) return 'high';
  return 'ok';
}

export function calculateEmergence(
  input: PlantRange & { counts: readonly PlantCount[]; rowSpacingCm: number },
): { plantsM2: number; verdict: Verdict } {
  const plantsM2 = calculatePlantsM2(input.counts, input.rowSpacingCm);
  return { plantsM2, verdict: getVerdict(plantsM2, input) };
}

/** The plants/m² of the thinnest and of the densest count. */
export function calculateCountRange(
  counts: readonly PlantCount[],
  rowSpacingCm: number,
): { min: number; max: number } {
  const getPlantsPerMetre = (count: PlantCount): number => count.plants / count.rowLengthM;
  const sortedCounts = [...counts].sort(
    (left, right) => getPlantsPerMetre(left) - getPlantsPerMetre(right),
  );
  return {
    min: calculatePlantsM2(sortedCounts.slice(0, 1), rowSpacingCm),
    max: calculatePlantsM2(sortedCounts.slice(-1), rowSpacingCm),
  };
}

export function calculateEstablishmentPct(plantsM2: number, sownSeedsM2: number): number {
  return roundDecimal(Big(plantsM2).times(100).div(sownSeedsM2));
}
