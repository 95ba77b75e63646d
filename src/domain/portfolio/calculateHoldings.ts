import type { Decimal } from '../money/decimal';
import { subtractAmounts } from './amounts';
import { calculateCostBasis, type CostBasis } from './calculateCostBasis';
import { calculatePositions, type Position } from './calculatePositions';
import { buildLedgers, type Ledger } from './ledger';
import type { Purchase } from './purchase';
import type { ValuationContext } from './valuation';

export interface Holding extends Position, CostBasis {
  /** Unrealized profit. */
  pnl: Decimal | null;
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
  getCostBasis = calculateCostBasis,
): Holding[] {
  return calculatePositions(ledgers, context).map((position) => {
    const costBasis = getCostBasis(position, context);
    return { ...position, ...costBasis, pnl: subtractAmounts(position.value, costBasis.cost) };
  });
}
