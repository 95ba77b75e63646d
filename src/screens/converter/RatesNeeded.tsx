import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Hero } from '../../components/Hero';
import { Logo } from '../../components/Logo';
import { ScrollContent } from '../../components/ScrollContent';
import { useManualRefresh } from '../../components/useManualRefresh';
import { useIsOnline } from '../../providers/selectors';

export function RatesNeeded(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRefreshing, requestRefresh } = useManualRefresh();
  return (
    <>
      <Hero title={<Logo />} />
      <ScrollContent>
        <EmptyState
          illustration="cloud-download"
          hasAssetIcons
          title={t('converter.rates.needed.title')}
          message={t(isOnline ? 'converter.rates.needed.failed' : 'converter.rates.needed.offline')}
        >
          <Button title={t('common.retry')} isBusy={isRefreshing} onPress={requestRefresh} />
        </EmptyState>
      </ScrollContent>
    </>
  );
}
