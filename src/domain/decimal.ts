import { Big, type BigSource } from 'big.js';

import { isInRange, type NumberLimits } from './limits';

export const M2_PER_HA = 10_000;

// A recurring quotient such as 22/3 is truncated by big.js. Rounding every result to 10 decimals
// removes that error before the result is compared with a limit.
const RESULT_DECIMALS = 10;

/** Rounds half away from zero, and never returns -0. */
export function roundDecimal(value: BigSource, decimals = RESULT_DECIMALS): number {
  return Big(value).round(decimals, Big.roundHalfUp).toNumber() + 0;
}

export function roundToCent(value: BigSource): number {
  return roundDecimal(value, 2);
}

export function roundUpToInteger(value: Big): number {
  return value.round(0, Big.roundUp).toNumber();
}

export function sumDecimals(values: readonly BigSource[]): number {
  return roundDecimal(values.reduce<Big>((sum, value) => sum.plus(value), Big(0)));
}

/**
 * Returns the fewest decimals, at least `minDecimals`, at which the rounded `value` is on the same
 * side of `range` as the exact one: 5.02 against a limit of 5 needs two.
 */
export function findDisplayDecimals(
  value: number,
  range: NumberLimits,
  minDecimals: number,
): number {
  let decimals = minDecimals;
  while (
    decimals < RESULT_DECIMALS &&
    isInRange(roundDecimal(value, decimals), range) !== isInRange(value, range)
  ) {
    decimals += 1;
  }
  return decimals;
}
