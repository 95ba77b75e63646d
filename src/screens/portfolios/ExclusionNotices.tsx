import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { getHeldAssetCodes } from '../../domain/portfolio/ledger';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import type { TotalFigures } from './usePortfolioFigures';

/** The banners that name the assets which a total excludes. */
export function ExclusionNotices({ figures }: { figures: TotalFigures }): ReactNode {
  const { lockedLedgers, total, valuation } = figures;
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const lockedCount = getHeldAssetCodes(lockedLedgers).length;
  const hasUnpricedAssets = valuation.status !== 'loading' && total.unpricedAssetCodes.length > 0;

  return (
    <>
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
