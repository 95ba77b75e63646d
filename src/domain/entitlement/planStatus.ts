import { type Entitlement, getTier } from './entitlement';

/**
 * 'unverified': the user has paid, but has no Premium until the server answers.
 * 'renewing': the paid period has ended, and Premium continues until the server answers.
 */
export type PlanStatus = 'free' | 'active' | 'renewing' | 'unverified' | 'ended';

interface PlanRecord {
  entitlement: Entitlement | null;
  pendingReceipt: string | null;
}

export function getPlanStatus(
  { entitlement, pendingReceipt }: PlanRecord,
  currentTime: Date,
): PlanStatus {
  if (entitlement && getTier(entitlement, currentTime) === 'premium') {
    return hasExpiredSinceVerification(entitlement, currentTime) ? 'renewing' : 'active';
  }
  if (pendingReceipt !== null || entitlement?.premium) return 'unverified';
  return entitlement?.expiresAt ? 'ended' : 'free';
}

function hasExpiredSinceVerification(
  { expiresAt, verifiedAt }: Entitlement,
  currentTime: Date,
): boolean {
  return expiresAt !== null && verifiedAt < expiresAt && expiresAt <= currentTime;
}
