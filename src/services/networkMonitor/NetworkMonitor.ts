import type { Unsubscribe } from '../Unsubscribe';

export interface NetworkMonitor {
  isOnline(): Promise<boolean>;
  onConnectivityChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
