import * as z from 'zod';

import { parseDecimalInput, type DecimalInputError } from '@/domain/decimalInput';
import { LIMITS } from '@/domain/limits';
import { QUINTALS_PER_TONNE } from '@/domain/profit';
import type { Localizer } from '@/i18n/localizer';
import type { Unit } from '@/i18n/numberFormatter';

export type Quantity = keyof typeof LIMITS;

export const QUANTITY_UNITS = {
  areaHa: 'hectares',
  rowSpacingCm: 'centimetres',
  targetSeedsM2: 'seedsM2',
  marginPct: 'percent',
  seedsPerUnit: 'seeds',
  unitPrice: 'euros',
  germinationPct: 'percent',
  tgwG: 'grams',
  widthM: 'metres',
  testDistanceM: 'metres',
  measuredGrams: 'grams',
  currentSetting: null,
  plants: 'plants',
  rowLengthM: 'metres',
  yieldTHa: 'tonnesHa',
  pricePerT: 'eurosTonne',
  seedCost: 'eurosHa',
  otherCost: 'eurosHa',
} as const satisfies Record<Quantity, Unit | null>;

function describeRange({ t, numbers }: Localizer, quantity: Quantity): string {
  const { min, max } = LIMITS[quantity];
  const unit = QUANTITY_UNITS[quantity];
  return t('validation.range', {
    min: numbers.formatNumber(min),
    max: unit ? numbers.formatQuantity(max, unit) : numbers.formatNumber(max),
  });
}

/** Explains a yield that is out of range in t/ha, but plausible in q/ha. */
function describeQuintals({ t, numbers }: Localizer, text: string): string | null {
  const limits = { min: 0, max: LIMITS.yieldTHa.max * QUINTALS_PER_TONNE };
  const result = parseDecimalInput(text, limits, numbers.decimalSeparator);
  if ('error' in result) return null;

  return t('validation.quintals', {
    quintals: numbers.formatQuantity(result.value, 'quintalsHa'),
    tonnes: numbers.formatQuantity(result.value / QUINTALS_PER_TONNE, 'tonnesHa'),
  });
}

function describeError(
  localizer: Localizer,
  quantity: Quantity,
  text: string,
  result: DecimalInputError,
): string {
  const { t, numbers } = localizer;
  const range = describeRange(localizer, quantity);

  switch (result.error) {
    case 'empty':
      return range;
    case 'outOfRange': {
      const hint = quantity === 'yieldTHa' ? describeQuintals(localizer, text) : null;
      return hint ? `${range}. ${hint}` : range;
    }
    case 'notANumber':
    case 'notAnInteger':
      return `${t(`validation.${result.error}`)}. ${range}`;
    case 'ambiguous': {
      const [first, second] = result.candidates.map(numbers.formatInput);
      return t('validation.ambiguous', { first, second });
    }
  }
}

export function createNumberSchema(
  localizer: Localizer,
  quantity: Quantity,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseDecimalInput(text, LIMITS[quantity], localizer.numbers.decimalSeparator);
    if ('value' in result) return result.value;

    context.addIssue(describeError(localizer, quantity, text, result));
    return z.NEVER;
  });
}

/** Parses empty text to `null`. */
export function createOptionalNumberSchema(
  localizer: Localizer,
  quantity: Quantity,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(createNumberSchema(localizer, quantity).nullable());
}
