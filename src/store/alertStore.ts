import { createStore, type StoreApi } from 'zustand';
import { type Alert, MAX_ALERT_COUNT, type PushError } from '../domain/alerts/alert';
import type { AlertRule } from '../domain/alerts/alertRule';
import { activateAlert, createAlert, detachAlert, pauseAlert } from '../domain/alerts/localChanges';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AlertNotification } from '../services/push/Push';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { createAlertCollection } from './alerts/alertCollection';
import { type AlertSync, createAlertSync } from './alerts/alertSync';
import { createPushRegistration } from './alerts/pushRegistration';
import { startAlertListeners } from './alerts/startAlertListeners';

/** An action that changes an alert resolves once the device has stored it, and starts a sync. */
interface AlertState extends Pick<AlertSync, 'syncAlerts' | 'runBetweenSyncs'> {
  /** Newest first. */
  alerts: Alert[];
  /** The firings to announce in the app. Each appears once, however often it is delivered. */
  notifications: AlertNotification[];
  /** Creates the alert `id` or replaces its rule, and activates it. Resolves to `id`. */
  saveAlert(rule: AlertRule, id?: string): Promise<string>;
  resumeAlert(id: string): Promise<void>;
  pauseAlert(id: string): Promise<void>;
  deleteAlert(id: string): Promise<void>;
  /** Pauses the alerts and empties the sync queue, after the server has erased the installation. */
  detachFromServer(): Promise<void>;
  clearNotifications(): void;
  startListeners(): Unsubscribe;
}

export type AlertStore = StoreApi<AlertState>;

function listVisibleAlerts(alerts: Alert[]): Alert[] {
  return alerts.filter(({ pendingChange }) => pendingChange !== 'delete').reverse();
}

function addMissingAlert(alerts: Alert[], alert: Alert): Alert[] {
  if (alerts.some(({ id }) => id === alert.id)) return alerts;
  if (listVisibleAlerts(alerts).length >= MAX_ALERT_COUNT) {
    throw new Error(`alert limit is reached: limit=${MAX_ALERT_COUNT}`);
  }
  return [...alerts, alert];
}

export function createAlertStore(
  context: StoreContext,
  stores: Pick<Stores, 'analytics' | 'device' | 'entitlement' | 'settings'>,
): AlertStore {
  const { idGenerator, push } = context.services;
  const { analytics, entitlement } = stores;
  const collection = createAlertCollection(context, (alerts) =>
    store.setState({ alerts: listVisibleAlerts(alerts) }),
  );
  const registration = createPushRegistration(context, stores);
  const sync = createAlertSync(context, { collection, entitlement, registration });
  const announcedEventIds = new Set<string>();

  function addNotification(notification: AlertNotification): void {
    if (announcedEventIds.has(notification.eventId)) return;
    announcedEventIds.add(notification.eventId);
    store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
  }

  async function requestPush(): Promise<PushError | null> {
    return registration.findPushError(await push.requestPermission());
  }

  async function changeAlert(id: string, transform: (alert: Alert) => Alert): Promise<void> {
    await collection.updateAlert(id, (alert) =>
      alert.pendingChange === 'delete' ? alert : transform(alert),
    );
    void sync.syncAlerts();
  }

  const store: AlertStore = createStore<AlertState>((set) => ({
    alerts: listVisibleAlerts(collection.getAlerts()),
    notifications: [],
    syncAlerts: sync.syncAlerts,
    runBetweenSyncs: sync.runBetweenSyncs,

    async saveAlert(rule, id = idGenerator.createUuid()) {
      const pushError = await requestPush();
      await collection.updateAlerts((alerts) =>
        addMissingAlert(alerts, createAlert(id, rule)).map((alert) =>
          alert.id === id && alert.pendingChange !== 'delete'
            ? activateAlert({ ...alert, rule }, pushError)
            : alert,
        ),
      );
      void sync.syncAlerts();
      analytics.getState().trackEvent('alert_saved');
      return id;
    },
    async resumeAlert(id) {
      const pushError = await requestPush();
      await changeAlert(id, (alert) => activateAlert(alert, pushError));
    },
    pauseAlert: (id) => changeAlert(id, pauseAlert),
    deleteAlert: (id) => changeAlert(id, (alert) => ({ ...alert, pendingChange: 'delete' })),
    detachFromServer: () =>
      collection.updateAlerts((alerts) =>
        alerts.filter(({ pendingChange }) => pendingChange !== 'delete').map(detachAlert),
      ),
    clearNotifications: () => set({ notifications: [] }),
    startListeners: () =>
      startAlertListeners(context, {
        ...stores,
        alerts: store,
        collection,
        registration,
        sync,
        onNotification: addNotification,
      }),
  }));
  return store;
}
