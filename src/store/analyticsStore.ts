import { createStore, type StoreApi } from 'zustand';
import { type AnalyticsEvent, MAX_EVENTS_PER_REQUEST, postEvents } from '../api/analyticsApi';
import {
  deleteAllEvents,
  deleteEvents,
  enqueueEvent,
  loadQueuedEvents,
} from '../database/analyticsRepository';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { createSerialQueue } from './createSerialQueue';

interface AnalyticsState {
  /** Queues an event. Without consent it does nothing. */
  trackEvent(name: AnalyticsEvent['name']): void;
  /** Sends the queued events. After a failure they stay queued. */
  flushEvents(): Promise<void>;
  /** Runs `operation` after the current flush, and holds back the next until it settles. */
  runBetweenFlushes(operation: () => Promise<void>): Promise<void>;
}

export type AnalyticsStore = StoreApi<AnalyticsState>;

/** Analytics never interrupts the user, so its failures are not reported. */
function ignoreError(): void {}

export function createAnalyticsStore(
  { api, getDatabase, services }: StoreContext,
  { settings }: Pick<Stores, 'settings'>,
): AnalyticsStore {
  // A flush or a withdrawal of consent must see every event that was tracked before it.
  const runInOrder = createSerialQueue();
  const hasConsent = (): boolean => settings.getState().settings.analyticsConsent === 'granted';

  async function sendQueuedEvents(): Promise<void> {
    const events = await loadQueuedEvents(getDatabase(), MAX_EVENTS_PER_REQUEST);
    if (events.length === 0 || !hasConsent()) return;
    await postEvents(api, events);
    await deleteEvents(
      getDatabase(),
      events.map(({ id }) => id),
    );
  }

  settings.subscribe(() => {
    if (!hasConsent()) runInOrder(() => deleteAllEvents(getDatabase())).catch(ignoreError);
  });

  return createStore<AnalyticsState>(() => ({
    trackEvent(name) {
      if (!hasConsent()) return;
      const occurredAt = services.clock.getCurrentTime().toISOString();
      runInOrder(() => enqueueEvent(getDatabase(), { name, occurredAt })).catch(ignoreError);
    },
    flushEvents: () => runInOrder(sendQueuedEvents).catch(ignoreError),
    runBetweenFlushes: runInOrder,
  }));
}
