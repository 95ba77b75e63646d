import { createAlertSql, createPendingAlert } from './alertFactories';
import { createAlertServer } from './alertServer';
import { openTab, renderApp } from './renderApp';

/** Opens the Alerts tab with one stored alert for each entry of `alerts`. */
export async function renderAlerts({ alerts = [], replyFields, routes, ...options } = {}) {
  const server = createAlertServer(replyFields);
  const services = await renderApp({
    ...options,
    setupSql: createAlertSql(alerts.map((fields) => createPendingAlert(fields))),
    routes: { ...server.routes, ...routes },
  });
  await openTab('Alerts');
  return { server, services, getServerAlerts: () => [...server.alertsById.values()] };
}
