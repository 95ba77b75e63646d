import type { Tier } from '../entitlement/tier';
import type { Alert, PushError } from './alert';
import { findLockedCode } from './alertRule';

export type AlertStatus = Alert['state'] | PushError | 'locked' | 'targetPassed' | 'unsynced';

/** Returns the condition of `alert` that matters most to the user. */
export function getAlertStatus(alert: Alert, tier: Tier): AlertStatus {
  if (findLockedCode(alert.rule, tier)) return 'locked';
  if (alert.pauseReason) return alert.pauseReason;
  if (alert.pendingChange || alert.syncError) return 'unsynced';
  return alert.state === 'active' && alert.isTargetPassed ? 'targetPassed' : alert.state;
}
