import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';

const EVENTS_ROUTE = 'POST /analytics/events';

async function trackOneEvent(analyticsConsent, status = 204) {
  const services = await createTestServices({
    settings: { analyticsConsent },
    routes: { [EVENTS_ROUTE]: () => ({ status }) },
  });
  const stores = await createTestStores(services);
  stores.analytics.getState().trackEvent('app_opened');
  await stores.analytics.getState().flushEvents();
  const countQueuedEvents = () =>
    services.database.sqlite.prepare('SELECT count(*) FROM analyticsEvents').pluck().get();
  return {
    stores,
    requests: services.serverConnection.getRequests(EVENTS_ROUTE),
    countQueuedEvents,
  };
}

it.each(['unset', 'denied'])('neither sends nor queues with consent %s', async (consent) => {
  const { requests, countQueuedEvents } = await trackOneEvent(consent);

  expect([requests.length, countQueuedEvents()]).toEqual([0, 0]);
});

it('sends only the name and the time', async () => {
  const { requests } = await trackOneEvent('granted');

  expect(requests[0].body.events).toEqual([
    { name: 'app_opened', occurredAt: '2027-01-08T12:00:00.000Z' },
  ]);
});

it.each([
  [204, 0],
  [503, 1],
])('after status %i keeps %i events queued', async (status, expectedCount) => {
  const { countQueuedEvents } = await trackOneEvent('granted', status);

  expect(countQueuedEvents()).toBe(expectedCount);
});

it('discards the queue when consent is withdrawn', async () => {
  const { stores, countQueuedEvents } = await trackOneEvent('granted', 503);

  stores.settings.getState().updateSettings({ analyticsConsent: 'denied' });
  await stores.analytics.getState().flushEvents();

  expect(countQueuedEvents()).toBe(0);
});
