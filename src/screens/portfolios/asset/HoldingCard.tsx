import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { UNAVAILABLE_TEXT } from '../../../domain/money/formatAmount';
import { isHeld, type Ledger } from '../../../domain/portfolio/ledger';
import { calculateTotalProfit } from '../../../domain/portfolio/totals';
import { useFormatter } from '../../../providers/formatter';
import { ChangeFigure } from '../ChangeFigure';
import { ChangeRows } from '../ChangeRows';
import { FigureRow } from '../FigureRow';
import { useFormatUnits } from '../useFormatUnits';
import type { PortfolioFigures } from '../usePortfolioFigures';

interface HoldingCardProps {
  ledger: Ledger;
  /** The figures of `ledger` alone. */
  figures: PortfolioFigures;
}

export function HoldingCard({ ledger, figures }: HoldingCardProps): ReactNode {
  const { holdings, total, valuation } = figures;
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
            <Text variant="label">
              {avgPrice ? formatUnitPrice(avgPrice, currencyCode) : UNAVAILABLE_TEXT}
            </Text>
          </FigureRow>
          <FigureRow label={t('portfolios.figures.profit')}>
            <ChangeFigure
              change={holdings && calculateTotalProfit(holdings).unrealized}
              valuation={valuation}
            />
          </FigureRow>
        </>
      )}
      <ChangeRows figures={figures} />
    </ListCard>
  );
}
