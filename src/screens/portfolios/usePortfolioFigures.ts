import { useMemo } from 'react';
import { getUsableCurrency } from '../../domain/entitlement/tier';
import type { Change } from '../../domain/history/change';
import { calculateDailyChange } from '../../domain/portfolio/calculateDailyChange';
import { calculateLedgerHoldings, type Holding } from '../../domain/portfolio/calculateHoldings';
import { calculatePositions, type Position } from '../../domain/portfolio/calculatePositions';
import type { Ledger } from '../../domain/portfolio/ledger';
import { getHoldingCloseRequest } from '../../domain/portfolio/requiredCloses';
import {
  calculateTotalProfit,
  calculateTotalValue,
  partitionLedgers,
  type TierLedgers,
  type TotalProfit,
  type TotalValue,
} from '../../domain/portfolio/totals';
import { useTier } from '../../providers/selectors';
import { getCachedCostBasis } from './getCachedCostBasis';
import { usePreviousCloseDate, useValuation, type Valuation } from './useValuation';

const UNAVAILABLE_PROFIT: TotalProfit = { unrealized: null, realized: null };

/** The figures of one portfolio or of several. */
export interface TotalFigures extends TierLedgers {
  valuation: Valuation;
  total: TotalValue;
  dailyChange: Change | null;
}

export interface PortfolioFigures extends TotalFigures {
  positions: Position[];
  /** Null until the cached closes have been read. `total` and `positions` do not wait for them. */
  holdings: Holding[] | null;
  profit: TotalProfit;
}

/** Values `allLedgers`, which belong to one portfolio, in that portfolio's own currency. */
export function usePortfolioFigures(
  allLedgers: readonly Ledger[],
  displayCurrency: string,
): PortfolioFigures {
  const tier = useTier();
  const previousCloseDate = usePreviousCloseDate();
  const currencyCode = getUsableCurrency(tier, displayCurrency);

  const { ledgers, lockedLedgers } = useMemo(
    () => partitionLedgers(allLedgers, tier),
    [allLedgers, tier],
  );
  const request = useMemo(
    () => getHoldingCloseRequest(ledgers, currencyCode, previousCloseDate),
    [ledgers, currencyCode, previousCloseDate],
  );
  const valuation = useValuation(currencyCode, request);
  const { context, hasReadCache } = valuation;
  const figures = useMemo(() => {
    const holdings = hasReadCache
      ? calculateLedgerHoldings(ledgers, context, getCachedCostBasis)
      : null;
    return {
      total: calculateTotalValue(ledgers, context),
      dailyChange: calculateDailyChange(ledgers, previousCloseDate, context),
      positions: holdings ?? calculatePositions(ledgers, context),
      holdings,
      profit: holdings ? calculateTotalProfit(holdings) : UNAVAILABLE_PROFIT,
    };
  }, [hasReadCache, ledgers, previousCloseDate, context]);

  return { ledgers, lockedLedgers, valuation, ...figures };
}
