import { type Tier, TIER_LIMITS } from '../entitlement/tier';
import { type CalendarDate, getLocalDate } from '../time/calendarDate';

export interface ScanUsage {
  localDate: CalendarDate;
  successCount: number;
}

/** Returns the scans left today, or null when `tier` has no limit. */
export function getRemainingScanCount(
  tier: Tier,
  usage: ScanUsage | null,
  currentTime: Date,
): number | null {
  const { dailyScanLimit } = TIER_LIMITS[tier];
  if (dailyScanLimit === null) return null;
  return Math.max(0, dailyScanLimit - getCurrentUsage(usage, currentTime).successCount);
}

export function canScan(tier: Tier, usage: ScanUsage | null, currentTime: Date): boolean {
  return getRemainingScanCount(tier, usage, currentTime) !== 0;
}

/** Returns the usage to store after a scan that found an amount. */
export function recordSuccessfulScan(usage: ScanUsage | null, currentTime: Date): ScanUsage {
  const { localDate, successCount } = getCurrentUsage(usage, currentTime);
  return { localDate, successCount: successCount + 1 };
}

/** A `usage.localDate` after the current date still applies, so a clock moved back resets nothing. */
function getCurrentUsage(usage: ScanUsage | null, currentTime: Date): ScanUsage {
  const localDate = getLocalDate(currentTime);
  return usage !== null && usage.localDate >= localDate ? usage : { localDate, successCount: 0 };
}
