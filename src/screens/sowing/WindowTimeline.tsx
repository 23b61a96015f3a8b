import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { bandColors, radii, sizes, spacing } from '@/constants/theme';
import { getMonthDay, type CalendarDate } from '@/domain/calendarDate';
import type { StandardFigures } from '@/domain/records';
import {
  BANDS,
  countDaysBetween,
  countWindowDays,
  findStandardByDate,
  getStandardByBand,
} from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';

type Props = { standards: readonly StandardFigures[]; sowingDate: CalendarDate };

export function WindowTimeline({ standards, sowingDate }: Props): ReactElement {
  const { t, numbers, dates } = useLocalizer();
  const match = findStandardByDate(sowingDate, standards);

  function renderMarker(standard: StandardFigures): ReactElement {
    const dayIndex = countDaysBetween(standard.windowStart, getMonthDay(sowingDate));
    const position = (dayIndex + 0.5) / countWindowDays(standard);
    // Two spacers place the marker, so that it never leaves its column.
    const renderPositioned = (content: ReactElement): ReactElement => (
      <View style={styles.markerRow}>
        <View style={{ flex: position }} />
        {content}
        <View style={{ flex: 1 - position }} />
      </View>
    );
    return (
      <>
        {renderPositioned(
          <AppText variant="captionStrong">{dates.formatDate(sowingDate, 'dayMonth')}</AppText>,
        )}
        {renderPositioned(<Icon name="caret-down" color="text" size={sizes.chartMarker} />)}
      </>
    );
  }

  const orderedStandards = BANDS.map((band) => getStandardByBand(band, standards));
  const description = orderedStandards
    .map((standard) =>
      [
        t(`bands.${standard.band}`),
        dates.formatWindow(standard),
        numbers.formatQuantity(standard.targetSeedsM2, 'seedsM2'),
      ].join(', '),
    )
    .join('. ');

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.row}>
        {orderedStandards.map((standard) => (
          <View key={standard.band} style={styles.column}>
            {!match.isOutsideWindow && standard === match.standard && renderMarker(standard)}
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {orderedStandards.map((standard) => (
          <View key={standard.band} style={styles.column}>
            <View style={[styles.bar, { backgroundColor: bandColors[standard.band].fill }]}>
              <AppText
                variant="captionStrong"
                align="center"
                style={{ color: bandColors[standard.band].text }}
              >
                {t(`bands.${standard.band}`)}
              </AppText>
            </View>
            <AppText variant="captionStrong" align="center">
              {standard.targetSeedsM2}/m²
            </AppText>
            <AppText variant="micro" color="caption" align="center">
              {dates.formatWindow(standard)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 1 },
  markerRow: { flexDirection: 'row' },
  bar: {
    minHeight: sizes.bandBar,
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.cell,
  },
});
