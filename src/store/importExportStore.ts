import { createStore, type StoreApi } from 'zustand';
import type { StoreContext } from './StoreContext';
import type { CoreStores, Stores } from './Stores';

type ImportExportState = object;

export type ImportExportStore = StoreApi<ImportExportState>;

export async function createImportExportStore(
  _context: StoreContext,
  _stores: CoreStores & Pick<Stores, 'portfolios'>,
): Promise<ImportExportStore> {
  return createStore<ImportExportState>(() => ({}));
}
