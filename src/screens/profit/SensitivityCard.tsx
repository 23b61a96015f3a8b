import { memo, useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { useParsedValues } from '@/components/form/useValidatedForm';
import { colors, radii, sizes, spacing, tones } from '@/constants/theme';
import { roundDecimal } from '@/domain/decimal';
import { getProfitOutcome, QUINTALS_PER_TONNE } from '@/domain/profit';
import { calculateSensitivityMatrix, type SensitivityMatrix } from '@/domain/sensitivityMatrix';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useLocalizer } from '@/i18n/context';
import { OUTCOME_TONES } from '@/reports/recordSummary';
import { formatYieldDelta } from '@/reports/resultText';

import type { ProfitForm } from './schema';

type GridProps = { matrix: SensitivityMatrix };

const SensitivityGrid = memo(function SensitivityGrid({
  matrix: { yieldDeltas, rows },
}: GridProps): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const isCompact = useIsCompact();

  function renderAxis(unit: string, factor: number): ReactElement {
    return (
      <View aria-hidden style={styles.row}>
        <AppText variant="micro" color="caption" style={styles.rowLabel}>
          {unit}
        </AppText>
        {yieldDeltas.map((yieldDelta) => (
          <AppText
            key={yieldDelta}
            variant="micro"
            color="caption"
            align="center"
            style={styles.column}
          >
            {numbers.formatNumber(yieldDelta * factor, { isSigned: true, decimals: 2 })}
          </AppText>
        ))}
      </View>
    );
  }

  function renderRow({ grainPrice, cells }: SensitivityMatrix['rows'][number]): ReactElement {
    const price = `${numbers.formatEuros(grainPrice)}/t`;
    return (
      <View key={grainPrice} style={styles.row}>
        <AppText variant="micro" color="caption" aria-hidden style={styles.rowLabel}>
          {price}
        </AppText>
        {cells.map(({ diffHa, isCurrent }, index) => {
          // Coloured by the rounded figure, so that a cell showing 0 is neither green nor red.
          const wholeEuros = roundDecimal(diffHa, 0);
          const tone = tones[OUTCOME_TONES[getProfitOutcome(wholeEuros)]];
          return (
            <View
              key={index}
              accessible
              aria-label={t(isCurrent ? 'sensitivity.currentCell' : 'sensitivity.cell', {
                yieldDelta: formatYieldDelta(localizer, yieldDeltas[index]),
                price,
                difference: numbers.formatEuros(wholeEuros, { isSigned: true }),
              })}
              style={[
                styles.cell,
                {
                  backgroundColor: colors[tone.fill],
                  borderColor: colors[isCurrent ? 'text' : tone.fill],
                },
              ]}
            >
              <AppText variant={isCompact ? 'badge' : 'label'} color={tone.text} align="center">
                {numbers.formatNumber(wholeEuros, { isSigned: true })}
              </AppText>
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <View style={styles.grid}>
      {renderAxis(t('units.tonnesHa'), 1)}
      {numbers.usesQuintals && renderAxis(t('units.quintalsHa'), QUINTALS_PER_TONNE)}
      {rows.map(renderRow)}
    </View>
  );
});

type Props = { form: ProfitForm };

export function SensitivityCard({ form }: Props): ReactElement {
  const { t } = useLocalizer();
  const { hybrid, line } = useParsedValues(form).values;
  const matrix = hybrid && line && calculateSensitivityMatrix({ hybrid, line });
  // The grid renders after the typed field and the main result, which then fit in one frame.
  const deferredMatrix = useDeferredValue(matrix);

  return (
    <Card icon="grid-outline" title={t('sensitivity.title')}>
      {matrix && <SensitivityGrid matrix={deferredMatrix ?? matrix} />}
      <AppText variant="caption" color="caption">
        {t(matrix ? 'sensitivity.caption' : 'sensitivity.empty')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  rowLabel: { width: '18%' },
  column: { flex: 1 },
  cell: {
    flex: 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
    borderWidth: sizes.borderActive,
  },
});
