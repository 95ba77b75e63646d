import { createStore, type StoreApi } from 'zustand';
import { fetchCloses, isServerUnavailable } from '../api/historyApi';
import { loadCloses, loadCoverages, saveDownload } from '../database/closeRepository';
import type { ClosesByAssetCode } from '../domain/history/close';
import { extendCoverage, getDownloadStartDate } from '../domain/history/closeCoverage';
import {
  type CloseInterval,
  type CloseRequest,
  getCloseIntervals,
  type HistoryStatus,
} from '../domain/history/closeRequest';
import type { StoreContext } from './StoreContext';
import type { Stores } from './Stores';
import { createKeyedQueue } from './createKeyedQueue';

export const MAX_CONCURRENT_DOWNLOADS = 4;

export interface CloseResult {
  closesByAssetCode: ClosesByAssetCode;
  status: HistoryStatus;
}

interface HistoryState {
  /**
   * Resolves to the closes of `request`, and never rejects. If some must be downloaded,
   * `onCacheRead` first receives the cached ones.
   */
  requestCloses(
    request: CloseRequest,
    onCacheRead?: (result: CloseResult) => void,
  ): Promise<CloseResult>;
}

export type HistoryStore = StoreApi<HistoryState>;

export function createHistoryStore(
  { api, getDatabase, services }: StoreContext,
  { device }: Pick<Stores, 'device'>,
): HistoryStore {
  const enqueueDownload = createKeyedQueue(MAX_CONCURRENT_DOWNLOADS);

  async function findUncachedIntervals(request: CloseRequest): Promise<CloseInterval[]> {
    const currentTime = services.clock.getCurrentTime();
    const intervals = getCloseIntervals(request, currentTime);
    const assetCodes = intervals.map((interval) => interval.assetCode);
    const coverages = await loadCoverages(getDatabase(), assetCodes);
    return intervals.filter((interval) =>
      getDownloadStartDate(interval, coverages.get(interval.assetCode), currentTime),
    );
  }

  async function downloadInterval(interval: CloseInterval): Promise<void> {
    const { assetCode } = interval;
    // A download that was ahead in the queue may have covered `interval`.
    const coverage = (await loadCoverages(getDatabase(), [assetCode])).get(assetCode);
    const currentTime = services.clock.getCurrentTime();
    const startDate = getDownloadStartDate(interval, coverage, currentTime);
    if (startDate === null) return;

    const closes = await fetchCloses(api, assetCode, startDate);
    const newCoverage = extendCoverage(coverage, startDate, closes, currentTime);
    await saveDownload(getDatabase(), assetCode, closes, newCoverage);
  }

  async function downloadIntervals(intervals: CloseInterval[]): Promise<HistoryStatus> {
    const errors: unknown[] = [];
    const downloads = intervals.map((interval) =>
      enqueueDownload(interval.assetCode, async () => {
        // An unreachable server costs one timeout, not one per asset.
        if (errors.some(isServerUnavailable)) return;
        await downloadInterval(interval).catch((error) => errors.push(error));
      }),
    );
    await Promise.all(downloads);
    return errors.length === 0 ? 'ready' : 'failed';
  }

  return createStore<HistoryState>(() => ({
    async requestCloses(request, onCacheRead) {
      try {
        const intervals = await findUncachedIntervals(request);
        const closesByAssetCode = await loadCloses(getDatabase(), request);
        if (intervals.length === 0) return { closesByAssetCode, status: 'ready' };
        if (!device.getState().isOnline) return { closesByAssetCode, status: 'offline' };

        onCacheRead?.({ closesByAssetCode, status: 'loading' });
        const status = await downloadIntervals(intervals);
        return { closesByAssetCode: await loadCloses(getDatabase(), request), status };
      } catch {
        return { closesByAssetCode: {}, status: 'failed' };
      }
    },
  }));
}
