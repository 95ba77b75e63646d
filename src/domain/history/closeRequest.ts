import { BASE_CODE } from '../assets/asset';
import { addCalendarDays, type CalendarDate, getUtcDate } from '../time/calendarDate';

/** Selects the latest close on or before `startDate`, however old, and every later close. */
export interface CloseRange {
  assetCode: string;
  startDate: CalendarDate;
}

/** Selects the latest close on or before each of the ascending `dates`. */
export interface CloseDates {
  assetCode: string;
  dates: CalendarDate[];
}

export interface CloseRequest {
  ranges?: readonly CloseRange[];
  dates?: readonly CloseDates[];
}

/** `offline` and `failed` mean that the cache may lack some of the requested closes. */
export type HistoryStatus = 'loading' | 'ready' | 'offline' | 'failed';

/** Both dates are inclusive. */
export interface CloseInterval {
  assetCode: string;
  startDate: CalendarDate;
  endDate: CalendarDate;
}

/** Returns one interval per asset of `request`, limited to the UTC days that have closed. */
export function getCloseIntervals(
  { ranges = [], dates = [] }: CloseRequest,
  currentTime: Date,
): CloseInterval[] {
  const lastClosedDate = addCalendarDays(getUtcDate(currentTime), -1);
  const intervals = new Map<string, CloseInterval>();

  function includeDate(assetCode: string, requestedDate: CalendarDate): void {
    const date = requestedDate < lastClosedDate ? requestedDate : lastClosedDate;
    const interval = intervals.get(assetCode);
    if (!interval) intervals.set(assetCode, { assetCode, startDate: date, endDate: date });
    else if (date < interval.startDate) interval.startDate = date;
    else if (date > interval.endDate) interval.endDate = date;
  }

  for (const { assetCode, startDate } of ranges) {
    includeDate(assetCode, startDate);
    includeDate(assetCode, lastClosedDate);
  }
  for (const item of dates) item.dates.forEach((date) => includeDate(item.assetCode, date));
  intervals.delete(BASE_CODE);
  return [...intervals.values()];
}
