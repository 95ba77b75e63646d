import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { DonutChart } from '../../../components/charts/DonutChart';
import { useAppNavigation } from '../../../providers/navigation';
import { PortfoliosHero } from './PortfoliosHero';

const ILLUSTRATION_SHARES = [68, 21, 11];

export function NoPortfolios({ onAdd }: { onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <PortfoliosHero hasPortfolios={false} onAdd={onAdd} />
      <ScrollContent>
        <EmptyState
          illustration={<DonutChart values={ILLUSTRATION_SHARES} size={80} />}
          hasAssetIcons
          title={t('portfolios.empty.title')}
          message={t('portfolios.empty.message')}
        >
          <Button title={t('portfolios.newPortfolio')} onPress={onAdd} />
          <Button
            variant="secondary"
            title={t('portfolios.importFile')}
            onPress={() => navigation.navigate('ImportExport', {})}
          />
        </EmptyState>
      </ScrollContent>
    </>
  );
}
