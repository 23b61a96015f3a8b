import { createCalendarDate, getMonthDay, type CalendarDate, type MonthDay } from './calendarDate';

const SEASON_START: MonthDay = '06-01';

/** A season runs from 1 June before its harvest year to 31 May. */
export function getHarvestYear(date: CalendarDate): number {
  const year = Number(date.slice(0, 4));
  return getMonthDay(date) >= SEASON_START ? year + 1 : year;
}

export function isInSeason(date: CalendarDate, harvestYear: number): boolean {
  return getHarvestYear(date) === harvestYear;
}

export function getSeasonDate(monthDay: MonthDay, harvestYear: number): CalendarDate {
  return createCalendarDate(monthDay >= SEASON_START ? harvestYear - 1 : harvestYear, monthDay);
}

/** Returns the running season if it is among `harvestYears` or they are empty, else the newest. */
export function selectHarvestYear(harvestYears: readonly number[], today: CalendarDate): number {
  const runningYear = getHarvestYear(today);
  if (harvestYears.length === 0 || harvestYears.includes(runningYear)) return runningYear;
  return Math.max(...harvestYears);
}
