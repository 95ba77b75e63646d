import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { PREMIUM_CONTROLS } from '../../test/factories';

const VERIFY_ROUTE = 'POST /entitlement/verify';

/** Restarts the app on `services`, verifies as launch does, and returns the tier. */
async function getTierAfterLaunch(services) {
  const { entitlement } = await createTestStores(services);
  await entitlement.getState().verifyEntitlement();
  return entitlement.getState().tier;
}

async function createSubscribedServices() {
  const services = await createTestServices({ controls: PREMIUM_CONTROLS });
  await getTierAfterLaunch(services);
  return services;
}

it.each([
  [168, { status: 500 }, 'premium'],
  [168, { status: 429 }, 'premium'],
  [168, { body: '<html>' }, 'premium'],
  [169, { status: 500 }, 'free'],
  [-24, { status: 500 }, 'premium'],
  [-25, { status: 500 }, 'free'],
])(
  '%i hours after verifiedAt, the reply %j leaves the tier %s',
  async (offsetHours, reply, expected) => {
    const services = await createSubscribedServices();
    services.clock.controls.setState({ offsetHours });
    services.serverConnection.routes[VERIFY_ROUTE] = () => reply;

    expect(await getTierAfterLaunch(services)).toBe(expected);
  },
);

it('ends Premium at once on an expired reply', async () => {
  const services = await createSubscribedServices();
  services.billing.controls.setState({ subscription: 'expired' });

  expect(await getTierAfterLaunch(services)).toBe('free');
});

it('counts a renewal by sending the fresh receipt', async () => {
  const services = await createSubscribedServices();
  services.clock.controls.setState({ offsetHours: 400 * 24 });

  expect(await getTierAfterLaunch(services)).toBe('premium');
});

it('asks the server about the last receipt when the store lists none', async () => {
  const services = await createSubscribedServices();
  services.billing.controls.setState({ subscription: 'none' });

  await getTierAfterLaunch(services);

  const [firstRequest, secondRequest] = services.serverConnection.getRequests(VERIFY_ROUTE);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it('verifies a receipt stored while the server was down after a restart', async () => {
  const services = await createTestServices();
  jest.spyOn(services.serverConnection.routes, VERIFY_ROUTE).mockReturnValueOnce({ status: 503 });
  const { receipt } = await services.billing.purchase('kurso.individual.monthly');
  await (await createTestStores(services)).entitlement.getState().submitReceipt(receipt);
  services.billing.controls.setState({ subscription: 'none' });

  expect(await getTierAfterLaunch(services)).toBe('premium');
});

it('sends nothing for a user without a receipt', async () => {
  const services = await createTestServices();

  await getTierAfterLaunch(services);

  expect(services.serverConnection.getRequests(VERIFY_ROUTE)).toEqual([]);
});
