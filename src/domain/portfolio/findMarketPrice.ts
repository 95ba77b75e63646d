import { BASE_CODE } from '../assets/asset';
import { findCloseForDate } from '../history/close';
import { getPairRateOnDate, type MarketData } from '../history/marketData';
import type { Decimal } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import type { Purchase } from './purchase';

/** The significant digits of a suggested price. */
export const MIN_PRICE_DIGITS = 7;
const MIN_DECIMALS = 2;

export type PriceQuery = Pick<Purchase, 'assetCode' | 'priceCurrency' | 'date'>;

export interface MarketPrice {
  /** Rounded to a length that the user can read and edit. */
  unitPrice: Decimal;
  /** The date of the older of the closes used, or null if none was needed. */
  closeDate: CalendarDate | null;
}

/** Returns the price that the Purchase Editor suggests, or null without a rate for the date. */
export function findMarketPrice(query: PriceQuery, market: MarketData): MarketPrice | null {
  const { assetCode, priceCurrency, date } = query;
  const rate = getPairRateOnDate(assetCode, priceCurrency, date, market);
  if (!rate) return null;

  const [closeDate = null] = getCodesNeedingClose(query, market)
    .flatMap((code) => findCloseForDate(market.closesByAssetCode[code] ?? [], date)?.date ?? [])
    .sort();
  const decimals = Math.max(MIN_DECIMALS, MIN_PRICE_DIGITS - 1 - (rate.e ?? 0));
  return { unitPrice: rate.decimalPlaces(decimals), closeDate };
}

/** Returns the codes of `query` that the snapshot does not price on its date. */
export function getCodesNeedingClose(
  { assetCode, priceCurrency, date }: PriceQuery,
  { currentDate, ratesPerUsd }: Omit<MarketData, 'closesByAssetCode'>,
): string[] {
  if (assetCode === priceCurrency) return [];
  return [assetCode, priceCurrency].filter(
    (code) => code !== BASE_CODE && (date < currentDate || !ratesPerUsd[code]),
  );
}
