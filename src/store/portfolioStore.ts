import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores, Stores } from './Stores';

type PortfolioState = object;

export type PortfolioStore = StoreApi<PortfolioState>;

export async function createPortfolioStore(
  _context: StoreContext,
  _stores: CoreStores & Pick<Stores, 'history'>,
): Promise<PortfolioStore> {
  return createStore<PortfolioState>(() => ({}));
}
