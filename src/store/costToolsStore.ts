import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores, Stores } from './Stores';

type CostToolsState = object;

export type CostToolsStore = StoreApi<CostToolsState>;

export async function createCostToolsStore(
  _context: StoreContext,
  _stores: CoreStores & Pick<Stores, 'history'>,
): Promise<CostToolsStore> {
  return createStore<CostToolsState>(() => ({}));
}
