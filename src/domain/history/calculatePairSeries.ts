import { BASE_CODE } from '../assets/asset';
import type { Decimal } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import { calculateChange, type Change } from './change';
import { type ChartRange, clampStartDate, getRangeStartDate } from './chartRange';
import { findCloseForDate } from './close';
import { getPairRateOnDate, type MarketData } from './marketData';
import { type ChartPoint, listDates, MIN_CHART_POINT_COUNT } from './timeSeries';

export interface PairSeries {
  /** One per day that has a rate. `getPairRateOnDate` returns a point's exact rate. */
  points: ChartPoint[];
  high: Decimal;
  low: Decimal;
  /** From the first point to the last. */
  change: Change;
}

/**
 * Returns the units of `quoteCode` per unit of `baseCode` over `range`, ending with the snapshot.
 * Returns null if there are too few points for a chart.
 */
export function calculatePairSeries(
  baseCode: string,
  quoteCode: string,
  range: ChartRange,
  market: MarketData,
): PairSeries | null {
  const points = listPairPoints(baseCode, quoteCode, range, market);
  if (points.length < MIN_CHART_POINT_COUNT) return null;

  const getExactRate = ({ date }: ChartPoint): Decimal =>
    getPairRateOnDate(baseCode, quoteCode, date, market)!;
  return {
    points,
    high: getExactRate(points.reduce((high, point) => (point.value > high.value ? point : high))),
    low: getExactRate(points.reduce((low, point) => (point.value < low.value ? point : low))),
    change: calculateChange(getExactRate(points[0]!), getExactRate(points[points.length - 1]!)),
  };
}

function listPairPoints(
  baseCode: string,
  quoteCode: string,
  range: ChartRange,
  market: MarketData,
): ChartPoint[] {
  const { currentDate, closesByAssetCode } = market;
  const pairCloses = [baseCode, quoteCode].map((code) => closesByAssetCode[code] ?? []);
  const startDate = clampStartDate(getRangeStartDate(range, currentDate), pairCloses);
  const points = listDates(startDate ?? currentDate, currentDate).flatMap((date) => {
    const baseClose = findFloatClose(baseCode, date, market);
    const quoteClose = findFloatClose(quoteCode, date, market);
    return baseClose && quoteClose ? { date, value: baseClose / quoteClose } : [];
  });

  const currentRate = getPairRateOnDate(baseCode, quoteCode, currentDate, market);
  return currentRate ? [...points, { date: currentDate, value: currentRate.toNumber() }] : points;
}

function findFloatClose(assetCode: string, date: CalendarDate, market: MarketData): number | null {
  if (assetCode === BASE_CODE) return 1;
  const close = findCloseForDate(market.closesByAssetCode[assetCode] ?? [], date);
  return close ? Number(close.close) : null;
}
