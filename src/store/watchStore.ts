import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import type { WatchSyncState } from '../domain/watch/syncStatus';
import { mergeConsent, type WatchMessage } from '../domain/watch/watchMessage';
import { createWatchPayload, type WatchPayloadInput } from '../domain/watch/watchPayload';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { createSerialQueue } from './createSerialQueue';
import { persistDocument } from './persistDocument';

const DOCUMENT_KEY = 'watchSyncedAt';

interface WatchState extends WatchSyncState {
  /** Sends the payload now and whenever its content changes, and applies the watch's messages. */
  startSync(): Unsubscribe;
  /** Reads the pairing, then sends the payload unless the same content was already sent. */
  syncWatch(): Promise<void>;
}

export type WatchStore = StoreApi<WatchState>;

type SourceStores = Pick<
  Stores,
  'assets' | 'converter' | 'device' | 'entitlement' | 'rates' | 'settings'
>;

function selectPayloadInput(stores: SourceStores): WatchPayloadInput {
  const { tier, entitlement } = stores.entitlement.getState();
  const { language, localeFormatting, analyticsConsent } = stores.settings.getState().settings;
  return {
    snapshot: stores.rates.getState().snapshot,
    assetsByCode: stores.assets.getState().assetsByCode,
    rowCodes: stores.converter.getState().converter.rowCodes,
    regionCode: stores.device.getState().localePreferences.regionCode,
    tier,
    entitlement,
    language,
    localeFormatting,
    analyticsConsent,
  };
}

export function createWatchStore(context: StoreContext, stores: SourceStores): WatchStore {
  const { clock, watchBridge } = context.services;
  const { assets, converter, device, entitlement, rates, settings } = stores;
  const storedSyncedAt = context.launchData.getDocument<number>(DOCUMENT_KEY);
  const runInOrder = createSerialQueue();
  let sentInput: WatchPayloadInput | null = null;

  async function sendChangedPayload(): Promise<void> {
    const pairing = await watchBridge.getPairing();
    const isWatchRemoved = store.getState().pairing === 'ready' && pairing !== 'ready';
    store.setState(isWatchRemoved ? { pairing, syncedAt: null } : { pairing });
    const input = pairing === 'ready' ? selectPayloadInput(stores) : null;
    if (input !== null && !shallow(input, sentInput)) {
      await watchBridge.sendPayload(createWatchPayload(input, clock.getCurrentTime()));
    }
    sentInput = input;
  }

  async function syncWatch(): Promise<void> {
    try {
      await runInOrder(sendChangedPayload);
      store.setState({ hasSyncFailed: false });
    } catch {
      store.setState({ hasSyncFailed: true });
    }
  }

  function handlePairingChange(): void {
    // Another watch, or a reinstalled watch app, has no payload.
    sentInput = null;
    void syncWatch();
  }

  function handleMessage(message: WatchMessage): void {
    if (message.kind === 'acknowledgement') {
      store.setState({ syncedAt: message.receivedAt });
      return;
    }
    const phoneConsent = settings.getState().settings.analyticsConsent;
    const analyticsConsent = mergeConsent(phoneConsent, message.analyticsConsent);
    settings.getState().updateSettings({ analyticsConsent });
  }

  function startSync(): Unsubscribe {
    if (!watchBridge.isSupported()) return () => {};
    const subscriptions = [
      watchBridge.onPairingChange(handlePairingChange),
      watchBridge.onMessage(handleMessage),
      // `device` changes on foreground and every minute, which also retries a failed sync.
      ...[assets, device, entitlement, rates, settings].map((source) =>
        source.subscribe(syncWatch),
      ),
      converter.subscribe((state, previousState) => {
        if (state.converter.rowCodes !== previousState.converter.rowCodes) void syncWatch();
      }),
    ];
    void syncWatch();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  const store = createStore<WatchState>(() => ({
    pairing: 'notPaired',
    hasSyncFailed: false,
    syncedAt: storedSyncedAt ?? null,
    startSync,
    syncWatch,
  }));
  persistDocument(context, store, DOCUMENT_KEY, (state) => state.syncedAt);
  return store;
}
