import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { PortfolioFigures } from './usePortfolioFigures';

/** Explains why an average price or a profit is unavailable. */
export function CostNotice({ figures }: { figures: PortfolioFigures }): ReactNode {
  const { t } = useTranslation();
  const { status, retry } = figures.valuation;
  const lacksRate = figures.holdings?.some(({ cost, realizedPnl }) => !cost || !realizedPnl);
  if (status === 'loading' || !lacksRate) return null;

  return (
    <Banner
      icon="information-circle-outline"
      message={t(`portfolios.notices.missingCost.${status}`)}
      action={status === 'failed' ? { title: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
