import { createStore } from 'zustand';
import type { NetworkMonitor } from '../../src/services/networkMonitor/NetworkMonitor';
import type { Fake } from './Fake';

export function createFakeNetworkMonitor(): Fake<NetworkMonitor, { isOnline: boolean }> {
  const controls = createStore(() => ({ isOnline: true }));
  return {
    controls,
    isOnline: async () => controls.getState().isOnline,
    onConnectivityChange: (listener) => controls.subscribe((state) => listener(state.isOnline)),
  };
}
