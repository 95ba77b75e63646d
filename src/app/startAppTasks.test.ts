import { millisecondsInMinute } from 'date-fns/constants';
import { applyControls } from '../../dev/fakes/Fake';
import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { PREMIUM_CONTROLS } from '../../test/factories';
import { startAppTasks } from './startAppTasks';

async function startSubscriberTasks() {
  const services = await createTestServices({
    controls: { billing: { ...PREMIUM_CONTROLS.billing, productId: 'kurso.individual.weekly' } },
  });
  const stores = await createTestStores(services);
  jest.useFakeTimers();
  startAppTasks(services, stores);
  await jest.advanceTimersByTimeAsync(0);
  return { services, stores };
}

afterEach(() => jest.useRealTimers());

it('does not repeat the verification within the paid period', async () => {
  const { services } = await startSubscriberTasks();

  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(services.serverConnection.getRequests('POST /entitlement/verify')).toHaveLength(1);
});

it('ends Premium within a minute of an expiry in the foreground', async () => {
  const { services, stores } = await startSubscriberTasks();
  applyControls(services, { billing: { subscription: 'expired' }, clock: { offsetHours: 7 * 24 } });

  await jest.advanceTimersByTimeAsync(millisecondsInMinute);

  expect(stores.entitlement.getState().entitlement.premium).toBe(false);
});
