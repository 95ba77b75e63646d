import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores } from './Stores';

type ScanState = object;

export type ScanStore = StoreApi<ScanState>;

export async function createScanStore(
  _context: StoreContext,
  _stores: CoreStores,
): Promise<ScanStore> {
  return createStore<ScanState>(() => ({}));
}
