import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Hero } from '../../../components/Hero';
import { ScrollContent } from '../../../components/ScrollContent';
import { Skeleton } from '../../../components/Skeleton';
import { useStoreActions, useStoreState } from '../../../providers/stores';
import { useTheme } from '../../../providers/theme';

/** The tab while its portfolios are being read, and after that fails. */
export function PortfoliosFallback(): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { loadPortfolios } = useStoreActions('portfolios');
  const hasLoadFailed = useStoreState('portfolios', (state) => state.hasLoadFailed);
  return (
    <>
      <Hero title={t('common.tabs.Portfolios')} />
      <ScrollContent>
        {hasLoadFailed ? (
          <EmptyState
            illustration="alert-circle"
            title={t('portfolios.loadFailed.title')}
            message={t('portfolios.loadFailed.message')}
          >
            <Button title={t('common.retry')} onPress={loadPortfolios} />
          </EmptyState>
        ) : (
          <View accessible role="progressbar" aria-label={t('common.loading')} style={tw`gap-3`}>
            <Skeleton style={tw`h-31 rounded-card`} />
            <Skeleton style={tw`h-31 rounded-card`} />
            <Skeleton style={tw`h-31 rounded-card`} />
          </View>
        )}
      </ScrollContent>
    </>
  );
}
