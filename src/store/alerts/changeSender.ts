import { getSyncError, isTransientError } from '../../api/alertSyncErrors';
import { deleteServerAlert, pauseServerAlert, uploadAlert } from '../../api/alertsApi';
import type { ApiClient } from '../../api/apiClient';
import type { Alert, ServerAlert } from '../../domain/alerts/alert';
import { applyUploadReply, hasChangedSince } from '../../domain/alerts/serverChanges';
import type { EntitlementStore } from '../entitlementStore';
import type { AlertCollection } from './alertCollection';

/**
 * Sends the pending change of each alert that `predicate` selects. A refusal is recorded on its
 * alert. A transient error rejects, because the remaining requests would meet it too.
 */
type SendChanges = (predicate: (alert: Alert) => boolean) => Promise<void>;

export function createChangeSender(
  api: ApiClient,
  entitlement: EntitlementStore,
  collection: AlertCollection,
): SendChanges {
  async function uploadWithEntitlement(alert: Alert): Promise<ServerAlert> {
    try {
      return await uploadAlert(api, alert);
    } catch (error) {
      const { tier, verifyEntitlement } = entitlement.getState();
      if (getSyncError(error) !== 'premiumRequired' || tier !== 'premium') throw error;
      // The server has missed a renewal, or has erased the installation with its subscription.
      await verifyEntitlement();
      return uploadAlert(api, alert);
    }
  }

  async function sendSave(sentAlert: Alert): Promise<void> {
    const { id, serverId, state } = sentAlert;
    try {
      const reply = await uploadWithEntitlement(sentAlert);
      await collection.updateAlert(id, (alert) => applyUploadReply(alert, sentAlert, reply));
    } catch (error) {
      const syncError = getSyncError(error);
      if (isTransientError(syncError)) throw error;
      await collection.updateAlert(id, (alert) =>
        hasChangedSince(alert, sentAlert) ? alert : { ...alert, syncError },
      );
      // The server keeps its previous rule, which must not fire once the user has paused the alert.
      if (serverId && state === 'paused') await pauseServerAlert(api, serverId);
    }
  }

  async function sendDeletion({ id }: Alert): Promise<void> {
    await deleteServerAlert(api, id);
    await collection.updateAlerts((alerts) => alerts.filter((alert) => alert.id !== id));
  }

  return async (predicate) => {
    for (const { id } of collection.getAlerts()) {
      // Read again, because the user may have changed it during an earlier request.
      const alert = collection.getAlerts().find((candidate) => candidate.id === id);
      if (!alert?.pendingChange || !predicate(alert)) continue;
      await (alert.pendingChange === 'delete' ? sendDeletion(alert) : sendSave(alert));
    }
  };
}
