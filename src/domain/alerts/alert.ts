import type { Decimal } from '../money/decimal';
import type { AlertRule } from './alertRule';

export const MAX_ALERT_COUNT = 100;

/** Why this device cannot receive notifications. */
export type PushError = 'permissionDenied' | 'pushUnavailable';

/** Why the server does not evaluate an alert as the user saved it. */
export type SyncError =
  | 'invalid'
  | 'limitReached'
  | 'pairUnavailable'
  | 'premiumRequired'
  | 'ratesUnavailable'
  | 'throttled'
  | 'unreachable';

/** An alert as the server reports it. */
export interface ServerAlert {
  id: string;
  serverId: string;
  rule: AlertRule;
  state: 'active' | 'paused' | 'fired';
  /** The rate at the last save, resume or firing. */
  refRate: Decimal;
  lastFiredAt: Date | null;
  /** The rate must return to the other side of the target before the alert can fire. */
  isTargetPassed: boolean;
  /** The pair needs Premium, and the server knows of no active subscription. */
  isLocked: boolean;
}

/** An alert as the device stores it. Those with a `pendingChange` form the sync queue. */
export interface Alert extends Omit<ServerAlert, 'serverId' | 'refRate' | 'isLocked'> {
  serverId: string | null;
  refRate: Decimal | null;
  /** Set if the app paused the alert, and not the user. Such an alert resumes by itself. */
  pauseReason: PushError | null;
  pendingChange: 'save' | 'delete' | null;
  syncError: SyncError | null;
}
