import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from './Banner';
import { useManualRefresh } from './useManualRefresh';
import { useRateStatus } from './useRateStatus';

/** Shows when offline, after a failed refresh, and when a rate of `assetCodes` is outdated. */
export function StaleRatesBanner({ assetCodes }: { assetCodes: readonly string[] }): ReactNode {
  const { t } = useTranslation();
  const { requestRefresh } = useManualRefresh();
  const status = useRateStatus(assetCodes);
  if (!status?.staleCause) return null;

  const retryAction = { title: t('common.retry'), onPress: requestRefresh };
  return (
    <Banner
      icon={status.staleCause === 'outdated' ? 'time-outline' : 'cloud-offline-outline'}
      message={`${t(`converter.rates.stale.${status.staleCause}`)} ${status.ageText}`}
      action={status.staleCause === 'failed' ? retryAction : undefined}
    />
  );
}
