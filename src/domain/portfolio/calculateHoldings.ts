import { BASE_CODE } from '../assets/asset';
import { findLatestItem } from '../history/timeSeries';
import { type Decimal, ZERO } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import { calculateCostBasis, type CostBasis } from './calculateCostBasis';
import { buildLedgers, type Ledger } from './ledger';
import type { Purchase } from './purchase';
import { getMarketValue, type ValuationContext } from './valuation';

export interface Holding extends Ledger, CostBasis {
  /** Null if the asset or the portfolio's currency has neither a rate nor a close. */
  value: Decimal | null;
  /** Unrealized profit. */
  pnl: Decimal | null;
  /** The date of the close that `value` uses because the snapshot lacks the asset, or null. */
  lastCloseDate: CalendarDate | null;
}

export interface HoldingsInput extends ValuationContext {
  /** One portfolio's purchases, in entry order. */
  purchases: readonly Purchase[];
}

/**
 * Returns one holding per asset, largest value first. An asset sold in full remains, with a zero
 * quantity, because it has realized profit and history.
 */
export function calculateHoldings({ purchases, ...context }: HoldingsInput): Holding[] {
  return calculateLedgerHoldings(buildLedgers(purchases), context);
}

/** Equivalent to `calculateHoldings`, for ledgers that are already built. */
export function calculateLedgerHoldings(
  ledgers: readonly Ledger[],
  context: ValuationContext,
): Holding[] {
  return ledgers.map((ledger) => calculateHolding(ledger, context)).sort(compareByValueDescending);
}

export function compareByValueDescending(
  first: Pick<Holding, 'assetCode' | 'value'>,
  second: Pick<Holding, 'assetCode' | 'value'>,
): number {
  const valueOrder = (second.value ?? ZERO).comparedTo(first.value ?? ZERO);
  return valueOrder || (first.assetCode < second.assetCode ? -1 : 1);
}

function calculateHolding(ledger: Ledger, context: ValuationContext): Holding {
  const costBasis = calculateCostBasis(ledger, context);
  const value = getMarketValue(ledger, context.currentDate, context);
  return {
    ...ledger,
    ...costBasis,
    value,
    pnl: value && costBasis.cost && value.minus(costBasis.cost),
    lastCloseDate: getLastCloseDate(ledger.assetCode, context),
  };
}

function getLastCloseDate(assetCode: string, context: ValuationContext): CalendarDate | null {
  const { currencyCode, currentDate, ratesPerUsd, closesByAssetCode } = context;
  if (assetCode === BASE_CODE || assetCode === currencyCode || ratesPerUsd[assetCode]) return null;
  return findLatestItem(closesByAssetCode[assetCode] ?? [], currentDate)?.date ?? null;
}
