import fc from 'fast-check';
import { createOnceRule } from '../../../test/alertFactories';
import { createAlertHarness } from '../../../test/alertStoreHarness';
import { createTestStores } from '../../../test/createTestStores';
import { CURRENT_TIME, PREMIUM_CONTROLS } from '../../../test/factories';
import { serializeRule } from '../../domain/alerts/alertRule';

/** Runs `action` between the next request of `route` and its reply. */
function interceptOnce(routes, route, action) {
  const handler = routes[route];
  routes[route] = async (request) => {
    routes[route] = handler;
    const reply = handler(request);
    await action(reply.body);
    return reply;
  };
}

async function restartAndSync(services) {
  const { alerts } = await createTestStores(services);
  await alerts.getState().syncAlerts();
}

describe('the sync queue', () => {
  it('writes nothing to the server without an alert', async () => {
    const { actions, getRequests } = await createAlertHarness();

    await actions.syncAlerts();

    expect(getRequests('PUT /installation')).toEqual([]);
  });

  it('registers the token, language and time zone with the first alert', async () => {
    const { saveAndSync, getRequests } = await createAlertHarness({
      controls: { push: { token: 'abc' } },
      locale: { languageCode: 'es', timeZone: 'America/Mexico_City' },
    });

    await saveAndSync();

    expect(getRequests('PUT /installation').map(({ body }) => body)).toEqual([
      { language: 'es', timeZone: 'America/Mexico_City', push: { token: 'abc', platform: 'ios' } },
    ]);
  });

  it('sends an offline creation, edit and deletion after a restart', async () => {
    const { saveAndSync, actions, server, services, setOnline } = await createAlertHarness();
    const editedId = await saveAndSync();
    const deletedId = await saveAndSync();
    setOnline(false);
    await actions.deleteAlert(deletedId);
    await saveAndSync(createOnceRule('18'), editedId);
    const createdId = await saveAndSync(createOnceRule('19'));

    setOnline(true);
    await restartAndSync(services);

    expect([...server.alertsById.values()]).toMatchObject([
      { id: editedId, targetRate: '18' },
      { id: createdId, targetRate: '19' },
    ]);
  });

  it('keeps an edit made while the upload is in flight', async () => {
    const { saveAndSync, actions, routes, server } = await createAlertHarness();
    interceptOnce(routes, 'POST /alerts', ({ id }) => actions.saveAlert(createOnceRule('19'), id));

    const id = await saveAndSync();
    await actions.syncAlerts();

    expect(server.alertsById.get(id).targetRate).toBe('19');
  });

  it('keeps a deletion made while the upload is in flight', async () => {
    const { saveAndSync, actions, getAlerts, routes, server } = await createAlertHarness();
    interceptOnce(routes, 'POST /alerts', ({ id }) => actions.deleteAlert(id));

    await saveAndSync();
    await actions.syncAlerts();

    expect(getAlerts()).toEqual([]);
    expect(server.alertsById.size).toBe(0);
  });

  it('ends with the last change of each alert on the server, whichever replies are lost', async () => {
    const changeArbitrary = fc.record({
      kind: fc.constantFrom('create', 'edit', 'pause', 'delete'),
      index: fc.nat(2),
    });
    const property = fc.asyncProperty(
      fc.array(changeArbitrary),
      fc.array(fc.boolean()),
      async (changes, replyLosses) => {
        const { actions, routes, server } = await createAlertHarness();
        const remainingLosses = [...replyLosses];
        for (const [route, handler] of Object.entries(server.routes)) {
          routes[route] = (request) => {
            const reply = handler(request);
            return remainingLosses.pop() ? { status: 502 } : reply;
          };
        }
        const expectedAlerts = {};

        for (const [changeIndex, { kind, index }] of changes.entries()) {
          const id = kind === 'create' ? undefined : Object.keys(expectedAlerts)[index];
          if (id && kind === 'pause') {
            await actions.pauseAlert(id);
            expectedAlerts[id].state = 'paused';
          } else if (id && kind === 'delete') {
            await actions.deleteAlert(id);
            delete expectedAlerts[id];
          } else {
            const rule = createOnceRule(18 + changeIndex);
            expectedAlerts[await actions.saveAlert(rule, id)] = {
              ...serializeRule(rule),
              state: 'active',
            };
          }
        }
        await actions.syncAlerts();
        remainingLosses.length = 0;
        await actions.syncAlerts();

        expect(Object.fromEntries(server.alertsById)).toMatchObject(expectedAlerts);
        expect(server.alertsById.size).toBe(Object.keys(expectedAlerts).length);
      },
    );

    await fc.assert(property, { numRuns: 40 });
  });
});

