import { randomUUID } from 'node:crypto';
import { CURRENT_TIME } from './factories';

/** In-memory alert endpoints for `createFakeApi`. `replyFields` overrides each saved alert's fields. */
export function createAlertServer(replyFields = {}) {
  const alertsById = new Map();

  function saveAlert(id, fields) {
    const defaults = { refRate: '17.1', lastFiredAt: null, isTargetPassed: false, isLocked: false };
    const alert = {
      ...defaults,
      ...alertsById.get(id),
      ...fields,
      id,
      serverId: id,
      ...replyFields,
    };
    alertsById.set(id, alert);
    return { body: alert };
  }

  return {
    alertsById,
    routes: {
      'GET /alerts': () => ({ body: [...alertsById.values()] }),
      'POST /alerts': ({ body }) => saveAlert(body.id, body),
      'PATCH /alerts/:id': ({ id, body }) => saveAlert(id, body),
      'DELETE /alerts/:id': ({ id }) => {
        alertsById.delete(id);
        return { status: 204 };
      },
    },
    /** Fires the alert `alertId`, by default the first, and returns its `alertFired` event. */
    fireAlert(alertId = [...alertsById.keys()][0]) {
      const state = alertsById.get(alertId).type === 'once' ? 'fired' : 'active';
      const { body: alert } = saveAlert(alertId, {
        state,
        lastFiredAt: CURRENT_TIME.toISOString(),
      });
      const text = { title: 'USD/MXN', body: 'Rose to your target.' };
      return { type: 'alertFired', eventId: randomUUID(), alertId, alert, rate: '17.6', ...text };
    },
  };
}

/** Delivers `event` through the latest WebSocket of the fake API. */
export function sendServerEvent(services, event) {
  services.serverConnection.webSockets.at(-1).onmessage({ data: JSON.stringify(event) });
}
