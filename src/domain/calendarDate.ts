import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** `YYYY-MM-DD` in local time. It never passes through UTC. */
export type CalendarDate = string;

/** `MM-DD`. */
export type MonthDay = string;

const NON_LEAP_YEAR = 2001;

export function toCalendarDate(date: Date): CalendarDate {
  return formatISO(date, { representation: 'date' });
}

export function getMonthDay(date: CalendarDate): MonthDay {
  return date.slice(5);
}

/** 29 February counts as 28 February, so that every `monthDay` exists in every `year`. */
export function createCalendarDate(year: number, monthDay: MonthDay): CalendarDate {
  return `${year}-${monthDay === '02-29' ? '02-28' : monthDay}`;
}

/** Returns local midnight of `monthDay` in a year of 365 days. */
export function parseMonthDay(monthDay: MonthDay): Date {
  return parseISO(createCalendarDate(NON_LEAP_YEAR, monthDay));
}
