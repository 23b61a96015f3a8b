import { isInRange, type NumberLimits } from './limits';

export type DecimalSeparator = '.' | ',';

export type DecimalInputError =
  | { error: 'empty' | 'notANumber' | 'notAnInteger' | 'outOfRange' }
  | { error: 'ambiguous'; candidates: number[] };

export type DecimalInputResult = { value: number } | DecimalInputError;

// Groups: sign, integer part (plain, or in threes with one group separator), fraction.
const PATTERN_BY_SEPARATOR: Record<DecimalSeparator, RegExp> = {
  '.': /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?: \d{3})+|(?:,\d{3})+))(?:\.(\d*))?$/,
  ',': /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?: \d{3})+|(?:\.\d{3})+))(?:,(\d*))?$/,
};

function parseWithSeparator(text: string, separator: DecimalSeparator): number | null {
  const match = PATTERN_BY_SEPARATOR[separator].exec(text);
  if (match === null) return null;

  const [, sign, integerPart = '', fraction = ''] = match;
  if (integerPart === '' && fraction === '') return null;
  // Adding 0 converts -0 to 0.
  return Number(`${sign}0${integerPart.replace(/\D/g, '')}.${fraction}`) + 0;
}

/**
 * Parses typed text in which a comma or a point is the decimal separator or a group separator.
 * `limits` select between two readings; `decimalSeparator` is the language's and breaks a tie.
 */
export function parseDecimalInput(
  text: string,
  limits: NumberLimits,
  decimalSeparator: DecimalSeparator,
): DecimalInputResult {
  const normalizedText = text.trim().replace(/\s/g, ' ').replace('−', '-');
  if (normalizedText === '') return { error: 'empty' };

  const readings = [
    ...new Set([parseWithSeparator(normalizedText, '.'), parseWithSeparator(normalizedText, ',')]),
  ].filter((reading) => reading !== null);
  if (readings.length === 0) return { error: 'notANumber' };

  const readingsInRange = readings.filter((reading) => isInRange(reading, limits));
  if (readingsInRange.length === 0) return { error: 'outOfRange' };

  const candidates = readingsInRange
    .filter((reading) => !limits.isInteger || Number.isInteger(reading))
    .sort((left, right) => Math.abs(left) - Math.abs(right));
  const [smallestCandidate] = candidates;
  if (smallestCandidate === undefined) return { error: 'notAnInteger' };

  // Of two readings, the decimal one is the smaller.
  if (candidates.length === 1 || normalizedText.includes(decimalSeparator)) {
    return { value: smallestCandidate };
  }
  return { error: 'ambiguous', candidates };
}

export function toggleSign(text: string): string {
  const digits = text.trim().replace(/^[+−-]/, '');
  return /^\s*[−-]/.test(text) ? digits : `-${digits}`;
}
