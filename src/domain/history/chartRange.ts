import { sub } from 'date-fns/sub';
import { type CalendarDate, getLocalDate, getLocalNoon } from '../time/calendarDate';
import type { Dated } from './timeSeries';

export const CHART_RANGES = ['1W', '1M', '3M', '1Y', 'All'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

const DURATION_BY_RANGE = {
  '1W': { weeks: 1 },
  '1M': { months: 1 },
  '3M': { months: 3 },
  '1Y': { years: 1 },
};

/** The start of the All range. */
export const MIN_HISTORY_DATE = '1970-01-01';

/** Returns the first date of `range`, which ends on `currentDate`. */
export function getRangeStartDate(range: ChartRange, currentDate: CalendarDate): CalendarDate {
  if (range === 'All') return MIN_HISTORY_DATE;
  return getLocalDate(sub(getLocalNoon(currentDate), DURATION_BY_RANGE[range]));
}

/** Moves `startDate` forward to the earliest item of `seriesList`. Returns null without items. */
export function clampStartDate(
  startDate: CalendarDate,
  seriesList: readonly (readonly Dated[])[],
): CalendarDate | null {
  const [earliestDate] = seriesList.flatMap((series) => series[0]?.date ?? []).sort();
  if (earliestDate === undefined) return null;
  return earliestDate > startDate ? earliestDate : startDate;
}
