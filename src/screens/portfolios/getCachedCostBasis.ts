import { shallow } from 'zustand/shallow';
import { calculateCostBasis, type CostBasis } from '../../domain/portfolio/calculateCostBasis';
import type { Ledger } from '../../domain/portfolio/ledger';
import type { ValuationContext } from '../../domain/portfolio/valuation';

const cache = new WeakMap<Ledger['entries'], { context: ValuationContext; costBasis: CostBasis }>();

/** Memoizes `calculateCostBasis`, so that saving a purchase recalculates only its own asset. */
export function getCachedCostBasis(ledger: Ledger, context: ValuationContext): CostBasis {
  const cached = cache.get(ledger.entries);
  if (cached && shallow(cached.context, context)) return cached.costBasis;

  const costBasis = calculateCostBasis(ledger, context);
  cache.set(ledger.entries, { context, costBasis });
  return costBasis;
}
