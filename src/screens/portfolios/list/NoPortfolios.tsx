import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScrollContent } from '../../../components/ScrollContent';
import { useAppNavigation } from '../../../providers/navigation';
import { DonutIllustration } from './DonutIllustration';
import { PortfoliosHero } from './PortfoliosHero';

export function NoPortfolios({ onAdd }: { onAdd(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <PortfoliosHero hasPortfolios={false} onAdd={onAdd} />
      <ScrollContent>
        <EmptyState
          illustration={<DonutIllustration />}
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
