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
  return series[countItemsThrough(series, date) - 1];
}

/** Counts the items dated on or before `date` by binary search. */
function countItemsThrough(series: readonly Dated[], date: CalendarDate): number {
  let startIndex = 0;
  let endIndex = series.length;
  while (startIndex < endIndex) {
    const middleIndex = (startIndex + endIndex) >> 1;
    if (series[middleIndex]!.date <= date) startIndex = middleIndex + 1;
    else endIndex = middleIndex;
  }
  return startIndex;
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
): Float64Array {
  const values = new Float64Array(dates.length);
  let value = initialValue;
  // Of the items through the first date, only the last one matters.
  let itemIndex = Math.max(countItemsThrough(series, dates[0] ?? '') - 1, 0);
  let item = series[itemIndex];
  for (let dateIndex = 0; dateIndex < dates.length; dateIndex += 1) {
    const date = dates[dateIndex]!;
    while (item && item.date <= date) {
      value = getNumber(item);
      itemIndex += 1;
      item = series[itemIndex];
    }
    values[dateIndex] = value;
  }
  return values;
}

/** Pairs each of `dates` with the value at its index. A date whose value is NaN has no point. */
export function createPoints(dates: readonly CalendarDate[], values: Float64Array): ChartPoint[] {
  return dates
    .map((date, index) => ({ date, value: values[index]! }))
    .filter((point) => !Number.isNaN(point.value));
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
