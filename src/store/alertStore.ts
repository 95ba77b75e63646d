import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores } from './Stores';

interface AlertState {
  syncAlerts(): Promise<void>;
  detachFromServer(): Promise<void>;
}

export type AlertStore = StoreApi<AlertState>;

export async function createAlertStore(
  _context: StoreContext,
  _stores: CoreStores,
): Promise<AlertStore> {
  return createStore<AlertState>(() => ({
    syncAlerts: async () => {},
    detachFromServer: async () => {},
  }));
}
