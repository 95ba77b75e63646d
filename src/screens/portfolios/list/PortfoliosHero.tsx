import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Hero, HeroButton } from '../../../components/Hero';
import { useAppNavigation } from '../../../providers/navigation';

interface PortfoliosHeroProps {
  hasPortfolios: boolean;
  onAdd(): void;
  children?: ReactNode;
}

export function PortfoliosHero({ hasPortfolios, onAdd, children }: PortfoliosHeroProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Hero
      title={t('common.tabs.Portfolios')}
      actions={
        <>
          {hasPortfolios && (
            <HeroButton
              icon="document-text-outline"
              label={t('portfolios.importExport')}
              onPress={() => navigation.navigate('ImportExport', {})}
            />
          )}
          <HeroButton icon="add" label={t('portfolios.addPortfolio')} onPress={onAdd} />
        </>
      }
    >
      {children}
    </Hero>
  );
}
