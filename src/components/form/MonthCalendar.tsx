import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { bandColors, colors, radii, sizes, spacing } from '@/constants/theme';
import { getMonthDay, toCalendarDate, type CalendarDate } from '@/domain/calendarDate';
import { isInWindow, type SowingWindow } from '@/domain/sowingBand';
import { useLocalizer } from '@/i18n/context';
import { useToday } from '@/store/context';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Touchable } from '../Touchable';

const DAYS_PER_WEEK = 7;
// Always six weeks, so that the month buttons stay in place.
const WEEK_COUNT = 6;

function listWeeks(month: Date): Date[][] {
  const firstDay = startOfISOWeek(month);
  return Array.from({ length: WEEK_COUNT }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDay, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}

type Props = {
  selectedDate: CalendarDate;
  windows: readonly SowingWindow[];
  onSelect(date: CalendarDate): void;
};

export function MonthCalendar({ selectedDate, windows, onSelect }: Props): ReactElement {
  const { t, dates } = useLocalizer();
  const today = useToday();
  const [month, setMonth] = useState(() => startOfMonth(parseISO(selectedDate)));
  const weeks = listWeeks(month);

  function renderDay(day: Date): ReactElement {
    const date = toCalendarDate(day);
    if (day.getMonth() !== month.getMonth()) return <View key={date} style={styles.cell} />;

    const band = windows.find((window) => isInWindow(getMonthDay(date), window))?.band;
    const tint = band && bandColors[band];
    return (
      <Touchable
        key={date}
        label={[dates.formatDate(day, 'longDate'), band && t(`bands.${band}`)]
          .filter(Boolean)
          .join(', ')}
        aria-selected={date === selectedDate}
        onPress={() => onSelect(date)}
        style={[styles.cell, date === selectedDate && styles.selected]}
      >
        <View style={[styles.day, tint && { backgroundColor: tint.fill }]}>
          <AppText
            variant="bodyStrong"
            style={[tint && { color: tint.text }, date === today && styles.today]}
          >
            {day.getDate()}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousMonth')}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <AppText variant="heading" align="center" role="heading" style={styles.column}>
          {dates.formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextMonth')}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <AppText
            key={day.getDay()}
            variant="caption"
            color="caption"
            align="center"
            style={styles.column}
          >
            {dates.formatDate(day, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.row}>
          {week.map(renderDay)}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {windows.map(({ band }) => (
          <View key={band} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: bandColors[band].fill }]} />
            <AppText variant="caption" color="caption">
              {t(`bands.${band}`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  cell: {
    flex: 1,
    // Seven columns of 48 points are wider than a 320-point phone.
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: sizes.border,
    borderWidth: sizes.borderActive,
    borderColor: colors.card,
    borderRadius: radii.input,
  },
  selected: { borderColor: colors.text },
  day: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.cell },
  today: { textDecorationLine: 'underline' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: sizes.chartBar, height: sizes.chartBar, borderRadius: radii.pill },
});
