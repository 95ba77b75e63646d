import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { addCalendarDays, type CalendarDate, getUtcDate } from '../time/calendarDate';
import { type Close, CLOSE_LOOKBACK_DAYS } from './close';
import type { CloseInterval } from './closeRequest';
import { getDayNumber } from './dayNumber';

/** The wait before asking again for a latest close that the server did not have. */
const RECHECK_HOURS = 1;

/** The server gains past closes through backfills, so no reply is final, least of all an empty one. */
const LIFETIME_HOURS = { empty: 0.25, withGaps: 24, complete: 7 * 24 };

/** States that the cache holds every close from `startDate` on that the server had at `fetchedAt`. */
export interface CloseCoverage {
  startDate: CalendarDate;
  lastCloseDate: CalendarDate | null;
  fetchedAt: Date;
  /** From this time on the closes are downloaded again. They stay readable meanwhile. */
  expiresAt: Date;
}

/** Returns the `startDate` of the download that `interval` needs, or null if the cache has it. */
export function getDownloadStartDate(
  interval: CloseInterval,
  coverage: CloseCoverage | undefined,
  currentTime: Date,
): CalendarDate | null {
  if (!isCovered(interval.startDate, coverage, currentTime)) return interval.startDate;
  const { lastCloseDate, fetchedAt } = coverage;
  if (lastCloseDate === null || lastCloseDate >= interval.endDate) return null;

  const wasCheckedRecently =
    getUtcDate(fetchedAt) > interval.endDate && currentTime < addHours(fetchedAt, RECHECK_HOURS);
  return wasCheckedRecently ? null : addCalendarDays(lastCloseDate, 1);
}

/** Returns `coverage` after a download from `startDate` has returned `closes`. */
export function extendCoverage(
  coverage: CloseCoverage | undefined,
  startDate: CalendarDate,
  closes: readonly Close[],
  currentTime: Date,
): CloseCoverage {
  const firstCloseDate = closes[0]?.date ?? startDate;
  const downloaded = {
    // A carried-in close shows that the server has no other before `startDate`.
    startDate: firstCloseDate < startDate ? firstCloseDate : startDate,
    lastCloseDate: closes[closes.length - 1]?.date ?? null,
    fetchedAt: currentTime,
    expiresAt: addHours(currentTime, getLifetimeHours(startDate, closes)),
  };
  if (!isCovered(startDate, coverage, currentTime)) return downloaded;
  return {
    ...downloaded,
    startDate: coverage.startDate,
    expiresAt: min([coverage.expiresAt, downloaded.expiresAt]),
  };
}

function isCovered(
  date: CalendarDate,
  coverage: CloseCoverage | undefined,
  currentTime: Date,
): coverage is CloseCoverage {
  if (!coverage || date < coverage.startDate) return false;
  // A `fetchedAt` in the future means that the clock was corrected.
  return coverage.fetchedAt <= currentTime && currentTime < coverage.expiresAt;
}

function getLifetimeHours(startDate: CalendarDate, closes: readonly Close[]): number {
  if (closes.length === 0) return LIFETIME_HOURS.empty;
  const hasGap = closes.some(({ date }, index) => {
    const previousDate = closes[index - 1]?.date ?? startDate;
    return getDayNumber(date) - getDayNumber(previousDate) > CLOSE_LOOKBACK_DAYS;
  });
  return hasGap ? LIFETIME_HOURS.withGaps : LIFETIME_HOURS.complete;
}
