import { useMemo } from 'react';
import { calculatePairSeries, type PairSeries } from '../domain/history/calculatePairSeries';
import { type ChartRange, getRangeStartDate } from '../domain/history/chartRange';
import { type CloseQuery, useCloses } from './useCloses';
import { useCurrentDate } from './useCurrentDate';

export interface PairSeriesQuery extends CloseQuery {
  /** Null while loading, and when there are too few points for a chart. */
  series: PairSeries | null;
}

/** Returns the units of `quoteCode` per unit of `baseCode` over `range`. */
export function usePairSeries(
  baseCode: string,
  quoteCode: string,
  range: ChartRange,
): PairSeriesQuery {
  const startDate = getRangeStartDate(range, useCurrentDate());
  const { market, status, retry } = useCloses({
    // Sorted, so that the inverse pair makes the same request.
    ranges: [baseCode, quoteCode].sort().map((assetCode) => ({ assetCode, startDate })),
  });
  const series = useMemo(
    () => market && calculatePairSeries(baseCode, quoteCode, range, market),
    [baseCode, quoteCode, range, market],
  );
  return { series, market, status, retry };
}
