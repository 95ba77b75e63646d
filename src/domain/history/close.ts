import { addCalendarDays, type CalendarDate } from '../time/calendarDate';
import { compareByDate, findLatestItem } from './timeSeries';

export const CLOSE_LOOKBACK_DAYS = 7;

export interface Close {
  /** A UTC day. */
  date: CalendarDate;
  /** US dollars per unit, as positive decimal text. */
  close: string;
}

/** Each asset's closes in ascending date order. USD needs none. */
export type ClosesByAssetCode = Record<string, readonly Close[]>;

/** Returns the close of `date`, or the latest one within the 7 days before it. */
export function findCloseForDate(closes: readonly Close[], date: CalendarDate): Close | undefined {
  const close = findLatestItem(closes, date);
  if (!close || close.date === date) return close;
  return close.date >= addCalendarDays(date, -CLOSE_LOOKBACK_DAYS) ? close : undefined;
}

export function areClosesEqual(first: ClosesByAssetCode, second: ClosesByAssetCode): boolean {
  return Object.keys({ ...first, ...second }).every((assetCode) => {
    const firstCloses = first[assetCode] ?? [];
    const secondCloses = second[assetCode] ?? [];
    return (
      firstCloses.length === secondCloses.length &&
      firstCloses.every(
        ({ date, close }, index) =>
          date === secondCloses[index]!.date && close === secondCloses[index]!.close,
      )
    );
  });
}

/** Combines separately loaded closes. Where both have a date, `second` takes precedence. */
export function mergeCloses(
  first: ClosesByAssetCode,
  second: ClosesByAssetCode,
): ClosesByAssetCode {
  const merged = { ...first };
  for (const [assetCode, closes] of Object.entries(second)) {
    const allCloses = [...(first[assetCode] ?? []), ...closes];
    const closeByDate = new Map(allCloses.map((close) => [close.date, close]));
    merged[assetCode] = [...closeByDate.values()].sort(compareByDate);
  }
  return merged;
}
