import { useEffect, useMemo, useState } from 'react';
import { areClosesEqual } from '../domain/history/close';
import type { CloseRequest, HistoryStatus } from '../domain/history/closeRequest';
import type { MarketData } from '../domain/history/marketData';
import type { CloseResult } from '../store/historyStore';
import { waitForNextFrame } from '../store/waitForNextFrame';
import { useIsOnline, useRatesPerUsd } from './selectors';
import { useStoreActions, useStoreState } from './stores';
import { useCurrentDate } from './useCurrentDate';

export interface CloseQuery {
  /** Null until the cache has been read for the current request. */
  market: MarketData | null;
  status: HistoryStatus;
  retry(): void;
}

/**
 * Returns the snapshot with the closes of `request`: the cached ones first, then any downloaded.
 * It loads again on reconnect, on foreground and each hour. A null `request` loads nothing.
 */
export function useCloses(request: CloseRequest | null): CloseQuery {
  const { requestCloses } = useStoreActions('history');
  const currentDate = useCurrentDate();
  const ratesPerUsd = useRatesPerUsd();
  const isOnline = useIsOnline();
  const isForeground = useStoreState('device', (state) => state.isForeground);
  const currentHour = useStoreState('device', (state) => state.currentTime.getUTCHours());
  const [retryCount, setRetryCount] = useState(0);
  const [lastResult, setLastResult] = useState<CloseResult & { requestJson: string }>();

  // Requests are compared by content, so that an equal one does not load again.
  const requestJson = useMemo(() => request && JSON.stringify(request), [request]);

  useEffect(() => {
    if (requestJson === null || !isForeground) return;
    let isCurrent = true;
    const publishResult = (result: CloseResult): void => {
      if (!isCurrent) return;
      setLastResult((previous) => ({ ...reuseEqualCloses(result, previous), requestJson }));
    };
    // The screen draws its first frame before any close is read.
    void waitForNextFrame()
      .then(() => requestCloses(JSON.parse(requestJson), publishResult))
      .then(publishResult);
    return () => {
      isCurrent = false;
    };
  }, [requestCloses, requestJson, isForeground, isOnline, currentHour, retryCount]);

  const result = lastResult?.requestJson === requestJson ? lastResult : undefined;
  const closesByAssetCode = result?.closesByAssetCode;
  const market = useMemo(
    () => (closesByAssetCode ? { currentDate, ratesPerUsd, closesByAssetCode } : null),
    [currentDate, ratesPerUsd, closesByAssetCode],
  );

  return {
    market,
    status: result?.status ?? 'loading',
    retry: () => setRetryCount((count) => count + 1),
  };
}

/** Unchanged closes keep their identity, so that a reload does not recalculate every figure. */
function reuseEqualCloses(result: CloseResult, previous: CloseResult | undefined): CloseResult {
  return previous && areClosesEqual(previous.closesByAssetCode, result.closesByAssetCode)
    ? { ...result, closesByAssetCode: previous.closesByAssetCode }
    : result;
}
