import { useMemo } from 'react';
import type { CloseRequest } from '../../domain/history/closeRequest';
import { getPreviousCloseDate } from '../../domain/portfolio/calculateDailyChange';
import type { ValuationContext } from '../../domain/portfolio/valuation';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useRatesPerUsd } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';
import { type CloseQuery, useCloses } from '../../providers/useCloses';
import { useCurrentDate } from '../../providers/useCurrentDate';

export interface Valuation extends Omit<CloseQuery, 'market'> {
  /** Until `hasReadCache`, it holds only the snapshot, which is enough for a total. */
  context: ValuationContext;
  hasReadCache: boolean;
}

export function useValuation(currencyCode: string, request: CloseRequest): Valuation {
  const currentDate = useCurrentDate();
  const ratesPerUsd = useRatesPerUsd();
  const { market, status, retry } = useCloses(request);
  const context = useMemo(
    () => ({ currencyCode, currentDate, ratesPerUsd, closesByAssetCode: {}, ...market }),
    [currencyCode, currentDate, ratesPerUsd, market],
  );
  return { context, hasReadCache: market !== null, status, retry };
}

export function usePreviousCloseDate(): CalendarDate {
  const currentDate = useCurrentDate();
  const lastRefreshAt = useStoreState('rates', (state) => state.snapshot?.lastRefreshAt);
  return getPreviousCloseDate(currentDate, lastRefreshAt ?? new Date(currentDate));
}
