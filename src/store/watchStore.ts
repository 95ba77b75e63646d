import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores } from './Stores';

type WatchState = object;

export type WatchStore = StoreApi<WatchState>;

export async function createWatchStore(
  _context: StoreContext,
  _stores: CoreStores,
): Promise<WatchStore> {
  return createStore<WatchState>(() => ({}));
}
