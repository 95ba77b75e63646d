import { convertOnDate, type MarketData } from '../history/marketData';
import { findLatestItem } from '../history/timeSeries';
import type { Decimal } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import { sumAmounts } from './amounts';
import { getQuantityOnDate, type Ledger } from './ledger';

export interface ValuationContext extends MarketData {
  /** The currency of every calculated figure. */
  currencyCode: string;
}

/**
 * Returns the value of `quantity` on `date`. The latest close is carried forward without limit,
 * so a delisted asset keeps its last one.
 */
export function getMarketValue(
  { assetCode, quantity }: Pick<Ledger, 'assetCode' | 'quantity'>,
  date: CalendarDate,
  context: ValuationContext,
): Decimal | null {
  return convertOnDate(
    quantity,
    { sourceCode: assetCode, targetCode: context.currencyCode, date, findClose: findLatestItem },
    context,
  );
}

/** Returns the exact value of `ledgers` on `date`, or null if a held asset has no rate. */
export function calculateValueOnDate(
  ledgers: readonly Ledger[],
  date: CalendarDate,
  context: ValuationContext,
): Decimal | null {
  const values = ledgers.map((ledger) => {
    const quantity = date < context.currentDate ? getQuantityOnDate(ledger, date) : ledger.quantity;
    return getMarketValue({ assetCode: ledger.assetCode, quantity }, date, context);
  });
  return sumAmounts(values);
}
