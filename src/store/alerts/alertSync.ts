import { getSyncError, isTransientError } from '../../api/alertSyncErrors';
import { fetchAlerts } from '../../api/alertsApi';
import type { Alert, SyncError } from '../../domain/alerts/alert';
import { applyPushError } from '../../domain/alerts/localChanges';
import { mergeServerAlerts } from '../../domain/alerts/serverChanges';
import type { StoreContext } from '../StoreContext';
import { createSerialQueue } from '../createSerialQueue';
import type { EntitlementStore } from '../entitlementStore';
import type { AlertCollection } from './alertCollection';
import { createChangeSender } from './changeSender';
import type { PushRegistration } from './pushRegistration';
import { createRetryDelay } from './retryDelay';

export interface AlertSync {
  /** Reads the server's alerts, then sends the pending changes. It never rejects. */
  syncAlerts(): Promise<void>;
  /** Repeats the last sync if a transient error ended it. */
  retrySync(): Promise<void>;
  /** Runs `operation` after the current sync, and holds back the next one until it settles. */
  runBetweenSyncs(operation: () => Promise<void>): Promise<void>;
}

interface Dependencies {
  collection: AlertCollection;
  entitlement: EntitlementStore;
  registration: PushRegistration;
}

function isActive(alert: Alert): boolean {
  return alert.state === 'active' && alert.pendingChange !== 'delete';
}

function isPauseOfServerAlert({ pendingChange, serverId, state }: Alert): boolean {
  return pendingChange === 'save' && serverId !== null && state === 'paused';
}

export function createAlertSync(
  context: StoreContext,
  { collection, entitlement, registration }: Dependencies,
): AlertSync {
  const { api, services, reportSaveError } = context;
  const { getAlerts, updateAlerts } = collection;
  const sendChanges = createChangeSender(api, entitlement, collection);
  const retryDelay = createRetryDelay(context);
  const runInOrder = createSerialQueue();
  let queuedSync: Promise<void> | null = null;
  let isRetryNeeded = false;

  async function refreshPushState(): Promise<void> {
    if (!getAlerts().some((alert) => isActive(alert) || alert.pauseReason)) return;
    const pushError = await registration.findPushError(await services.push.getPermission());
    // The token is not checked offline, so an alert that lacks one stays paused.
    const isOnline = await services.networkMonitor.isOnline();
    await updateAlerts((alerts) =>
      alerts.map((alert) =>
        isOnline || alert.pauseReason !== 'pushUnavailable'
          ? applyPushError(alert, pushError)
          : alert,
      ),
    );
  }

  /** A write creates the installation on the server, so nothing is sent without an alert. */
  async function refreshRegistration(): Promise<void> {
    // The server may have erased the installation since the last registration.
    const hasNewAlert = getAlerts().some(
      (alert) => alert.pendingChange === 'save' && !alert.serverId,
    );
    const hasServerAlert = getAlerts().some((alert) => alert.serverId);
    if (hasNewAlert || (hasServerAlert && registration.isOutdated())) {
      await registration.sendRegistration();
    }
  }

  async function exchangeChanges(): Promise<void> {
    // Reading first reveals the firings that a queued change would otherwise overwrite.
    const serverAlerts = await fetchAlerts(api);
    await updateAlerts((alerts) => mergeServerAlerts(alerts, serverAlerts));
    // The merge may have added alerts, or queued some for upload.
    await refreshPushState();
    // Deletions free up the server's limit for new alerts.
    await sendChanges((alert) => alert.pendingChange === 'delete');
    // A refused registration must not keep a paused alert firing.
    await sendChanges(isPauseOfServerAlert);
    await refreshRegistration();
    await sendChanges((alert) => alert.pendingChange === 'save' && !isPauseOfServerAlert(alert));
  }

  async function runSync(): Promise<void> {
    await refreshPushState();
    if (!(await services.networkMonitor.isOnline())) return;
    if (await retryDelay.isActive()) return recordSyncError('throttled');
    try {
      await exchangeChanges();
      isRetryNeeded = false;
    } catch (error) {
      await retryDelay.recordFailure(error);
      await recordSyncError(getSyncError(error));
    }
  }

  function recordSyncError(syncError: SyncError): Promise<void> {
    isRetryNeeded = isTransientError(syncError) && getAlerts().length > 0;
    return updateAlerts((alerts) =>
      alerts.map((alert) => (alert.pendingChange ? { ...alert, syncError } : alert)),
    );
  }

  /** A running sync may have missed the caller's change, so calls share the next one. */
  function syncAlerts(): Promise<void> {
    queuedSync ??= runInOrder(() => {
      queuedSync = null;
      return runSync().catch(reportSaveError);
    });
    return queuedSync;
  }

  return {
    syncAlerts,
    async retrySync() {
      if (isRetryNeeded) await syncAlerts();
    },
    runBetweenSyncs: runInOrder,
  };
}
