import { BASE_CODE } from '../assets/asset';
import { Decimal, ONE } from '../money/decimal';
import type { RatesPerUsd } from '../rates/rateSnapshot';
import type { CalendarDate } from '../time/calendarDate';
import { type Close, type ClosesByAssetCode, findCloseForDate } from './close';

export interface MarketData {
  /** The device's local date. */
  currentDate: CalendarDate;
  /** The snapshot's rates; empty before the first download. */
  ratesPerUsd: RatesPerUsd;
  closesByAssetCode: ClosesByAssetCode;
}

export interface DatedConversion {
  sourceCode: string;
  targetCode: string;
  date: CalendarDate;
  /** Selects an asset's close. The default looks back 7 days. */
  findClose?: (closes: readonly Close[], date: CalendarDate) => Close | undefined;
}

/** `units` of an asset are worth `usd` dollars. A ratio holds a close or a rate without rounding. */
interface UsdPrice {
  usd: Decimal;
  units: Decimal;
}

/**
 * Converts `amount` at the closes for `conversion.date`. The current date takes the snapshot, for
 * each asset that it has. Returns null if the result depends on a missing rate.
 */
export function convertOnDate(
  amount: Decimal,
  conversion: DatedConversion,
  market: MarketData,
): Decimal | null {
  if (conversion.sourceCode === conversion.targetCode || amount.isZero()) return amount;
  const source = findUsdPrice(conversion.sourceCode, conversion, market);
  const target = findUsdPrice(conversion.targetCode, conversion, market);
  if (!source || !target) return null;

  // Dividing last keeps a result that lies exactly on a rounding boundary exact.
  const dividend = multiplyFactors(amount, multiplyFactors(source.usd, target.units));
  const divisor = multiplyFactors(source.units, target.usd);
  return divisor === ONE ? dividend : dividend.div(divisor);
}

/** Returns the units of `quoteCode` per unit of `baseCode` on `date`. */
export function getPairRateOnDate(
  baseCode: string,
  quoteCode: string,
  date: CalendarDate,
  market: MarketData,
): Decimal | null {
  return convertOnDate(ONE, { sourceCode: baseCode, targetCode: quoteCode, date }, market);
}

function findUsdPrice(
  assetCode: string,
  { date, findClose = findCloseForDate }: DatedConversion,
  market: MarketData,
): UsdPrice | undefined {
  if (assetCode === BASE_CODE) return { usd: ONE, units: ONE };
  // A stored date is later than `currentDate` after the device moves to an earlier time zone.
  const rate = date >= market.currentDate ? market.ratesPerUsd[assetCode] : undefined;
  if (rate) return { usd: ONE, units: rate };
  const close = findClose(market.closesByAssetCode[assetCode] ?? [], date);
  return close && { usd: new Decimal(close.close), units: ONE };
}

/** Skips the constant `ONE`, which is at least half of every `UsdPrice`. */
function multiplyFactors(first: Decimal, second: Decimal): Decimal {
  if (first === ONE) return second;
  return second === ONE ? first : first.times(second);
}
