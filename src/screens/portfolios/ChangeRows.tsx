import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateDailyChange } from '../../domain/portfolio/calculateDailyChange';
import { hasSales, isHeld } from '../../domain/portfolio/ledger';
import { calculateTotalProfit } from '../../domain/portfolio/totals';
import { ChangeFigure } from './ChangeFigure';
import { FigureRow } from './FigureRow';
import type { PortfolioFigures } from './usePortfolioFigures';
import { usePreviousCloseDate } from './useValuation';

/** Today's change while anything is held, and the realized profit once anything is sold. */
export function ChangeRows({ figures }: { figures: PortfolioFigures }): ReactNode {
  const { holdings, ledgers, valuation } = figures;
  const { t } = useTranslation();
  const previousCloseDate = usePreviousCloseDate();
  const dailyChange = useMemo(
    () => calculateDailyChange(ledgers, previousCloseDate, valuation.context),
    [ledgers, previousCloseDate, valuation.context],
  );
  const realizedProfit = holdings && calculateTotalProfit(holdings).realized;

  return (
    <>
      {ledgers.some(isHeld) && (
        <FigureRow label={t('portfolios.figures.today')}>
          <ChangeFigure change={dailyChange} valuation={valuation} />
        </FigureRow>
      )}
      {ledgers.some(hasSales) && (
        <FigureRow label={t('portfolios.figures.realizedProfit')}>
          <ChangeFigure
            change={realizedProfit && { amount: realizedProfit, percentage: null }}
            valuation={valuation}
          />
        </FigureRow>
      )}
    </>
  );
}
