import type { ResultTone } from '@/constants/theme';
import type { Verdict } from '@/domain/emergence';
import { getProfitOutcome, type ProfitOutcome } from '@/domain/profit';
import { isSownInWindow, type StepRecord } from '@/domain/records';
import type { Localizer } from '@/i18n/localizer';

import { describeUnits, formatDifferencePerHa, formatPlantsM2, formatSeedRate } from './resultText';

export const VERDICT_TONES: Record<Verdict, ResultTone> = {
  low: 'warning',
  ok: 'success',
  high: 'warning',
};

export const OUTCOME_TONES: Record<ProfitOutcome, ResultTone> = {
  gain: 'success',
  loss: 'error',
  tie: 'neutral',
};

export type RecordSummary = { headline: string; caption: string; tone: ResultTone };

export function summarizeRecord(localizer: Localizer, record: StepRecord): RecordSummary {
  const { t, numbers, dates } = localizer;

  switch (record.step) {
    case 'order':
      return {
        headline: describeUnits(localizer, record.unitsToOrder),
        caption: `${numbers.formatEuros(record.totalCost)} · ${numbers.formatQuantity(record.targetSeedsM2, 'seedsM2')}`,
        tone: 'neutral',
      };
    case 'sowing':
      return {
        headline: formatSeedRate(localizer, record.targetKgHa),
        caption: `${dates.formatDate(record.sowingDate, 'dayMonth')} · ${t(isSownInWindow(record) ? `sowing.windows.${record.band}` : 'sowing.outsideWindow')}`,
        tone: 'neutral',
      };
    case 'emergence':
      return {
        headline: formatPlantsM2(localizer, record.plantsM2, record.inputSnapshot.standard),
        caption: t(`emergence.verdictCaptions.${record.verdict}`),
        tone: VERDICT_TONES[record.verdict],
      };
    case 'profit': {
      const outcome = getProfitOutcome(record.diffHa);
      return {
        headline: formatDifferencePerHa(localizer, record.diffHa),
        caption: `${t(`profit.modes.${record.mode}`)} · ${t(`profit.outcomes.${outcome}`)}`,
        tone: OUTCOME_TONES[outcome],
      };
    }
  }
}
