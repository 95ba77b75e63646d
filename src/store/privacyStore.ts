import { createStore, type StoreApi } from 'zustand';
import { deleteInstallation } from '../api/installationApi';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';

interface PrivacyState {
  /** Erases this installation from the server. Rejects, changing nothing, if the request fails. */
  deleteServerData(): Promise<void>;
}

export type PrivacyStore = StoreApi<PrivacyState>;

export function createPrivacyStore(
  { api }: StoreContext,
  { alerts, settings }: Pick<Stores, 'alerts' | 'settings'>,
): PrivacyStore {
  return createStore<PrivacyState>(() => ({
    // A concurrent alert sync would create the installation again.
    deleteServerData: () =>
      alerts.getState().runBetweenSyncs(async () => {
        await deleteInstallation(api);
        // So would the next analytics event.
        settings.getState().updateSettings({ analyticsConsent: 'denied' });
        await alerts.getState().detachFromServer();
      }),
  }));
}
