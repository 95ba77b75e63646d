import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from './NetworkMonitor';

/**
 * An unknown state counts as online, so that a request is at least attempted. On Android,
 * `isConnected` is false on a transport that expo-network does not list, such as USB.
 */
function isStateOnline(state: NetworkState): boolean {
  return state.isConnected !== false || state.isInternetReachable === true;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  isOnline: async () => isStateOnline(await getNetworkStateAsync()),
  onConnectivityChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(isStateOnline(state)));
    return () => subscription.remove();
  },
};
