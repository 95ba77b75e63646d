import type { Alert, PushError } from './alert';
import type { AlertRule } from './alertRule';

/** Returns a paused alert that exists only on the device. */
export function createAlert(id: string, rule: AlertRule): Alert {
  return {
    id,
    rule,
    serverId: null,
    state: 'paused',
    pauseReason: null,
    refRate: null,
    lastFiredAt: null,
    isTargetPassed: false,
    pendingChange: null,
    syncError: null,
  };
}

export function pauseAlert(alert: Alert, pauseReason: PushError | null = null): Alert {
  return { ...alert, state: 'paused', pauseReason, pendingChange: 'save', syncError: null };
}

/** Activates `alert`, or pauses it until `pushError` is resolved. */
export function activateAlert(alert: Alert, pushError: PushError | null): Alert {
  if (pushError) return pauseAlert(alert, pushError);
  return {
    ...alert,
    state: 'active',
    pauseReason: null,
    refRate: null,
    isTargetPassed: false,
    pendingChange: 'save',
    syncError: null,
  };
}

/** Returns `alert` as it is after the server has erased the installation. */
export function detachAlert({ id, rule, state, lastFiredAt }: Alert): Alert {
  return { ...createAlert(id, rule), lastFiredAt, state: state === 'fired' ? 'fired' : 'paused' };
}

/** Pauses `alert` while notifications cannot arrive, and resumes it once they can. */
export function applyPushError(alert: Alert, pushError: PushError | null): Alert {
  if (alert.pendingChange === 'delete' || alert.pauseReason === pushError) return alert;
  if (alert.pauseReason) return activateAlert(alert, pushError);

  // The server still holds the token with which it accepted a synced alert.
  const canDeliver = pushError === 'pushUnavailable' && alert.pendingChange === null;
  return alert.state === 'active' && !canDeliver ? pauseAlert(alert, pushError) : alert;
}
