import { toCalendarDate } from '@/domain/calendarDate';
import { getHarvestYear, getSeasonDate, selectHarvestYear } from '@/domain/season';
import { findStandardByDate, type SowingWindow } from '@/domain/sowingBand';

function createWindows(...windows: [string, string][]): SowingWindow[] {
  return windows.map(([windowStart, windowEnd], index) => ({
    band: (['early', 'optimal', 'late'] as const)[index]!,
    windowStart,
    windowEnd,
  }));
}

const WINDOWS = createWindows(['10-02', '10-08'], ['10-09', '10-23'], ['10-24', '11-06']);

test('21 October at 00:30 in Paris is the 21st', () => {
  expect(toCalendarDate(new Date('2026-10-21T00:30:00+02:00'))).toBe('2026-10-21');
});

test.each([
  ['2026-10-02', 'early', false],
  ['2026-10-08', 'early', false],
  ['2026-10-09', 'optimal', false],
  ['2026-11-06', 'late', false],
  ['2026-11-07', 'late', true],
  ['2026-10-01', 'early', true],
  ['2027-01-10', 'late', true],
])('%s is %s, with isOutsideWindow=%s', (date, band, isOutsideWindow) => {
  expect(findStandardByDate(date, WINDOWS)).toMatchObject({ standard: { band }, isOutsideWindow });
});

test.each(['2026-12-01', '2027-01-15'])('%s is inside a window that crosses New Year', (date) => {
  const windows = createWindows(['10-01', '10-15'], ['10-16', '10-31'], ['11-01', '01-15']);

  expect(findStandardByDate(date, windows)).toMatchObject({
    standard: { band: 'late' },
    isOutsideWindow: false,
  });
});

test('a date equally far from two windows takes the later band, in any order of standards', () => {
  const windows = createWindows(
    ['10-01', '10-05'],
    ['10-09', '10-20'],
    ['10-21', '10-30'],
  ).reverse();

  expect(findStandardByDate('2026-10-07', windows).standard.band).toBe('optimal');
});

test('29 February counts as 28 February', () => {
  const windows = createWindows(['02-01', '02-10'], ['02-11', '02-28'], ['03-01', '03-10']);

  expect(findStandardByDate('2028-02-29', windows)).toMatchObject({
    standard: { band: 'optimal' },
    isOutsideWindow: false,
  });
});

test.each([
  ['2026-05-31', 2026],
  ['2026-06-01', 2027],
])('%s belongs to harvest %d', (date, expectedYear) => {
  expect(getHarvestYear(date)).toBe(expectedYear);
});

test.each([
  ['10-09', '2026-10-09'],
  ['01-15', '2027-01-15'],
])('%s in the season of harvest 2027 is %s', (monthDay, expectedDate) => {
  expect(getSeasonDate(monthDay, 2027)).toBe(expectedDate);
});

test.each([
  [[2028, 2027], 2027],
  [[2026, 2025], 2026],
  [[], 2027],
])('of the years %j, October 2026 selects %d', (harvestYears, expectedYear) => {
  expect(selectHarvestYear(harvestYears, '2026-10-12')).toBe(expectedYear);
});
