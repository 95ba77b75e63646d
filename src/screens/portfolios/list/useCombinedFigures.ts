import { useMemo } from 'react';
import { calculateDailyChange } from '../../../domain/portfolio/calculateDailyChange';
import { getValueCloseRanges } from '../../../domain/portfolio/requiredCloses';
import { getSummaryStartDate } from '../../../domain/portfolio/summarizePortfolio';
import { calculateTotalValue, partitionLedgers } from '../../../domain/portfolio/totals';
import { useDisplayCurrency, useTier } from '../../../providers/selectors';
import { useCurrentDate } from '../../../providers/useCurrentDate';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import type { TotalFigures } from '../usePortfolioFigures';
import { usePreviousCloseDate, useValuation } from '../useValuation';

/** Values all `portfolios` in the display currency. Its `valuation` also serves each card. */
export function useCombinedFigures(portfolios: readonly LoadedPortfolio[]): TotalFigures {
  const tier = useTier();
  const currencyCode = useDisplayCurrency();
  const previousCloseDate = usePreviousCloseDate();
  const startDate = getSummaryStartDate(useCurrentDate(), previousCloseDate);

  const { ledgers, lockedLedgers } = useMemo(() => {
    const allLedgers = portfolios.flatMap((portfolio) => portfolio.ledgers);
    return partitionLedgers(allLedgers, tier);
  }, [portfolios, tier]);
  const request = useMemo(
    () => ({ ranges: getValueCloseRanges(ledgers, currencyCode, startDate) }),
    [ledgers, currencyCode, startDate],
  );
  const valuation = useValuation(currencyCode, request);
  const { context } = valuation;
  const totals = useMemo(
    () => ({
      total: calculateTotalValue(ledgers, context),
      dailyChange: calculateDailyChange(ledgers, previousCloseDate, context),
    }),
    [ledgers, previousCloseDate, context],
  );

  return { ledgers, lockedLedgers, valuation, ...totals };
}
