import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { isBreakEven } from '../../../domain/portfolio/totals';
import { ChangeFigure } from '../ChangeFigure';
import type { PortfolioFigures } from '../usePortfolioFigures';

export function UnrealizedProfit({ figures }: { figures: PortfolioFigures }): ReactNode {
  const { t } = useTranslation();
  const profit = figures.profit.unrealized;
  if (profit && isBreakEven(profit)) {
    return (
      <Text variant="label" color="textSecondary">
        {t('portfolios.detail.breakEven')}
      </Text>
    );
  }

  return (
    <ChangeFigure
      change={profit}
      valuation={figures.valuation}
      suffix={t(`portfolios.detail.${profit?.amount.isNegative() ? 'loss' : 'profit'}`)}
      unavailableText={t('portfolios.detail.profitUnavailable')}
    />
  );
}
