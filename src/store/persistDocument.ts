import type { StoreApi } from 'zustand';
import { saveDocument } from '../database/documentRepository';
import type { StoreContext } from './StoreContext';

/** Saves the selected part of `store` as the document `key` whenever that part changes. */
export function persistDocument<State>(
  { getDatabase, reportSaveError }: StoreContext,
  store: StoreApi<State>,
  key: string,
  selectValue: (state: State) => unknown,
): void {
  store.subscribe((state, previousState) => {
    if (selectValue(state) === selectValue(previousState)) return;
    saveDocument(getDatabase(), key, selectValue(state)).catch(reportSaveError);
  });
}
