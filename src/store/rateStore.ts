import { createStore, type StoreApi } from 'zustand';
import { fetchRates } from '../api/ratesApi';
import { saveRates } from '../database/rateRepository';
import type { RateSnapshot } from '../domain/rates/rateSnapshot';
import { getNextRefreshTime } from '../domain/rates/refreshPolicy';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { shareInFlight } from './shareInFlight';

type RefreshResult =
  { kind: 'refreshed' | 'offline' | 'failed' } | { kind: 'notDue'; nextRefreshTime: Date };

interface RateState {
  snapshot: RateSnapshot | null;
  hasRefreshFailed: boolean;
  /** Downloads the rates if the tier's interval has passed. A failure keeps `snapshot`. */
  refreshRates(): Promise<RefreshResult>;
}

export type RateStore = StoreApi<RateState>;

export function createRateStore(
  { api, getDatabase, launchData, services }: StoreContext,
  { assets, device, entitlement }: Pick<Stores, 'assets' | 'device' | 'entitlement'>,
): RateStore {
  return createStore<RateState>((set, get) => ({
    snapshot: launchData.snapshot,
    hasRefreshFailed: false,

    refreshRates: shareInFlight(async (): Promise<RefreshResult> => {
      if (!(await services.networkMonitor.isOnline())) return { kind: 'offline' };

      const nextRefreshTime = getNextRefreshTime(
        get().snapshot?.lastRefreshAt,
        entitlement.getState().tier,
        services.clock.getCurrentTime(),
      );
      if (nextRefreshTime) return { kind: 'notDue', nextRefreshTime };

      try {
        const rates = await fetchRates(api);
        const snapshot = await saveRates(getDatabase(), rates, services.clock.getCurrentTime());
        // Screens would otherwise see a `lastRefreshAt` that is later than their current time.
        device.setState({ currentTime: services.clock.getCurrentTime() });
        set({ snapshot, hasRefreshFailed: false });
      } catch {
        set({ hasRefreshFailed: true });
        return { kind: 'failed' };
      }
      void assets.getState().refreshAssets();
      return { kind: 'refreshed' };
    }),
  }));
}
