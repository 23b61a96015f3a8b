import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import type { ForecastDay } from '@/api/types.gen';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { CalendarDate } from '@/domain/calendarDate';
import { useLocalizer } from '@/i18n/context';
import type { ForecastResult } from '@/services/types';
import { useServices } from '@/store/context';

const WET_DAY_MM = 1;

type Props = { regionId: string; selectedDate: CalendarDate; onSelect(date: CalendarDate): void };

export function ForecastStrip({ regionId, selectedDate, onSelect }: Props): ReactElement {
  const { t, numbers, dates } = useLocalizer();
  const { api } = useServices();
  const [forecast, setForecast] = useState<ForecastResult | null>(null);

  useEffect(() => {
    void api.fetchForecast(regionId).then(setForecast);
  }, [api, regionId]);

  function renderDay({ date, tMin, tMax, rainMm }: ForecastDay): ReactElement {
    const rain = numbers.formatQuantity(rainMm, 'millimetres', { decimals: 1 });
    const min = numbers.formatNumber(tMin, { decimals: 0 });
    const max = numbers.formatNumber(tMax, { decimals: 0 });
    const rainColor = rainMm >= WET_DAY_MM ? 'rain' : 'caption';
    return (
      <Touchable
        key={date}
        label={t('forecast.day', { date: dates.formatDate(date, 'longDate'), rain, min, max })}
        aria-selected={date === selectedDate}
        onPress={() => onSelect(date)}
        style={[styles.day, date === selectedDate && styles.selected]}
      >
        <AppText variant="micro" color="caption">
          {dates.formatDate(date, 'weekdayDay')}
        </AppText>
        <Icon
          name={rainMm > 0 ? 'water' : 'water-outline'}
          color={rainColor}
          size={sizes.iconSmall}
        />
        <AppText variant="micro" color={rainColor}>
          {rain}
        </AppText>
        <AppText variant="micro" color="label">
          <AppText variant="badge">{max}°</AppText> {min}°
        </AppText>
      </Touchable>
    );
  }

  if (forecast === null) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator color={colors.brand} aria-hidden />
        <AppText variant="note" color="caption">
          {t('forecast.loading')}
        </AppText>
      </View>
    );
  }
  if (forecast.status === 'failed') {
    return (
      <Notice tone="neutral" icon="cloud-offline-outline" message={t('forecast.unavailable')} />
    );
  }
  return (
    <View style={styles.strip}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.days}
      >
        {forecast.days.map(renderDay)}
      </ScrollView>
      <AppText variant="micro" color="caption">
        {[t('forecast.scope'), forecast.attribution].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.neutralFill,
  },
  strip: { gap: spacing.xs },
  scroller: { marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    minWidth: sizes.forecastDayWidth,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
    borderWidth: sizes.borderActive,
    borderColor: colors.neutralFill,
    backgroundColor: colors.neutralFill,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.selectedFill },
});
