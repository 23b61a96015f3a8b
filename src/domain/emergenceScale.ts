import type { PlantRange } from './emergence';

/**
 * Returns the function that maps plants/m² to 0–100 along the emergence bar. The standard's range
 * takes the middle 40, and values beyond the bar's ends are clamped.
 */
export function createEmergenceScale(range: PlantRange): (plantsM2: number) => number {
  const span = Math.max(range.maxPlantsM2 - range.minPlantsM2, 1);
  return (plantsM2) => {
    const positionPct = 30 + (40 * (plantsM2 - range.minPlantsM2)) / span;
    return Math.min(95, Math.max(5, positionPct));
  };
}
