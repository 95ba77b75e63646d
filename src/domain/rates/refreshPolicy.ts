import { addHours } from 'date-fns/addHours';
import { type Tier, TIER_LIMITS } from '../entitlement/tier';

/** Returns when `GET /rates` may be requested again, or null if it may be requested now. */
export function getNextRefreshTime(
  lastRefreshAt: Date | undefined,
  tier: Tier,
  currentTime: Date,
): Date | null {
  // A future `lastRefreshAt` means that the clock was corrected after that refresh.
  if (lastRefreshAt === undefined || lastRefreshAt > currentTime) return null;
  const nextRefreshTime = addHours(lastRefreshAt, TIER_LIMITS[tier].refreshIntervalHours);
  return nextRefreshTime > currentTime ? nextRefreshTime : null;
}
