import { type Decimal, ZERO } from '../money/decimal';
import { addAmounts, subtractAmounts } from './amounts';
import { calculateCashFlow, type CashFlow } from './cashFlow';
import { isSale, type Ledger } from './ledger';
import type { ValuationContext } from './valuation';

/** A figure is null if it depends on a purchase that has no rate for its date. */
export interface CostBasis {
  /** What the quantity still held cost, with fees. */
  cost: Decimal | null;
  /** Also null once the holding is sold in full. */
  avgPrice: Decimal | null;
  /** The proceeds of all sales, less what the quantity sold cost. */
  realizedPnl: Decimal | null;
  /** One per ledger entry. */
  cashFlows: CashFlow[];
}

/** Applies the moving average method: a sale keeps the average, and a full sale resets it. */
export function calculateCostBasis(ledger: Ledger, context: ValuationContext): CostBasis {
  const cashFlows: CashFlow[] = [];
  let cost: Decimal | null = ZERO;
  let realizedPnl: Decimal | null = ZERO;
  // The average stays a ratio, so that no cost is derived from a rounded price.
  let costAfterLastBuy: Decimal | null = ZERO;
  let quantityAfterLastBuy = ZERO;

  for (const { record, heldQuantity } of ledger.entries) {
    const cashFlow = calculateCashFlow(record, context);
    cashFlows.push(cashFlow);

    if (isSale(record)) {
      const costLessProceeds = addAmounts(cost, cashFlow.amount);
      cost = heldQuantity.isZero()
        ? ZERO
        : costAfterLastBuy && costAfterLastBuy.times(heldQuantity).div(quantityAfterLastBuy);
      realizedPnl = addAmounts(realizedPnl, subtractAmounts(cost, costLessProceeds));
    } else {
      cost = addAmounts(cost, cashFlow.amount);
      costAfterLastBuy = cost;
      quantityAfterLastBuy = heldQuantity;
    }
  }

  const avgPrice = ledger.quantity.isZero()
    ? null
    : costAfterLastBuy && costAfterLastBuy.div(quantityAfterLastBuy);
  return { cost, avgPrice, realizedPnl, cashFlows };
}
