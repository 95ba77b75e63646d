import { createAlertHarness, flushPromises } from '../../test/alertStoreHarness';
import { createTestStores } from '../../test/createTestStores';
import { PREMIUM_CONTROLS } from '../../test/factories';

const VERIFY_ROUTE = 'POST /entitlement/verify';

async function createSubscriberHarness() {
  const harness = await createAlertHarness({
    controls: PREMIUM_CONTROLS,
    settings: { analyticsConsent: 'granted' },
  });
  await harness.stores.entitlement.getState().verifyEntitlement();
  return harness;
}

it('keeps Premium', async () => {
  const { stores } = await createSubscriberHarness();

  await stores.privacy.getState().deleteServerData();

  expect(stores.entitlement.getState().tier).toBe('premium');
});

it('verifies without creating the installation after a restart', async () => {
  const { stores, services, getRequests } = await createSubscriberHarness();
  await stores.privacy.getState().deleteServerData();

  await (await createTestStores(services)).entitlement.getState().verifyEntitlement();

  expect(getRequests(VERIFY_ROUTE).at(-1).body.mayCreateInstallation).toBe(false);
});

it('leaves the alerts active if the request fails', async () => {
  const { stores, routes, saveAndSync, getAlerts } = await createSubscriberHarness();
  await saveAndSync();
  routes['DELETE /installation'] = () => ({ status: 503 });

  await expect(stores.privacy.getState().deleteServerData()).rejects.toThrow('503');

  expect(getAlerts()).toMatchObject([{ state: 'active' }]);
});

it.each([
  [VERIFY_ROUTE, ({ entitlement }) => entitlement.getState().verifyEntitlement()],
  ['POST /analytics/events', ({ analytics }) => analytics.getState().flushEvents()],
])('sends no deletion while %s is in flight', async (route, startRequest) => {
  const { stores, routes, getRequests } = await createSubscriberHarness();
  stores.analytics.getState().trackEvent('app_opened');
  routes[route] = () => new Promise(() => {});
  void startRequest(stores);

  void stores.privacy.getState().deleteServerData();
  await flushPromises();

  expect(getRequests('DELETE /installation')).toEqual([]);
});
