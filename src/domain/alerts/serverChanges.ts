import type { Alert, ServerAlert } from './alert';
import { isSameRule } from './alertRule';

function adoptServerAlert({ isLocked, ...fields }: ServerAlert, localAlert?: Alert): Alert {
  return {
    ...fields,
    // An alert that was uploaded again has no firing on the server.
    lastFiredAt: fields.lastFiredAt ?? localAlert?.lastFiredAt ?? null,
    pauseReason: fields.state === 'paused' ? (localAlert?.pauseReason ?? null) : null,
    pendingChange: null,
    syncError: isLocked ? 'premiumRequired' : null,
  };
}

export function hasNewFiring(alert: Alert, { lastFiredAt }: ServerAlert): boolean {
  return lastFiredAt !== null && (alert.lastFiredAt === null || lastFiredAt > alert.lastFiredAt);
}

/**
 * A pending change overrides the server's copy, unless the same rule has fired without the user's
 * knowledge. Sending that change would reactivate a once alert that has fired.
 */
export function mergeServerAlert(alert: Alert, serverAlert: ServerAlert): Alert {
  const isChangeObsolete =
    alert.pendingChange === 'save' &&
    serverAlert.state === 'fired' &&
    hasNewFiring(alert, serverAlert) &&
    isSameRule(alert.rule, serverAlert.rule);
  const adoptedAlert = adoptServerAlert(serverAlert, alert);
  if (alert.pendingChange === null || isChangeObsolete) return adoptedAlert;
  return { ...alert, serverId: adoptedAlert.serverId, lastFiredAt: adoptedAlert.lastFiredAt };
}

/** Queues `alert` for upload if the server has lost it, as after a restore on another device. */
function restoreMissingAlert(alert: Alert): Alert {
  if (alert.serverId === null) return alert;
  const pendingChange = alert.pendingChange ?? (alert.state === 'active' ? 'save' : null);
  return { ...alert, serverId: null, pendingChange, syncError: null };
}

/** Merges the server's whole list. Alerts that only the server has remain from a reinstall. */
export function mergeServerAlerts(alerts: Alert[], serverAlerts: ServerAlert[]): Alert[] {
  const serverAlertsById = new Map(serverAlerts.map((alert) => [alert.id, alert]));
  const localIds = new Set(alerts.map(({ id }) => id));
  return [
    ...alerts.map((alert) => {
      const serverAlert = serverAlertsById.get(alert.id);
      return serverAlert ? mergeServerAlert(alert, serverAlert) : restoreMissingAlert(alert);
    }),
    ...serverAlerts.filter(({ id }) => !localIds.has(id)).map((alert) => adoptServerAlert(alert)),
  ];
}

export function hasChangedSince(alert: Alert, sentAlert: Alert): boolean {
  return (
    alert.pendingChange !== sentAlert.pendingChange ||
    alert.state !== sentAlert.state ||
    !isSameRule(alert.rule, sentAlert.rule)
  );
}

/** Applies the reply to the upload of `sentAlert`. A change made meanwhile stays queued. */
export function applyUploadReply(alert: Alert, sentAlert: Alert, reply: ServerAlert): Alert {
  return hasChangedSince(alert, sentAlert)
    ? mergeServerAlert(alert, reply)
    : adoptServerAlert(reply, alert);
}
