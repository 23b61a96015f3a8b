import { Big } from 'big.js';
import type { TFunction } from 'i18next';

import { roundDecimal } from '@/domain/decimal';
import type { DecimalSeparator } from '@/domain/decimalInput';
import type { Language } from '@/domain/language';
import { QUINTALS_PER_TONNE } from '@/domain/profit';

import type en from './locales/en.json';

export type Unit = keyof typeof en.units;

/** `null` and `undefined` stand for a result whose inputs are invalid, and format as a dash. */
type OptionalNumber = number | null | undefined;

type Options = { decimals?: number; minDecimals?: number; isSigned?: boolean };

export type NumberFormatter = {
  decimalSeparator: DecimalSeparator;
  /** French and German growers also state yields in units of 100 kg. */
  usesQuintals: boolean;
  formatNumber(value: OptionalNumber, options?: Options): string;
  formatQuantity(value: OptionalNumber, unit: Unit, options?: Options): string;
  /** Shows cents unless the amount is whole. */
  formatEuros(value: OptionalNumber, options?: Omit<Options, 'minDecimals'>): string;
  formatPercent(value: OptionalNumber, options?: Options): string;
  formatQuintals(tonnesPerHa: number, options?: Options): string;
  formatYield(tonnesPerHa: OptionalNumber, options?: Options): string;
  /** Ungrouped and unrounded, so that the text parses back to `value`. */
  formatInput(value: OptionalNumber): string;
  formatEuroInput(value: OptionalNumber): string;
};

export const DASH = '–';
const NO_BREAK_SPACE = '\u00A0';
const DEFAULT_DECIMALS = 3;
const CENT_DECIMALS = 2;

const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR', de: 'de-DE' };

// Hermes on iOS lacks the `signDisplay` option.
function getSign(value: number, isSigned = false): string {
  if (value < 0) return '−';
  return isSigned && value > 0 ? '+' : '';
}

export function createNumberFormatter(language: Language, t: TFunction): NumberFormatter {
  const decimalSeparator = language === 'en' ? '.' : ',';
  const usesQuintals = language !== 'en';
  // Looked up once: a call to `t` takes longer than formatting a number.
  const unitLabels = t('units', { returnObjects: true });
  const euroPattern = t('formats.euros', { amount: '#' });
  const percentPattern = t('formats.percent', { amount: '#' });
  // Constructing an Intl.NumberFormat takes far longer than using one.
  const formatByKey = new Map<string, Intl.NumberFormat>();

  function formatDigits(value: number, minDecimals: number, decimals: number): string {
    const key = `${minDecimals}:${decimals}`;
    const format =
      formatByKey.get(key) ??
      new Intl.NumberFormat(LOCALE_TAGS[language], {
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: decimals,
      });
    formatByKey.set(key, format);
    return format.format(Math.abs(value));
  }

  function formatValue(
    value: OptionalNumber,
    { decimals = DEFAULT_DECIMALS, minDecimals = 0, isSigned }: Options = {},
    addUnit: (digits: string) => string = (digits) => digits,
  ): string {
    if (value === null || value === undefined) return DASH;
    const rounded = roundDecimal(value, decimals);
    return getSign(rounded, isSigned) + addUnit(formatDigits(rounded, minDecimals, decimals));
  }

  function formatQuantity(value: OptionalNumber, unit: Unit, options?: Options): string {
    return formatValue(value, options, (digits) => digits + NO_BREAK_SPACE + unitLabels[unit]);
  }

  function formatQuintals(tonnesPerHa: number, options?: Options): string {
    const quintals = roundDecimal(Big(tonnesPerHa).times(QUINTALS_PER_TONNE));
    const decimals = (options?.decimals ?? DEFAULT_DECIMALS) - 1;
    return formatQuantity(quintals, 'quintalsHa', { ...options, decimals });
  }

  function formatInput(value: OptionalNumber): string {
    if (value === null || value === undefined) return '';
    return Big(value).toFixed().replace('.', decimalSeparator);
  }

  return {
    decimalSeparator,
    usesQuintals,
    formatNumber: (value, options) => formatValue(value, options),
    formatQuantity,
    formatQuintals,
    formatInput,

    formatEuros(value, { decimals = CENT_DECIMALS, isSigned } = {}) {
      const isWhole = Number.isInteger(roundDecimal(value ?? 0, decimals));
      const options = { decimals, isSigned, minDecimals: isWhole ? 0 : CENT_DECIMALS };
      return formatValue(value, options, (amount) => euroPattern.replace('#', amount));
    },

    formatPercent: (value, options) =>
      formatValue(value, options, (amount) => percentPattern.replace('#', amount)),

    formatYield(tonnesPerHa, options) {
      const tonnes = formatQuantity(tonnesPerHa, 'tonnesHa', options);
      if (!usesQuintals || !tonnesPerHa) return tonnes;
      return `${tonnes} (${formatQuintals(tonnesPerHa, options)})`;
    },

    formatEuroInput(value) {
      const text = formatInput(value);
      return /[.,]\d$/.test(text) ? `${text}0` : text;
    },
  };
}
