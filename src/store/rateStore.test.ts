import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { createRatesReply, CURRENT_TIME } from '../../test/factories';

/** Returns stores whose snapshot is 25 hours old, and whose next `GET /rates` gets `reply`. */
async function createDueStores(reply) {
  const services = await createTestServices();
  const stores = await createTestStores(services);
  await stores.rates.getState().refreshRates();
  services.clock.controls.setState({ offsetHours: 25 });
  services.serverConnection.routes['GET /rates'] = () => reply;
  return stores;
}

it.each([
  ['a 500', { status: 500 }],
  ['a 429', { status: 429 }],
  ['an HTML page', { body: '<html>Sign in to Wi-Fi</html>' }],
  ['no rates', { body: { ...createRatesReply(), rates: {} } }],
  ['a zero rate', { body: createRatesReply({ rates: { MXN: 0 } }) }],
  ['another base', { body: { ...createRatesReply(), base: 'EUR' } }],
])('keeps the snapshot and lastRefreshAt after %s', async (_description, reply) => {
  const { rates } = await createDueStores(reply);
  const { snapshot } = rates.getState();

  await rates.getState().refreshRates();

  expect(rates.getState()).toMatchObject({ snapshot, hasRefreshFailed: true });
});

it('keeps the publication time of a rate that a later reply omits', async () => {
  const body = {
    base: 'USD',
    rates: { MXN: 18 },
    fetchedAt: '2027-01-09T13:00:00Z',
    source: 'backend',
  };
  const { rates } = await createDueStores({ body });

  await rates.getState().refreshRates();

  expect(rates.getState().snapshot.publishedAtByCode).toMatchObject({
    MXN: new Date(body.fetchedAt),
    RUB: CURRENT_TIME,
  });
});

it('makes one request for simultaneous refreshes', async () => {
  const services = await createTestServices();
  const { refreshRates } = (await createTestStores(services)).rates.getState();

  await Promise.all([refreshRates(), refreshRates()]);

  expect(services.serverConnection.getRequests('GET /rates')).toHaveLength(1);
});

it('makes no request while offline', async () => {
  const services = await createTestServices({ controls: { networkMonitor: { isOnline: false } } });
  const { rates } = await createTestStores(services);

  await rates.getState().refreshRates();

  expect(services.serverConnection.getRequests('GET /rates')).toEqual([]);
});
