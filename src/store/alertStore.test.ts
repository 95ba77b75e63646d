import {
  createAlertSql,
  createDailyRule,
  createOnceRule,
  createPendingAlert,
  createPercentRule,
} from '../../test/alertFactories';
import { createAlertHarness } from '../../test/alertStoreHarness';
import { createTestStores } from '../../test/createTestStores';
import { CURRENT_TIME } from '../../test/factories';

describe('saveAlert', () => {
  it('creates one alert from two simultaneous calls with the same new id', async () => {
    const { saveAndSync, getAlerts, services } = await createAlertHarness();
    const id = services.idGenerator.createUuid();

    await Promise.all([saveAndSync(createOnceRule(), id), saveAndSync(createOnceRule(), id)]);

    expect(getAlerts()).toMatchObject([{ id }]);
  });

  it.each([
    ['once', createOnceRule('0.000012345678901234')],
    ['percent', createPercentRule('2.5')],
    ['daily', createDailyRule('01:30')],
  ])('keeps a %s alert across a restart', async (_type, rule) => {
    const { saveAndSync, services } = await createAlertHarness();
    const id = await saveAndSync(rule);

    const { alerts } = await createTestStores(services);

    expect(alerts.getState().alerts).toMatchObject([{ rule, serverId: id, state: 'active' }]);
  });

  it('keeps the newest alert first after an older one is edited', async () => {
    const { saveAndSync, services } = await createAlertHarness();
    const firstId = await saveAndSync();
    const secondId = await saveAndSync();
    await saveAndSync(createDailyRule(), firstId);

    const { alerts } = await createTestStores(services);

    expect(alerts.getState().alerts.map(({ id }) => id)).toEqual([secondId, firstId]);
  });

  it('rejects the 101st alert', async () => {
    const setupSql = createAlertSql(Array.from({ length: 100 }, () => createPendingAlert()));
    const { actions, getAlerts } = await createAlertHarness({ setupSql });

    await expect(actions.saveAlert(createOnceRule())).rejects.toThrow('limit=100');
    expect(getAlerts()).toHaveLength(100);
  });

  it('changes nothing if the write fails', async () => {
    const { actions, getAlerts, services } = await createAlertHarness();
    services.database.sqlite.exec('PRAGMA query_only = ON');

    await expect(actions.saveAlert(createOnceRule())).rejects.toMatchObject({
      code: 'SQLITE_READONLY',
    });
    expect(getAlerts()).toEqual([]);
  });
});

describe('notification availability', () => {
  it.each([
    ['permissionDenied', { permission: 'requestable', promptAnswer: 'denied' }],
    ['pushUnavailable', { token: null }],
  ])('saves the alert paused on %s', async (pauseReason, push) => {
    const { saveAndSync, getAlerts, server } = await createAlertHarness({ controls: { push } });

    const id = await saveAndSync();

    expect(getAlerts()).toMatchObject([{ state: 'paused', pauseReason }]);
    expect(server.alertsById.get(id).state).toBe('paused');
  });

  it('keeps an alert without a token paused while offline', async () => {
    const { saveAndSync, actions, getAlerts, setOnline } = await createAlertHarness({
      controls: { push: { token: null } },
    });
    await saveAndSync();

    setOnline(false);
    await actions.syncAlerts();

    expect(getAlerts()).toMatchObject([{ pauseReason: 'pushUnavailable' }]);
  });

  it('pauses an active alert when the permission is revoked', async () => {
    const { saveAndSync, actions, server, services } = await createAlertHarness();
    const id = await saveAndSync();

    services.push.controls.setState({ permission: 'denied' });
    await actions.syncAlerts();

    expect(server.alertsById.get(id).state).toBe('paused');
  });

  it('resumes only the alerts that the app paused when the permission is granted', async () => {
    const { saveAndSync, actions, server, services } = await createAlertHarness();
    const userPausedId = await saveAndSync();
    await actions.pauseAlert(userPausedId);
    services.push.controls.setState({ permission: 'denied' });
    const appPausedId = await saveAndSync();

    services.push.controls.setState({ permission: 'granted' });
    await actions.syncAlerts();

    expect(server.alertsById.get(appPausedId).state).toBe('active');
    expect(server.alertsById.get(userPausedId).state).toBe('paused');
  });

  it("keeps a synced alert and the server's token when a later launch gets no token", async () => {
    const { saveAndSync, getRequests, services } = await createAlertHarness();
    await saveAndSync();
    services.push.controls.setState({ token: null });

    const { alerts } = await createTestStores(services);
    await alerts.getState().syncAlerts();

    expect(alerts.getState().alerts).toMatchObject([{ state: 'active' }]);
    expect(getRequests('PUT /installation').at(-1).body).not.toHaveProperty('push');
  });
});

describe('detachFromServer', () => {
  it('pauses the alerts, clears serverId and uploads nothing afterwards', async () => {
    const { saveAndSync, actions, getAlerts, server } = await createAlertHarness();
    await saveAndSync();
    server.alertsById.clear();

    await actions.detachFromServer();
    await actions.syncAlerts();

    expect(getAlerts()).toMatchObject([{ state: 'paused', serverId: null }]);
    expect(server.alertsById.size).toBe(0);
  });

  it('keeps lastFiredAt when the alert is resumed and uploaded again', async () => {
    const { saveAndSync, actions, getAlerts, server } = await createAlertHarness();
    const id = await saveAndSync(createPercentRule());
    server.fireAlert(id);
    await actions.syncAlerts();
    server.alertsById.clear();
    await actions.detachFromServer();

    await actions.resumeAlert(id);
    await actions.syncAlerts();

    expect(getAlerts()).toMatchObject([{ serverId: id, lastFiredAt: CURRENT_TIME }]);
  });

  it('registers the installation again with the next alert', async () => {
    const { saveAndSync, actions, getRequests, server } = await createAlertHarness();
    await saveAndSync();
    server.alertsById.clear();
    await actions.detachFromServer();

    await saveAndSync();

    expect(getRequests('PUT /installation')).toHaveLength(2);
  });

  it('leaves no alert on the server if the deletion is requested during a sync', async () => {
    const { actions, routes, server, stores } = await createAlertHarness();
    routes['DELETE /installation'] = () => {
      server.alertsById.clear();
      return { status: 204 };
    };
    await actions.saveAlert(createOnceRule());

    await stores.privacy.getState().deleteServerData();
    await actions.syncAlerts();

    expect(server.alertsById.size).toBe(0);
  });
});
