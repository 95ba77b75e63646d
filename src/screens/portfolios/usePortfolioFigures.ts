import { useMemo } from 'react';
import { getUsableCurrency } from '../../domain/entitlement/tier';
import { calculateLedgerHoldings, type Holding } from '../../domain/portfolio/calculateHoldings';
import type { Ledger } from '../../domain/portfolio/ledger';
import { getHoldingCloseRequest } from '../../domain/portfolio/requiredCloses';
import { calculateTotalValue, partitionLedgers } from '../../domain/portfolio/totals';
import { useTier } from '../../providers/selectors';
import type { TotalFigures } from './TotalNotices';
import { usePreviousCloseDate, useValuation } from './useValuation';

export interface PortfolioFigures extends TotalFigures {
  /** Null until the cached closes have been read. `total` does not wait for them. */
  holdings: Holding[] | null;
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
  const total = useMemo(() => calculateTotalValue(ledgers, context), [ledgers, context]);
  const holdings = useMemo(
    () => (hasReadCache ? calculateLedgerHoldings(ledgers, context) : null),
    [hasReadCache, ledgers, context],
  );

  return { ledgers, lockedLedgers, valuation, total, holdings };
}
