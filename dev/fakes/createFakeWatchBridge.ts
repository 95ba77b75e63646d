import { createStore } from 'zustand';
import type { WatchPairing } from '../../src/domain/watch/syncStatus';
import type { WatchMessage } from '../../src/domain/watch/watchMessage';
import type { WatchPayload } from '../../src/domain/watch/watchPayload';
import type { WatchBridge } from '../../src/services/watchBridge/WatchBridge';
import type { Fake } from './Fake';

interface Controls {
  isSupported: boolean;
  pairing: WatchPairing;
  /** 'queued' accepts a payload that the watch does not receive. */
  sendOutcome: 'delivered' | 'queued' | 'failed';
  lastPayload: WatchPayload | null;
  /** Setting a new object sends it from the watch to the app. */
  lastMessage: WatchMessage | null;
}

export function createFakeWatchBridge(): Fake<WatchBridge, Controls> {
  const controls = createStore<Controls>(() => ({
    isSupported: true,
    pairing: 'notPaired',
    sendOutcome: 'delivered',
    lastPayload: null,
    lastMessage: null,
  }));

  return {
    controls,
    isSupported: () => controls.getState().isSupported,
    getPairing: async () => controls.getState().pairing,
    onPairingChange: (listener) =>
      controls.subscribe(({ pairing }, previousState) => {
        if (pairing !== previousState.pairing) listener();
      }),
    async sendPayload(payload) {
      const { sendOutcome } = controls.getState();
      if (sendOutcome === 'failed') throw new Error(`payload refused: sentAt=${payload.sentAt}`);
      controls.setState({ lastPayload: payload });
      if (sendOutcome === 'delivered') {
        controls.setState({ lastMessage: { kind: 'acknowledgement', receivedAt: payload.sentAt } });
      }
    },
    onMessage: (listener) =>
      controls.subscribe(({ lastMessage }, previousState) => {
        if (lastMessage && lastMessage !== previousState.lastMessage) listener(lastMessage);
      }),
  };
}
