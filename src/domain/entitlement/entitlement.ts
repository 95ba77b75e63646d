import { addHours } from 'date-fns/addHours';
import type { PlanKind } from './plan';
import type { Tier } from './tier';

const OFFLINE_VALIDITY_HOURS = 7 * 24;
const CLOCK_TOLERANCE_HOURS = 24;

/** The server's latest decision about this installation. */
export interface Entitlement {
  premium: boolean;
  plan: PlanKind | 'none';
  isFamilyShared: boolean;
  expiresAt: Date | null;
  verifiedAt: Date;
}

/**
 * Returns when Premium ends unless the server is reached again. `expiresAt` does not end it,
 * because the subscription may have renewed while the device was offline.
 */
export function getValidityEnd(entitlement: Entitlement): Date {
  return addHours(entitlement.verifiedAt, OFFLINE_VALIDITY_HOURS);
}

export function getTier(entitlement: Entitlement | null, currentTime: Date): Tier {
  if (!entitlement?.premium) return 'free';
  const validityStart = addHours(entitlement.verifiedAt, -CLOCK_TOLERANCE_HOURS);
  const isValid = currentTime >= validityStart && currentTime <= getValidityEnd(entitlement);
  return isValid ? 'premium' : 'free';
}
