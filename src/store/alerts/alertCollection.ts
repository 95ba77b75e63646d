import { saveAlertChanges } from '../../database/alertRepository';
import type { OpenedDatabase } from '../../database/openDatabase';
import type { Alert } from '../../domain/alerts/alert';
import { createSerialQueue } from '../createSerialQueue';

/** The stored alerts, including those whose deletion is pending. */
export interface AlertCollection {
  getAlerts(): Alert[];
  /** Stores the result of `transform`. Rejects, changing nothing, if the write fails. */
  updateAlerts(transform: (alerts: Alert[]) => Alert[]): Promise<void>;
  updateAlert(id: string, transform: (alert: Alert) => Alert): Promise<void>;
}

export function createAlertCollection(
  { launchData, getDatabase }: OpenedDatabase,
  onChange: (alerts: Alert[]) => void,
): AlertCollection {
  let storedAlerts = launchData.alerts;
  // The user and the sync both write, and each transform must see the other's result.
  const runInOrder = createSerialQueue();

  function updateAlerts(transform: (alerts: Alert[]) => Alert[]): Promise<void> {
    return runInOrder(async () => {
      const alerts = transform(storedAlerts);
      if (!(await saveAlertChanges(getDatabase(), storedAlerts, alerts))) return;
      storedAlerts = alerts;
      onChange(alerts);
    });
  }

  return {
    getAlerts: () => storedAlerts,
    updateAlerts,
    updateAlert: (id, transform) =>
      updateAlerts((alerts) => alerts.map((alert) => (alert.id === id ? transform(alert) : alert))),
  };
}
