import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from './NetworkMonitor';

/** An unknown state counts as online, so that a request is at least attempted. */
function isStateOnline(state: NetworkState): boolean {
  return state.isConnected !== false;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),
  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