describe("the server's state", () => {
  it('reads a firing', async () => {
    const { saveAndSync, actions, getAlerts, server } = await createAlertHarness();
    server.fireAlert(await saveAndSync());

    await actions.syncAlerts();

    expect(getAlerts()).toMatchObject([{ state: 'fired', lastFiredAt: CURRENT_TIME }]);
  });

  it('keeps a firing that happened while the alert was paused and resumed offline', async () => {
    const { saveAndSync, actions, server, setOnline } = await createAlertHarness();
    const id = await saveAndSync();
    setOnline(false);
    await actions.pauseAlert(id);
    await actions.resumeAlert(id);
    server.fireAlert(id);

    setOnline(true);
    await actions.syncAlerts();

    expect(server.alertsById.get(id).state).toBe('fired');
  });

  it('sends an offline change of the target although the previous target fired', async () => {
    const { saveAndSync, actions, server, setOnline } = await createAlertHarness();
    const id = await saveAndSync();
    setOnline(false);
    await saveAndSync(createOnceRule('19'), id);
    server.fireAlert(id);

    setOnline(true);
    await actions.syncAlerts();

    expect(server.alertsById.get(id)).toMatchObject({ state: 'active', targetRate: '19' });
  });

  it('reactivates an alert whose firing the user has seen', async () => {
    const { saveAndSync, actions, server } = await createAlertHarness();
    const { alertId } = server.fireAlert(await saveAndSync());
    await actions.syncAlerts();

    await actions.resumeAlert(alertId);
    await actions.syncAlerts();

    expect(server.alertsById.get(alertId).state).toBe('active');
  });

  it('uploads an active alert that the server has lost', async () => {
    const { saveAndSync, actions, server } = await createAlertHarness();
    const id = await saveAndSync();
    server.alertsById.clear();

    await actions.syncAlerts();

    expect(server.alertsById.get(id).state).toBe('active');
  });

  it('lists the alerts that remain on the server after a reinstall', async () => {
    const { saveAndSync, server } = await createAlertHarness();
    const id = await saveAndSync();
    const { actions, getAlerts } = await createAlertHarness({ routes: server.routes });

    await actions.syncAlerts();

    expect(getAlerts()).toMatchObject([{ id, state: 'active' }]);
  });

  it.each([['<html>'], [[{ id: 'incomplete' }]]])('ignores the malformed list %j', async (body) => {
    const { saveAndSync, actions, getAlerts, routes } = await createAlertHarness();
    await saveAndSync();
    const expectedAlerts = getAlerts();
    routes['GET /alerts'] = () => ({ body });

    await actions.syncAlerts();

    expect(getAlerts()).toEqual(expectedAlerts);
  });
});

describe('a refused registration', () => {
  it("is repeated with the device's offset, and the alert is uploaded", async () => {
    const { saveAndSync, server } = await createAlertHarness({
      locale: { timeZone: 'GMT+00:00' },
      routes: {
        'PUT /installation': ({ body }) => ({ status: body.timeZone === 'Etc/GMT+0' ? 204 : 422 }),
      },
    });

    const id = await saveAndSync();

    expect(server.alertsById.get(id)).toMatchObject({ state: 'active' });
  });

  it('does not hold back a pause', async () => {
    const { saveAndSync, actions, routes, server, stores } = await createAlertHarness();
    const id = await saveAndSync();
    routes['PUT /installation'] = () => ({ status: 422 });
    stores.settings.getState().updateSettings({ language: 'ru' });

    await actions.pauseAlert(id);
    await actions.syncAlerts();

    expect(server.alertsById.get(id)).toMatchObject({ state: 'paused' });
  });
});

describe('a failed upload', () => {
  it.each([
    [403, 'premium_required', 'premiumRequired'],
    [409, 'alert_limit_reached', 'limitReached'],
    [409, 'pair_unavailable', 'pairUnavailable'],
    [422, 'invalid_request', 'invalid'],
    [429, undefined, 'throttled'],
    [503, 'rates_unavailable', 'ratesUnavailable'],
    [500, undefined, 'unreachable'],
  ])('stays queued after %d %s, marked %s', async (status, code, syncError) => {
    const routes = { 'POST /alerts': () => ({ status, body: { code } }) };
    const { saveAndSync, getAlerts } = await createAlertHarness({ routes });

    await saveAndSync();

    expect(getAlerts()).toMatchObject([{ pendingChange: 'save', syncError }]);
  });

  it('does not block the alerts after it', async () => {
    const { saveAndSync, routes, server } = await createAlertHarness();
    routes['POST /alerts'] = (request) =>
      request.body.targetRate === '18' ? { status: 422 } : server.routes['POST /alerts'](request);
    await saveAndSync(createOnceRule('18'));

    const id = await saveAndSync(createOnceRule('19'));

    expect([...server.alertsById.keys()]).toEqual([id]);
  });

  it("pauses the server's previous rule although it refuses the edit", async () => {
    const { saveAndSync, actions, routes, server } = await createAlertHarness();
    const id = await saveAndSync();
    routes['PATCH /alerts/:id'] = (request) =>
      request.body.targetRate ? { status: 409 } : server.routes['PATCH /alerts/:id'](request);
    await saveAndSync(createOnceRule('19'), id);

    await actions.pauseAlert(id);
    await actions.syncAlerts();

    expect(server.alertsById.get(id)).toMatchObject({ state: 'paused', targetRate: '17.5' });
  });

  it('verifies the receipt if the server does not know of Premium', async () => {
    const { saveAndSync, getRequests, routes, server, stores } = await createAlertHarness({
      controls: PREMIUM_CONTROLS,
    });
    await stores.entitlement.getState().verifyEntitlement();
    routes['POST /alerts'] = (request) =>
      getRequests('POST /entitlement/verify').length > 1
        ? server.routes['POST /alerts'](request)
        : { status: 403, body: { code: 'premium_required' } };

    const id = await saveAndSync(createOnceRule('1', { quote: 'EUR' }));

    expect(server.alertsById.has(id)).toBe(true);
  });
});

describe.each(['1800', 'Fri, 08 Jan 2027 12:30:00 GMT'])('Retry-After: %s', (retryAfter) => {
  it.each([
    ['withholds the upload during the delay', 0.49, 1],
    ['repeats the upload after the delay', 0.5, 2],
    ['repeats the upload if the clock moves back', -24, 2],
  ])('%s, across a restart', async (_title, offsetHours, expectedCount) => {
    const { saveAndSync, getRequests, services } = await createAlertHarness({
      routes: { 'POST /alerts': () => ({ status: 429, headers: { 'retry-after': retryAfter } }) },
    });
    await saveAndSync();

    services.clock.controls.setState({ offsetHours });
    await restartAndSync(services);

    expect(getRequests('POST /alerts')).toHaveLength(expectedCount);
  });
});
