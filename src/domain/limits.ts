export type NumberLimits = { min: number; max: number; isInteger?: boolean };

export const LIMITS = {
  areaHa: { min: 0.1, max: 10_000 },
  rowSpacingCm: { min: 5, max: 50 },
  targetSeedsM2: { min: 50, max: 400, isInteger: true },
  marginPct: { min: 0, max: 20 },
  seedsPerUnit: { min: 10_000, max: 10_000_000, isInteger: true },
  unitPrice: { min: 0, max: 2_000 },
  germinationPct: { min: 70, max: 100 },
  tgwG: { min: 20, max: 70 },
  widthM: { min: 1, max: 36 },
  testDistanceM: { min: 1, max: 2_000 },
  measuredGrams: { min: 10, max: 200_000 },
  currentSetting: { min: 0.1, max: 1_000 },
  plants: { min: 0, max: 2_000, isInteger: true },
  rowLengthM: { min: 0.1, max: 20 },
  yieldTHa: { min: 0, max: 20 },
  pricePerT: { min: 0, max: 2_000 },
  seedCost: { min: 0, max: 2_000 },
  otherCost: { min: -2_000, max: 2_000 },
} as const satisfies Record<string, NumberLimits>;

export const MAX_NAME_LENGTH = 60;
export const MAX_EMERGENCE_COUNTS = 20;

export function isInRange(value: number, { min, max }: NumberLimits): boolean {
  return value >= min && value <= max;
}
