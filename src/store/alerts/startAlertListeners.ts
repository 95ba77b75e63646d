import { openEventStream } from '../../api/openEventStream';
import type { ServerEvent } from '../../api/serverEvent';
import { hasNewFiring, mergeServerAlert } from '../../domain/alerts/serverChanges';
import { getUtcDate } from '../../domain/time/calendarDate';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { AlertNotification } from '../../services/push/Push';
import type { StoreContext } from '../StoreContext';
import type { Stores } from '../Stores';
import type { AlertCollection } from './alertCollection';
import type { AlertSync } from './alertSync';
import type { PushRegistration } from './pushRegistration';

interface Dependencies extends Pick<Stores, 'alerts' | 'device' | 'entitlement' | 'settings'> {
  collection: AlertCollection;
  registration: PushRegistration;
  sync: AlertSync;
  onNotification(notification: AlertNotification): void;
}

/** Equal for two entitlements that the user cannot tell apart. */
function getEntitlementKey(entitlement: { plan: string; expiresAt: Date | null } | null): string {
  return `${entitlement?.plan} ${entitlement?.expiresAt && getUtcDate(entitlement.expiresAt)}`;
}

/** Keeps the alerts and the registration current in response to the server and the device. */
export function startAlertListeners(
  { services: { push, serverConnection }, installId, reportSaveError }: StoreContext,
  dependencies: Dependencies,
): Unsubscribe {
  const { alerts, device, entitlement, settings } = dependencies;
  const { collection, registration, sync, onNotification } = dependencies;
  let closeEventStream: Unsubscribe | null = null;

  async function handleServerEvent(event: ServerEvent): Promise<void> {
    switch (event.type) {
      case 'ready':
        return sync.syncAlerts();
      case 'alertFired':
        onNotification(event);
        // A reply that is in flight may predate the firing.
        return sync.runBetweenSyncs(() =>
          collection.updateAlert(event.alertId, (alert) =>
            hasNewFiring(alert, event.alert) ? mergeServerAlert(alert, event.alert) : alert,
          ),
        );
      case 'entitlementChanged': {
        // A verification causes this event too, so answering a known state would never end.
        const knownKey = getEntitlementKey(entitlement.getState().entitlement);
        if (getEntitlementKey(event.entitlement) === knownKey) return;
        await entitlement.getState().verifyEntitlement();
        return sync.syncAlerts();
      }
    }
  }

  function updateEventStream(): void {
    const { isForeground, isOnline } = device.getState();
    const canReceiveEvents =
      entitlement.getState().entitlement !== null ||
      collection.getAlerts().some((alert) => alert.serverId);
    if (isForeground && isOnline && canReceiveEvents) {
      closeEventStream ??= openEventStream(serverConnection, installId, (event) => {
        handleServerEvent(event).catch(reportSaveError);
      });
    } else {
      closeEventStream?.();
      closeEventStream = null;
    }
  }

  const subscriptions = [
    alerts.subscribe(updateEventStream),
    device.subscribe(({ currentTime, isForeground, localePreferences }, previousState) => {
      updateEventStream();
      if (localePreferences.timeZone !== previousState.localePreferences.timeZone) {
        void sync.syncAlerts();
      }
      // `currentTime` changes every minute.
      if (isForeground && currentTime !== previousState.currentTime) void sync.retrySync();
    }),
    entitlement.subscribe((state, previousState) => {
      updateEventStream();
      if (state.tier !== previousState.tier) void sync.syncAlerts();
    }),
    settings.subscribe((state, previousState) => {
      if (state.settings.language !== previousState.settings.language) void sync.syncAlerts();
    }),
    push.onTokenChange((token) => {
      if (registration.renewToken(token)) void sync.syncAlerts();
    }),
    push.onReceive((notification) => {
      onNotification(notification);
      void sync.syncAlerts();
    }),
  ];
  updateEventStream();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    closeEventStream?.();
  };
}
