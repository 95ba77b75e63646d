import { BASE_CODE } from '../assets/asset';
import { calculateChange, type Change } from '../history/change';
import { findCloseForDate } from '../history/close';
import { Decimal } from '../money/decimal';
import { addCalendarDays, type CalendarDate, getUtcDate } from '../time/calendarDate';
import { sumAmounts } from './amounts';
import { getQuantityOnDate, type Ledger } from './ledger';
import { calculateTotalValue } from './totals';
import { getMarketValue, type ValuationContext } from './valuation';

/**
 * Returns the date of the close that today's change starts from. It precedes the snapshot, which
 * may be a day old: comparing with a later close would reverse the sign of the move.
 */
export function getPreviousCloseDate(currentDate: CalendarDate, lastRefreshAt: Date): CalendarDate {
  const snapshotDate = getUtcDate(lastRefreshAt);
  return addCalendarDays(snapshotDate < currentDate ? snapshotDate : currentDate, -1);
}

/**
 * Returns the price move of the quantities held both on `previousCloseDate` and now, so that a buy
 * is not a gain and a sale is not a loss. It excludes the assets that the total excludes, and is
 * null if a recent close is missing.
 */
export function calculateDailyChange(
  ledgers: readonly Ledger[],
  previousCloseDate: CalendarDate,
  context: ValuationContext,
): Change | null {
  const total = calculateTotalValue(ledgers, context);
  const positions = ledgers
    .filter(({ assetCode }) => !total.unpricedAssetCodes.includes(assetCode))
    .map((ledger) => ({
      assetCode: ledger.assetCode,
      quantity: Decimal.min(ledger.quantity, getQuantityOnDate(ledger, previousCloseDate)),
    }))
    .filter(({ quantity }) => !quantity.isZero());
  const hasRecentCloses = positions.every(({ assetCode }) =>
    hasRecentPairCloses(assetCode, previousCloseDate, context),
  );
  if (total.value === null || !hasRecentCloses) return null;

  const sumValues = (date: CalendarDate): Decimal | null =>
    sumAmounts(positions.map((position) => getMarketValue(position, date, context)));
  const previousValue = sumValues(previousCloseDate);
  const currentValue = sumValues(context.currentDate);
  return previousValue && currentValue && calculateChange(previousValue, currentValue);
}

/** A code outside the snapshot needs no recent close: its last one values it on both dates. */
function hasRecentPairCloses(
  assetCode: string,
  date: CalendarDate,
  { currencyCode, ratesPerUsd, closesByAssetCode }: ValuationContext,
): boolean {
  if (assetCode === currencyCode) return true;
  return [assetCode, currencyCode]
    .filter((code) => code !== BASE_CODE && ratesPerUsd[code])
    .every((code) => findCloseForDate(closesByAssetCode[code] ?? [], date));
}
