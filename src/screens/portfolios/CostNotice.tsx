import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { findMissingCost } from '../../domain/portfolio/findMissingCost';
import { useFormatter } from '../../providers/formatter';
import type { PortfolioFigures } from './usePortfolioFigures';

/** Explains why an average price or a profit is unavailable. */
export function CostNotice({ figures }: { figures: PortfolioFigures }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { status, retry } = figures.valuation;
  const missingCost = findMissingCost(figures.holdings ?? []);
  if (status === 'loading' || !missingCost) return null;

  const { assetCode: code, date } = missingCost;
  return (
    <Banner
      icon="information-circle-outline"
      message={t(`portfolios.notices.missingCost.${status}`, { code, date: formatDate(date) })}
      action={status === 'failed' ? { title: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
