import { addMinutes } from 'date-fns/addMinutes';
import { sendServerEvent } from '../../../test/alertServer';
import { createAlertHarness, flushPromises } from '../../../test/alertStoreHarness';
import { CURRENT_TIME, PREMIUM_CONTROLS } from '../../../test/factories';

async function startHarness(options) {
  const harness = await createAlertHarness(options);
  harness.actions.startListeners();
  return { ...harness, webSockets: harness.services.serverConnection.webSockets };
}

describe('the event stream', () => {
  it('stays closed without an alert or a subscription', async () => {
    const { webSockets } = await startHarness();

    expect(webSockets).toEqual([]);
  });

  it.each(['isForeground', 'isOnline'])('is open only while %s', async (condition) => {
    const { saveAndSync, stores, webSockets } = await startHarness();
    await saveAndSync();

    stores.device.setState({ [condition]: false });
    stores.device.setState({ [condition]: true });

    expect(webSockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
  });

  it('reads the firings of a gap on ready', async () => {
    const { saveAndSync, getAlerts, server, services } = await startHarness();
    server.fireAlert(await saveAndSync());

    sendServerEvent(services, { type: 'ready' });
    await flushPromises();

    expect(getAlerts()).toMatchObject([{ state: 'fired' }]);
  });

  it('ignores a repeated firing after the user has reactivated the alert', async () => {
    const { saveAndSync, actions, getAlerts, server, services } = await startHarness();
    const event = server.fireAlert(await saveAndSync());
    await actions.syncAlerts();
    await actions.resumeAlert(event.alertId);

    sendServerEvent(services, event);
    await flushPromises();

    expect(getAlerts()).toMatchObject([{ state: 'active' }]);
  });
});

describe('entitlementChanged', () => {
  const REFUND_EVENT = {
    type: 'entitlementChanged',
    entitlement: { plan: 'none', expiresAt: null },
  };

  async function startPremiumHarness() {
    const harness = await startHarness({ controls: PREMIUM_CONTROLS });
    await harness.stores.entitlement.getState().verifyEntitlement();
    return harness;
  }

  it('ends Premium after verifying the receipt', async () => {
    const { services, stores } = await startPremiumHarness();
    services.billing.controls.setState({ subscription: 'expired' });

    sendServerEvent(services, REFUND_EVENT);
    await flushPromises();

    expect(stores.entitlement.getState().tier).toBe('free');
  });

  it('does not verify again for the event that its own verification causes', async () => {
    const { getRequests, routes, services } = await startPremiumHarness();
    const verifyReceipt = routes['POST /entitlement/verify'];
    routes['POST /entitlement/verify'] = jest
      .fn(verifyReceipt)
      .mockImplementationOnce((request) => {
        const reply = verifyReceipt(request);
        sendServerEvent(services, { type: 'entitlementChanged', entitlement: reply.body });
        return reply;
      });

    sendServerEvent(services, REFUND_EVENT);
    await flushPromises();

    expect(getRequests('POST /entitlement/verify')).toHaveLength(2);
  });
});

describe('the registration', () => {
  it.each([
    [
      { language: 'ru' },
      ({ stores }) => stores.settings.getState().updateSettings({ language: 'ru' }),
    ],
    [
      { timeZone: 'Asia/Tokyo' },
      ({ stores }) => stores.device.setState({ localePreferences: { timeZone: 'Asia/Tokyo' } }),
    ],
    [
      { push: { token: 'renewed' } },
      ({ services }) => services.push.controls.setState({ token: 'renewed' }),
    ],
  ])('is sent again with %j', async (expectedFields, applyChange) => {
    const harness = await startHarness();
    await harness.saveAndSync();

    applyChange(harness);
    await flushPromises();

    expect(harness.getRequests('PUT /installation').at(-1).body).toMatchObject(expectedFields);
  });

  it('is not sent again while it is unchanged', async () => {
    const { saveAndSync, actions, getRequests } = await startHarness();
    await saveAndSync();

    await actions.syncAlerts();

    expect(getRequests('PUT /installation')).toHaveLength(1);
  });
});

describe('the minute after a failed upload', () => {
  it.each([
    ['repeats it after a 503', 503, 1],
    ['does not repeat it after a 422', 422, 0],
  ])('%s', async (_title, status, expectedAlertCount) => {
    const { saveAndSync, routes, server, stores } = await startHarness({
      routes: { 'POST /alerts': () => ({ status }) },
    });
    await saveAndSync();
    Object.assign(routes, server.routes);

    stores.device.setState({ currentTime: addMinutes(CURRENT_TIME, 1) });
    await flushPromises();

    expect(server.alertsById.size).toBe(expectedAlertCount);
  });
});
