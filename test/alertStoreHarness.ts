import { createOnceRule } from './alertFactories';
import { createAlertServer } from './alertServer';
import { createTestServices } from './createTestServices';
import { createTestStores } from './createTestStores';

/** Builds the stores against an in-memory alert server. See `createTestServices` for `options`. */
export async function createAlertHarness(options = {}) {
  const server = createAlertServer();
  const services = await createTestServices({
    ...options,
    routes: { ...server.routes, ...options.routes },
  });
  const stores = await createTestStores(services);
  const actions = stores.alerts.getState();

  return {
    server,
    services,
    stores,
    actions,
    routes: services.serverConnection.routes,
    getRequests: services.serverConnection.getRequests,
    getAlerts: () => stores.alerts.getState().alerts,
    setOnline: (isOnline) => services.networkMonitor.controls.setState({ isOnline }),
    async saveAndSync(rule = createOnceRule(), existingId) {
      const id = await actions.saveAlert(rule, existingId);
      await actions.syncAlerts();
      return id;
    },
  };
}

/** Waits until the promises that are not blocked by a timer have settled. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}
