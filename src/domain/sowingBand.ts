import { getDayOfYear } from 'date-fns/getDayOfYear';

import { getMonthDay, parseMonthDay, type CalendarDate, type MonthDay } from './calendarDate';

export const BANDS = ['early', 'optimal', 'late'] as const;
export type Band = (typeof BANDS)[number];

export type SowingWindow = { band: Band; windowStart: MonthDay; windowEnd: MonthDay };

const DAYS_PER_YEAR = 365;

/** Counts forward from `start` to `end`, across New Year where necessary. */
export function countDaysBetween(start: MonthDay, end: MonthDay): number {
  const difference = getDayOfYear(parseMonthDay(end)) - getDayOfYear(parseMonthDay(start));
  return (difference + DAYS_PER_YEAR) % DAYS_PER_YEAR;
}

export function countWindowDays({ windowStart, windowEnd }: SowingWindow): number {
  return countDaysBetween(windowStart, windowEnd) + 1;
}

export function isInWindow(monthDay: MonthDay, window: SowingWindow): boolean {
  return countDaysBetween(window.windowStart, monthDay) < countWindowDays(window);
}

function countDaysFromWindow(monthDay: MonthDay, window: SowingWindow): number {
  if (isInWindow(monthDay, window)) return 0;
  return Math.min(
    countDaysBetween(monthDay, window.windowStart),
    countDaysBetween(window.windowEnd, monthDay),
  );
}

export function getStandardByBand<Standard extends SowingWindow>(
  band: Band,
  standards: readonly Standard[],
): Standard {
  const standard = standards.find((candidate) => candidate.band === band);
  if (standard === undefined) throw new Error(`standards has no entry with band=${band}`);
  return standard;
}

/** Returns the standard whose window is nearest to `sowingDate`. A tie goes to the later band. */
export function findStandardByDate<Standard extends SowingWindow>(
  sowingDate: CalendarDate,
  standards: readonly Standard[],
): { standard: Standard; isOutsideWindow: boolean } {
  const nearest = BANDS.map((band) => {
    const standard = getStandardByBand(band, standards);
    return { standard, dayCount: countDaysFromWindow(getMonthDay(sowingDate), standard) };
  }).reduce((best, candidate) => (candidate.dayCount <= best.dayCount ? candidate : best));

  return { standard: nearest.standard, isOutsideWindow: nearest.dayCount > 0 };
}
