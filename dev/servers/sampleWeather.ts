import type { ForecastDay } from '@/api/types.gen';
import { toCalendarDate } from '@/domain/calendarDate';
import { addDays } from 'date-fns/addDays';

export const SAMPLE_ATTRIBUTION = 'Sample forecast';

const SAMPLE_WEATHER = [
  { tMin: 7, tMax: 14, rainMm: 6.2 },
  { tMin: 6, tMax: 15, rainMm: 0.4 },
  { tMin: 6, tMax: 16, rainMm: 0 },
  { tMin: 8, tMax: 16, rainMm: 0 },
  { tMin: 9, tMax: 13, rainMm: 11 },
  { tMin: 7, tMax: 12, rainMm: 3.1 },
  { tMin: 4, tMax: 12, rainMm: 0 },
  { tMin: 2, tMax: 11, rainMm: 0 },
  { tMin: -1, tMax: 10, rainMm: 0.2 },
  { tMin: 5, tMax: 13, rainMm: 1.8 },
];

export function createSampleForecast(firstDay: Date): ForecastDay[] {
  return SAMPLE_WEATHER.map((weather, index) => ({
    date: toCalendarDate(addDays(firstDay, index)),
    ...weather,
  }));
}
