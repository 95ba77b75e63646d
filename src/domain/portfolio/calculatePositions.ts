import { BASE_CODE } from '../assets/asset';
import { findLatestItem } from '../history/timeSeries';
import { type Decimal, ZERO } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import type { Ledger } from './ledger';
import { getMarketValue, type ValuationContext } from './valuation';

/** The part of a holding that does not depend on what its purchases cost. */
export interface Position extends Ledger {
  /** Null if the asset or the portfolio's currency has neither a rate nor a close. */
  value: Decimal | null;
  /** The date of the close that `value` uses because the snapshot lacks the asset, or null. */
  lastCloseDate: CalendarDate | null;
}

/** Returns one position per ledger, largest value first. An asset in the snapshot needs no close. */
export function calculatePositions(
  ledgers: readonly Ledger[],
  context: ValuationContext,
): Position[] {
  return ledgers
    .map((ledger) => ({
      ...ledger,
      value: getMarketValue(ledger, context.currentDate, context),
      lastCloseDate: getLastCloseDate(ledger.assetCode, context),
    }))
    .sort(compareByValueDescending);
}

export function compareByValueDescending(
  first: Pick<Position, 'assetCode' | 'value'>,
  second: Pick<Position, 'assetCode' | 'value'>,
): number {
  const valueOrder = (second.value ?? ZERO).comparedTo(first.value ?? ZERO);
  return valueOrder || (first.assetCode < second.assetCode ? -1 : 1);
}

function getLastCloseDate(assetCode: string, context: ValuationContext): CalendarDate | null {
  const { currencyCode, currentDate, ratesPerUsd, closesByAssetCode } = context;
  if (assetCode === BASE_CODE || assetCode === currencyCode || ratesPerUsd[assetCode]) return null;
  return findLatestItem(closesByAssetCode[assetCode] ?? [], currentDate)?.date ?? null;
}
