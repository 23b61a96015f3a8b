import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { colors, sizes, spacing } from '@/constants/theme';
import { createEmergenceScale } from '@/domain/emergenceScale';
import type { StandardFigures } from '@/domain/records';
import { useLocalizer } from '@/i18n/context';
import { describeEmergenceBar } from '@/reports/resultText';

import { AppText } from './AppText';

const HEIGHT = sizes.chartMarker * 2 + spacing.sm;
const TRACK = { y: (HEIGHT - sizes.chartBar) / 2, height: sizes.chartBar, rx: sizes.chartBar / 2 };
const SEGMENT_GAP_PCT = 0.6;

type Props = { standard: StandardFigures; plantsM2: number | undefined };

export function EmergenceBar({ standard, plantsM2 }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, numbers } = localizer;
  const getPositionPct = createEmergenceScale(standard);
  const minPct = getPositionPct(standard.minPlantsM2);
  const maxPct = getPositionPct(standard.maxPlantsM2);
  const targetPct = getPositionPct(standard.targetSeedsM2);

  function renderSegment(startPct: number, endPct: number, fill: string): ReactElement {
    return <Rect {...TRACK} x={`${startPct}%`} width={`${endPct - startPct}%`} fill={fill} />;
  }

  function renderLabel(name: string, value: number, positionPct: number): ReactElement {
    return (
      <View style={[styles.labelLayer, { left: `${positionPct - 50}%` }]}>
        <AppText variant="caption" color="caption" align="center">
          {name} <AppText variant="captionStrong">{numbers.formatNumber(value)}</AppText>
        </AppText>
      </View>
    );
  }

  // The target's label sits above the bar, because it can lie close to either limit.
  return (
    <View accessible role="img" aria-label={describeEmergenceBar(localizer, standard, plantsM2)}>
      <View style={styles.labels}>
        {renderLabel(t('emergence.target'), standard.targetSeedsM2, targetPct)}
      </View>
      <Svg width="100%" height={HEIGHT}>
        {renderSegment(0, minPct - SEGMENT_GAP_PCT, colors.chartOutOfRange)}
        {renderSegment(minPct, maxPct, colors.chartInRange)}
        {renderSegment(maxPct + SEGMENT_GAP_PCT, 100, colors.chartOutOfRange)}
        <Rect
          x={`${targetPct}%`}
          y={spacing.xs}
          width={sizes.borderActive}
          height={HEIGHT - spacing.sm}
          fill={colors.brandDark}
        />
        {plantsM2 !== undefined && (
          <Circle
            cx={`${getPositionPct(plantsM2)}%`}
            cy={HEIGHT / 2}
            r={sizes.chartMarker - sizes.borderActive}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={spacing.xs}
          />
        )}
      </Svg>
      <View style={styles.labels}>
        {renderLabel(t('emergence.min'), standard.minPlantsM2, minPct)}
        {renderLabel(t('emergence.max'), standard.maxPlantsM2, maxPct)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', overflow: 'hidden' },
  // Full-width layers that overlap, so that the row takes the height of its text.
  labelLayer: { width: '100%', marginRight: '-100%' },
});
