import { Big } from 'big.js';

import { M2_PER_HA, roundDecimal, roundToCent, roundUpToInteger } from './decimal';

type SeedRequirement = { areaHa: number; targetSeedsM2: number; marginPct: number };
type OrderInput = SeedRequirement & { seedsPerUnit: number; unitPrice: number };
type OrderResult = { seedsNeeded: number; unitsToOrder: number; totalCost: number };

export function calculateSeedsNeeded({
  areaHa,
  targetSeedsM2,
  marginPct,
}: SeedRequirement): number {
  const marginFactor = Big(marginPct).times(0.01).plus(1);
  return roundUpToInteger(Big(areaHa).times(M2_PER_HA).times(targetSeedsM2).times(marginFactor));
}

export function calculateExactUnits(seedCount: number, seedsPerUnit: number): number {
  return roundDecimal(Big(seedCount).div(seedsPerUnit));
}

export function calculateUnitsToOrder(seedsNeeded: number, seedsPerUnit: number): number {
  return Math.ceil(calculateExactUnits(seedsNeeded, seedsPerUnit));
}

export function calculateTotalCost(unitsToOrder: number, unitPrice: number): number {
  return roundToCent(Big(unitsToOrder).times(unitPrice));
}

export function calculateOrder(input: OrderInput): OrderResult {
  const seedsNeeded = calculateSeedsNeeded(input);
  const unitsToOrder = calculateUnitsToOrder(seedsNeeded, input.seedsPerUnit);
  return {
    seedsNeeded,
    unitsToOrder,
    totalCost: calculateTotalCost(unitsToOrder, input.unitPrice),
  };
}

export function calculateCostPerHa(totalCost: number, areaHa: number): number {
  return roundToCent(Big(totalCost).div(areaHa));
}

/** The seed cost of one hectare, without rounding up to whole units. */
export function calculateSeedCostPerHa(input: Omit<OrderInput, 'areaHa' | 'marginPct'>): number {
  const seedsPerHa = Big(input.targetSeedsM2).times(M2_PER_HA);
  return roundToCent(seedsPerHa.times(input.unitPrice).div(input.seedsPerUnit));
}

/** The area that ordered units sow at `targetSeedsM2`, and the units lacking for `areaHa`. */
export function calculateCoverage(input: {
  areaHa: number;
  targetSeedsM2: number;
  unitsToOrder: number;
  seedsPerUnit: number;
}): { coveredHa: number; missingUnits: number } {
  const { areaHa, targetSeedsM2, unitsToOrder, seedsPerUnit } = input;
  const seedsNeeded = calculateSeedsNeeded({ areaHa, targetSeedsM2, marginPct: 0 });
  const seedsPerHa = Big(targetSeedsM2).times(M2_PER_HA);
  return {
    coveredHa: roundDecimal(Big(unitsToOrder).times(seedsPerUnit).div(seedsPerHa)),
    missingUnits: Math.max(0, calculateUnitsToOrder(seedsNeeded, seedsPerUnit) - unitsToOrder),
  };
}
