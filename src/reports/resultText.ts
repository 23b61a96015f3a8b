// Wording that the screens and the PDF share.
import { findDisplayDecimals } from '@/domain/decimal';
import {
  calculateCalibration,
  calculateSuggestedSetting,
  isDeviationPlausible,
  TOLERANCE_PCT,
} from '@/domain/drill';
import type { PlantRange } from '@/domain/emergence';
import type { ProjectDocument } from '@/domain/project';
import type { StandardFigures, StepRecord } from '@/domain/records';
import { getStaleReason } from '@/domain/staleness';
import type { Localizer } from '@/i18n/localizer';

const ZERO = { min: 0, max: 0 };

/** Returns `null` for a current record. */
export function describeStaleness(
  { t }: Localizer,
  document: ProjectDocument,
  record: StepRecord,
): string | null {
  const reason = getStaleReason(document, record);
  return reason && t(`stale.${reason}`);
}

export function describeUnits(
  { t, numbers }: Localizer,
  unitCount: number,
  seedsPerUnit?: number,
): string {
  const values = { count: unitCount, amount: numbers.formatNumber(unitCount) };
  if (seedsPerUnit === undefined) return t('order.unitCount', values);
  return `${values.amount} ${t('order.unitsOfSeeds', {
    count: unitCount,
    seeds: numbers.formatNumber(seedsPerUnit),
  })}`;
}

/** Whole plants, unless rounding would move `plantsM2` across a limit of `range`. */
export function getPlantsM2Options(plantsM2: number, range: PlantRange): { decimals: number } {
  const limits = { min: range.minPlantsM2, max: range.maxPlantsM2 };
  return { decimals: findDisplayDecimals(plantsM2, limits, 0) };
}

export function formatPlantsM2(
  { numbers }: Localizer,
  plantsM2: number,
  range: PlantRange,
): string {
  return numbers.formatQuantity(plantsM2, 'plantsM2', getPlantsM2Options(plantsM2, range));
}

export function describeEmergenceBar(
  localizer: Localizer,
  standard: StandardFigures,
  plantsM2: number | undefined,
): string {
  const range = localizer.t('emergence.barDescription', {
    min: standard.minPlantsM2,
    target: standard.targetSeedsM2,
    max: standard.maxPlantsM2,
  });
  return plantsM2 === undefined
    ? range
    : `${formatPlantsM2(localizer, plantsM2, standard)}. ${range}`;
}

export type CalibrationText = {
  isWithinTolerance: boolean;
  verdict: string;
  factor: string;
  suggestedSetting: string | null;
  advice: string;
};

export function describeCalibration(
  { t, numbers }: Localizer,
  input: { targetGrams: number; measuredGrams: number; currentSetting: number | null },
): CalibrationText {
  const { currentSetting } = input;
  const { deviationPct, isWithinTolerance, settingFactor } = calculateCalibration(input);
  const deviation = numbers.formatPercent(deviationPct, {
    isSigned: true,
    decimals: findDisplayDecimals(deviationPct, TOLERANCE_PCT, 1),
  });
  const direction = deviationPct > 0 ? 'tooMuch' : 'tooLittle';
  const factor = numbers.formatNumber(settingFactor, { decimals: 3 });
  const suggestedSetting =
    currentSetting === null
      ? null
      : numbers.formatNumber(calculateSuggestedSetting({ ...input, currentSetting }), {
          decimals: currentSetting < 10 ? 2 : 1,
        });

  const correction = suggestedSetting
    ? t('calibration.trySetting', { factor, setting: suggestedSetting })
    : t('calibration.multiplySetting', { factor });
  const advice = [
    isWithinTolerance ? t('calibration.keepSetting', { factor }) : correction,
    !isDeviationPlausible(deviationPct) && t('calibration.implausible'),
  ];

  return {
    isWithinTolerance,
    verdict: t(`calibration.${isWithinTolerance ? 'withinTolerance' : direction}`, { deviation }),
    factor,
    suggestedSetting,
    advice: advice.filter(Boolean).join(' '),
  };
}

/** A signed amount that never rounds a gain or a loss to 0. */
export function formatDifference({ numbers }: Localizer, euros: number | undefined): string {
  const decimals = findDisplayDecimals(euros ?? 0, ZERO, 2);
  return numbers.formatEuros(euros, { isSigned: true, decimals });
}

export function formatDifferencePerHa(localizer: Localizer, diffHa: number): string {
  return `${formatDifference(localizer, diffHa)}/ha`;
}

export function formatSeedRate({ numbers }: Localizer, targetKgHa: number | undefined): string {
  return numbers.formatQuantity(targetKgHa, 'kilogramsHa', { decimals: 1 });
}

export function formatBreakEven(
  { numbers }: Localizer,
  breakEvenT: number | null | undefined,
): string {
  return numbers.formatYield(breakEvenT, {
    decimals: findDisplayDecimals(breakEvenT ?? 0, ZERO, 2),
  });
}

export function formatYieldDelta(
  { numbers }: Localizer,
  yieldDelta: number | null | undefined,
): string {
  return numbers.formatYield(yieldDelta, { isSigned: true, decimals: 2 });
}
