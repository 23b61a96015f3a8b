import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { calculateIfDefined } from '@/components/form/calculateIfDefined';
import { useParsedValues } from '@/components/form/useValidatedForm';
import { ResultPanel } from '@/components/ResultPanel';
import { StatRow } from '@/components/StatRow';
import { ValueRow } from '@/components/ValueRow';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import {
  calculateBreakEvenYieldDelta,
  calculateMargin,
  calculateProfit,
  getProfitOutcome,
} from '@/domain/profit';
import { useLocalizer } from '@/i18n/context';
import { OUTCOME_TONES } from '@/reports/recordSummary';
import { formatBreakEven, formatDifference, formatYieldDelta } from '@/reports/resultText';

import { CROPS, type Crop, type ProfitForm } from './schema';

const BAR_COLORS: Record<Crop, string> = { hybrid: colors.brand, line: colors.chartNeutral };

type Props = { form: ProfitForm; areaHa: number };

export function ProfitResults({ form, areaHa }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const { hybrid, line } = useParsedValues(form).values;
  const result = calculateIfDefined({ hybrid, line, areaHa }, calculateProfit);
  const breakEvenDelta = calculateIfDefined({ hybrid, line }, calculateBreakEvenYieldDelta);
  const outcome = result ? getProfitOutcome(result.diffHa) : 'tie';
  const margins = {
    hybrid: hybrid && calculateMargin(hybrid),
    line: line && calculateMargin(line),
  };
  const largestMargin = Math.max(margins.hybrid ?? 0, margins.line ?? 0, 1);

  function renderMargin(crop: Crop): ReactElement {
    const margin = margins[crop];
    const widthPct = (100 * Math.max(margin ?? 0, 0)) / largestMargin;
    return (
      <View key={crop} style={styles.margin}>
        <ValueRow
          label={t(`profit.margins.${crop}`)}
          value={numbers.formatEuros(margin)}
          valueColor={(margin ?? 0) < 0 ? 'error' : 'text'}
        />
        <View style={styles.track}>
          <View
            style={[styles.bar, { width: `${widthPct}%`, backgroundColor: BAR_COLORS[crop] }]}
          />
        </View>
      </View>
    );
  }

  return (
    <ResultPanel tone={OUTCOME_TONES[outcome]}>
      <Figure
        caption={result ? t(`profit.outcomes.${outcome}`) : t('season.profitTitle')}
        value={formatDifference(localizer, result?.diffHa)}
        unit={t('profit.perHa')}
        color={tones[OUTCOME_TONES[outcome]].text}
      />
      {CROPS.map(renderMargin)}
      <StatRow
        isStacked={numbers.usesQuintals}
        stats={[
          {
            label: t('profit.onArea', { area: numbers.formatQuantity(areaHa, 'hectares') }),
            value: formatDifference(localizer, result?.diffFarm),
          },
          { label: t('profit.breakEven'), value: formatBreakEven(localizer, result?.breakEvenT) },
          { label: t('profit.paysFrom'), value: formatYieldDelta(localizer, breakEvenDelta) },
        ]}
      />
      <AppText variant="caption" color="caption">
        {t('profit.explanation')} {t('profit.sharedCosts')}
      </AppText>
    </ResultPanel>
  );
}

const styles = StyleSheet.create({
  margin: { gap: spacing.xs },
  track: { borderRadius: radii.pill, backgroundColor: colors.divider },
  bar: { height: sizes.chartBar, borderRadius: radii.pill },
});
