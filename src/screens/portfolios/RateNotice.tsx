import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { useManualRefresh } from '../../components/useManualRefresh';
import { getHeldAssetCodes } from '../../domain/portfolio/ledger';
import { useStoreState } from '../../providers/stores';
import type { TotalFigures } from './usePortfolioFigures';

/** Shows while the rates of a total are missing or stale. */
export function RateNotice({ figures }: { figures: TotalFigures }): ReactNode {
  const { ledgers, valuation } = figures;
  const { t } = useTranslation();
  const { requestRefresh } = useManualRefresh();
  const hasSnapshot = useStoreState('rates', (state) => state.snapshot !== null);

  return hasSnapshot ? (
    <StaleRatesBanner
      assetCodes={[valuation.context.currencyCode, ...getHeldAssetCodes(ledgers)]}
    />
  ) : (
    <Banner
      icon="cloud-download-outline"
      message={t('converter.rates.needed.title')}
      action={{ title: t('common.retry'), onPress: requestRefresh }}
    />
  );
}
