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
  stores: Pick<Stores, 'alerts' | 'analytics' | 'entitlement' | 'settings'>,
): PrivacyStore {
  const { alerts, analytics, entitlement, settings } = stores;

  /** A sync can wait for a verification, so its queue is entered first to avoid a deadlock. */
  function runBetweenServerWrites(operation: () => Promise<void>): Promise<void> {
    const { runBetweenSyncs } = alerts.getState();
    const { runBetweenVerifications } = entitlement.getState();
    const { runBetweenFlushes } = analytics.getState();
    return runBetweenSyncs(() => runBetweenVerifications(() => runBetweenFlushes(operation)));
  }

  /** Also stops the automatic writes, each of which would create the installation again. */
  async function eraseInstallation(): Promise<void> {
    await deleteInstallation(api);
    settings.getState().updateSettings({ analyticsConsent: 'denied' });
    await entitlement.getState().detachFromServer();
    await alerts.getState().detachFromServer();
  }

  return createStore<PrivacyState>(() => ({
    deleteServerData: () => runBetweenServerWrites(eraseInstallation),
  }));
}
