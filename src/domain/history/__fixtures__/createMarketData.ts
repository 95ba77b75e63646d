import { Decimal, ONE } from '../../money/decimal';
import { addCalendarDays, type CalendarDate } from '../../time/calendarDate';
import type { Close } from '../close';
import type { MarketData } from '../marketData';

export const CURRENT_DAY = 20;

type CloseByDay = Record<number, string | number>;

export interface MarketOptions {
  /** Units per USD. */
  rates?: Record<string, string | number>;
  /** USD per unit. */
  closes?: Record<string, CloseByDay>;
  currentDay?: number;
}

/** Returns `day` of January 2025, in which day 3 is a Friday. */
export function getDate(day: number): CalendarDate {
  return addCalendarDays('2025-01-01', day - 1);
}

export function createCloses(closeByDay: CloseByDay): Close[] {
  return Object.entries(closeByDay).map(([day, close]) => ({
    date: getDate(Number(day)),
    close: String(close),
  }));
}

export function createMarketData(options: MarketOptions = {}): MarketData {
  const { rates = {}, closes = {}, currentDay = CURRENT_DAY } = options;
  const market: MarketData = {
    currentDate: getDate(currentDay),
    ratesPerUsd: { USD: ONE },
    closesByAssetCode: {},
  };
  for (const [code, rate] of Object.entries(rates)) market.ratesPerUsd[code] = new Decimal(rate);
  for (const [code, closeByDay] of Object.entries(closes)) {
    market.closesByAssetCode[code] = createCloses(closeByDay);
  }
  return market;
}
