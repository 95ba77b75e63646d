import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { createAmountChange } from '../../../domain/history/change';
import { UNAVAILABLE_TEXT } from '../../../domain/money/formatAmount';
import { hasSales, isHeld, type Ledger } from '../../../domain/portfolio/ledger';
import { useFormatter } from '../../../providers/formatter';
import { ChangeFigure } from '../ChangeFigure';
import { FigureSkeleton } from '../FigureSkeleton';
import { useFormatUnits } from '../useFormatUnits';
import type { PortfolioFigures } from '../usePortfolioFigures';
import { FigureRow } from './FigureRow';

interface HoldingCardProps {
  ledger: Ledger;
  /** The figures of `ledger` alone. */
  figures: PortfolioFigures;
}

export function HoldingCard({ ledger, figures }: HoldingCardProps): ReactNode {
  const { dailyChange, holdings, profit, total, valuation } = figures;
  const { currencyCode } = valuation.context;
  const { t } = useTranslation();
  const { formatMoney, formatUnitPrice } = useFormatter();
  const formatUnits = useFormatUnits();
  const avgPrice = holdings?.[0]?.avgPrice;

  return (
    <ListCard>
      <FigureRow label={t('portfolios.figures.quantity')}>
        <Text variant="label">{formatUnits(ledger.quantity, ledger.assetCode)}</Text>
      </FigureRow>
      {isHeld(ledger) && (
        <>
          <FigureRow label={t('portfolios.figures.value')}>
            <Text variant="label">
              {total.value ? formatMoney(total.value, currencyCode) : UNAVAILABLE_TEXT}
            </Text>
          </FigureRow>
          <FigureRow label={t('portfolios.figures.averagePrice')}>
            {!avgPrice && valuation.status === 'loading' ? (
              <FigureSkeleton />
            ) : (
              <Text variant="label">
                {avgPrice ? formatUnitPrice(avgPrice, currencyCode) : UNAVAILABLE_TEXT}
              </Text>
            )}
          </FigureRow>
          <FigureRow label={t('portfolios.figures.profit')}>
            <ChangeFigure change={profit.unrealized} valuation={valuation} />
          </FigureRow>
          <FigureRow label={t('portfolios.figures.today')}>
            <ChangeFigure change={dailyChange} valuation={valuation} />
          </FigureRow>
        </>
      )}
      {hasSales(ledger) && (
        <FigureRow label={t('portfolios.figures.realizedProfit')}>
          <ChangeFigure change={createAmountChange(profit.realized)} valuation={valuation} />
        </FigureRow>
      )}
    </ListCard>
  );
}
