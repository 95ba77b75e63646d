import { addCalendarDays, type CalendarDate } from '../time/calendarDate';

/** An item of a series. Every series is in ascending date order. */
export interface Dated {
  date: CalendarDate;
}

/** A float for chart geometry. A figure shown as text is calculated again as a `Decimal`. */
export interface ChartPoint extends Dated {
  value: number;
}

/** With fewer points, a chart shows "Not enough data". */
export const MIN_CHART_POINT_COUNT = 2;

/** Returns the last item of `series` that is dated on or before `date`. */
export function findLatestItem<Item extends Dated>(
  series: readonly Item[],
  date: CalendarDate,
): Item | undefined {
  let startIndex = 0;
  let endIndex = series.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (series[middleIndex]!.date <= date) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return series[startIndex - 1];
}

/**
 * Returns, for each of the ascending `dates`, the number of the last item of `series` that is dated
 * on or before it. Dates before the first item take `initialValue`.
 */
export function forwardFill<Item extends Dated>(
  series: readonly Item[],
  dates: readonly CalendarDate[],
  getNumber: (item: Item) => number,
  initialValue: number,
): number[] {
  let value = initialValue;
  let nextIndex = 0;
  let nextItem = series[nextIndex];
  return dates.map((date) => {
    while (nextItem && nextItem.date <= date) {
      value = getNumber(nextItem);
      nextIndex += 1;
      nextItem = series[nextIndex];
    }
    return value;
  });
}

/** Returns every date from `startDate` up to, but excluding, `endDate`. */
export function listDates(startDate: CalendarDate, endDate: CalendarDate): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (let date = startDate; date < endDate; date = addCalendarDays(date, 1)) dates.push(date);
  return dates;
}

export function compareByDate(first: Dated, second: Dated): number {
  if (first.date === second.date) return 0;
  return first.date < second.date ? -1 : 1;
}
