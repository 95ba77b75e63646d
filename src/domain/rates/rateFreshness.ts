import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { RateSnapshot } from './rateSnapshot';

const MAX_UNREPORTED_LAG_MS = 90 * millisecondsInMinute;
const MAX_FRESH_AGE_MS = 4 * millisecondsInDay;

export interface RateFreshness {
  /** The earliest publication time among the rates on screen. */
  publishedAt: Date;
  /** Whether that rate was already more than 90 minutes old when it was downloaded. */
  isLagging: boolean;
  /** Whether that rate is now more than 4 days old. */
  isOutdated: boolean;
}

export function getRateFreshness(
  snapshot: RateSnapshot,
  visibleCodes: readonly string[],
  currentTime: Date,
): RateFreshness {
  const downloadTime = snapshot.lastRefreshAt.getTime();
  const publicationTime = Math.min(
    downloadTime,
    ...visibleCodes.map((code) => snapshot.publishedAtByCode[code]?.getTime() ?? downloadTime),
  );
  return {
    publishedAt: new Date(publicationTime),
    isLagging: downloadTime - publicationTime > MAX_UNREPORTED_LAG_MS,
    isOutdated: currentTime.getTime() - publicationTime > MAX_FRESH_AGE_MS,
  };
}
