import { canUseAsset, type Tier } from '../entitlement/tier';
import { calculateChange, type Change } from '../history/change';
import { Decimal } from '../money/decimal';
import { sumAmounts } from './amounts';
import type { Holding } from './calculateHoldings';
import { MIN_PRICE_DIGITS } from './findMarketPrice';
import { isHeld, type Ledger } from './ledger';
import { getMarketValue, type ValuationContext } from './valuation';

/** The largest rounding error of a suggested price: half a unit of its last digit. */
const MAX_ROUNDING_PERCENTAGE = new Decimal(50).shiftedBy(1 - MIN_PRICE_DIGITS);

export interface TierLedgers {
  /** The input of every total and chart. */
  ledgers: Ledger[];
  /** Listed read-only, without a value. */
  lockedLedgers: Ledger[];
}

export interface TotalValue {
  /** Null if assets are held and none of them can be valued. */
  value: Decimal | null;
  /** The held assets that `value` excludes for lack of a rate or a close. */
  unpricedAssetCodes: string[];
}

/** A profit is null if it is unavailable for any holding, because a partial sum would mislead. */
export interface TotalProfit {
  unrealized: Change | null;
  realized: Decimal | null;
}

export function partitionLedgers(allLedgers: readonly Ledger[], tier: Tier): TierLedgers {
  return {
    ledgers: allLedgers.filter(({ assetCode }) => canUseAsset(tier, assetCode)),
    lockedLedgers: allLedgers.filter(({ assetCode }) => !canUseAsset(tier, assetCode)),
  };
}

/** For a combined total, `ledgers` may be the concatenated ledgers of several portfolios. */
export function calculateTotalValue(
  ledgers: readonly Ledger[],
  context: ValuationContext,
): TotalValue {
  const values: Decimal[] = [];
  const unpricedAssetCodes = new Set<string>();
  for (const ledger of ledgers.filter(isHeld)) {
    const value = getMarketValue(ledger, context.currentDate, context);
    if (value) values.push(value);
    else unpricedAssetCodes.add(ledger.assetCode);
  }

  const isUnavailable = values.length === 0 && unpricedAssetCodes.size > 0;
  return {
    value: isUnavailable ? null : sumAmounts(values),
    unpricedAssetCodes: [...unpricedAssetCodes],
  };
}

export function calculateTotalProfit(holdings: readonly Holding[]): TotalProfit {
  const cost = sumAmounts(holdings.map((holding) => holding.cost));
  const value = sumAmounts(holdings.map((holding) => holding.value));
  return {
    unrealized: cost && value && calculateChange(cost, value),
    realized: sumAmounts(holdings.map((holding) => holding.realizedPnl)),
  };
}

/** Returns whether a profit or loss is no larger than that of a purchase at the suggested price. */
export function isBreakEven({ amount, percentage }: Change): boolean {
  return percentage?.abs().isLessThanOrEqualTo(MAX_ROUNDING_PERCENTAGE) ?? amount.isZero();
}
