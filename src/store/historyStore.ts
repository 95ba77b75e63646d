import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores } from './Stores';

type HistoryState = object;

export type HistoryStore = StoreApi<HistoryState>;

export async function createHistoryStore(
  _context: StoreContext,
  _stores: CoreStores,
): Promise<HistoryStore> {
  return createStore<HistoryState>(() => ({}));
}
