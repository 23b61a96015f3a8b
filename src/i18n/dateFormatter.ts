import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

import { parseMonthDay } from '@/domain/calendarDate';
import type { Language } from '@/domain/language';
import type { SowingWindow } from '@/domain/sowingBand';

const LOCALES = { en: enGB, fr, de };

function createPatterns(day: string) {
  return {
    day,
    dayMonth: `${day} MMM`,
    date: `${day} MMM yyyy`,
    dateTime: `${day} MMM yyyy, HH:mm`,
    longDate: `${day} MMMM yyyy`,
    weekdayDay: `EEE ${day}`,
    weekday: 'EEEEEE',
    monthYear: 'LLLL yyyy',
  };
}

type DateStyle = keyof ReturnType<typeof createPatterns>;

export type DateFormatter = {
  /** A string is a calendar date or an ISO timestamp. Either is shown in local time. */
  formatDate(date: Date | string, style?: DateStyle): string;
  formatWindow(window: SowingWindow): string;
};

export function createDateFormatter(language: Language): DateFormatter {
  const patterns = createPatterns(language === 'de' ? 'd.' : 'd');

  function formatDate(date: Date | string, style: DateStyle = 'date'): string {
    const value = typeof date === 'string' ? parseISO(date) : date;
    return format(value, patterns[style], { locale: LOCALES[language] });
  }

  function formatWindow({ windowStart, windowEnd }: SowingWindow): string {
    const start = parseMonthDay(windowStart);
    const end = parseMonthDay(windowEnd);
    const startStyle = start.getMonth() === end.getMonth() ? 'day' : 'dayMonth';
    return [formatDate(start, startStyle), formatDate(end, 'dayMonth')]
      .map((text) => text.replace(' ', '\u00A0'))
      .join(' – ');
  }

  return { formatDate, formatWindow };
}
