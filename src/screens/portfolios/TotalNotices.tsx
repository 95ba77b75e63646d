import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { useManualRefresh } from '../../components/useManualRefresh';
import { getHeldAssetCodes } from '../../domain/portfolio/ledger';
import { useStoreState } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import type { TotalFigures } from './usePortfolioFigures';

/** The banners that qualify a total: how old its rates are, and what it excludes. */
export function TotalNotices({ figures }: { figures: TotalFigures }): ReactNode {
  const { ledgers, lockedLedgers, total, valuation } = figures;
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { requestRefresh } = useManualRefresh();
  const hasSnapshot = useStoreState('rates', (state) => state.snapshot !== null);
  const lockedCount = getHeldAssetCodes(lockedLedgers).length;
  const hasUnpricedAssets = valuation.status !== 'loading' && total.unpricedAssetCodes.length > 0;

  return (
    <>
      {hasSnapshot ? (
        <StaleRatesBanner
          assetCodes={[valuation.context.currencyCode, ...getHeldAssetCodes(ledgers)]}
        />
      ) : (
        <Banner
          icon="cloud-download-outline"
          message={t('converter.rates.needed.title')}
          action={{ title: t('common.retry'), onPress: requestRefresh }}
        />
      )}
      {hasUnpricedAssets && (
        <Banner
          message={t('portfolios.notices.unpriced', { codes: total.unpricedAssetCodes.join(', ') })}
        />
      )}
      {lockedCount > 0 && (
        <Banner
          icon="lock-closed-outline"
          message={t('portfolios.notices.locked', { count: lockedCount })}
          action={{
            title: t('portfolios.notices.unlock'),
            onPress: () => openPaywall({ kind: 'general' }),
          }}
        />
      )}
    </>
  );
}
