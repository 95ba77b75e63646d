import { BASE_CODE } from '../assets/asset';
import { type ClosesByAssetCode, findCloseForDate } from '../history/close';
import { Decimal, ONE } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import type { CurrencyPair } from './currencyPair';

export interface PastRates {
  /** Amounts of equal worth, which `convertAmount` takes in place of the snapshot's rates. */
  rates: Record<string, Decimal>;
  /** Earlier than the requested date for an asset that has no close on it, as on a Sunday. */
  closeDateByCode: Record<string, CalendarDate>;
}

/** Returns the rates at the closes for `date`. An asset without such a close is omitted. */
export function getPastRates(date: CalendarDate, closesByAssetCode: ClosesByAssetCode): PastRates {
  const prices = Object.entries({
    ...closesByAssetCode,
    [BASE_CODE]: [{ date, close: '1' }],
  }).flatMap(([code, closes]) => {
    const close = findCloseForDate(closes, date);
    return close ? { code, closeDate: close.date, usd: new Decimal(close.close) } : [];
  });

  // Units per dollar would be rounded. Units per a common multiple of the closes are exact.
  const commonMultiple = prices.reduce(
    (product, { usd }) => product.times(usd.shiftedBy(usd.decimalPlaces() ?? 0)),
    ONE,
  );
  return {
    rates: Object.fromEntries(prices.map(({ code, usd }) => [code, commonMultiple.idiv(usd)])),
    closeDateByCode: Object.fromEntries(prices.map(({ code, closeDate }) => [code, closeDate])),
  };
}

/** Returns the date of the older of the pair's closes, or null if either is missing. */
export function getPairCloseDate(
  pair: CurrencyPair,
  closeDateByCode: PastRates['closeDateByCode'],
): CalendarDate | null {
  const [baseDate, quoteDate] = pair.map((code) => closeDateByCode[code]);
  if (!baseDate || !quoteDate) return null;
  return baseDate < quoteDate ? baseDate : quoteDate;
}
