import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAppNavigation } from '../../providers/navigation';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { NoPortfolios } from './list/NoPortfolios';
import { PortfolioOverview } from './list/PortfolioOverview';
import { PortfoliosFallback } from './list/PortfoliosFallback';
import { NewPortfolioSheet } from './menu/NewPortfolioSheet';
import { usePortfolios } from './usePortfolios';

export function PortfoliosScreen(): ReactNode {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const isWideLayout = useIsWideLayout();
  const portfolios = usePortfolios();
  const [selectedId, setSelectedId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  if (portfolios === null) return <PortfoliosFallback />;

  const selectedPortfolio = portfolios.find(({ id }) => id === selectedId) ?? portfolios[0];

  function openPortfolio(portfolioId: string): void {
    setSelectedId(portfolioId);
    if (!isWideLayout) navigation.navigate('PortfolioDetail', { portfolioId });
  }

  return (
    <View style={tw`flex-1`}>
      {portfolios.length === 0 ? (
        <NoPortfolios onAdd={() => setIsAdding(true)} />
      ) : (
        <PortfolioOverview
          portfolios={portfolios}
          selectedPortfolio={isWideLayout ? selectedPortfolio : undefined}
          onOpen={openPortfolio}
          onAdd={() => setIsAdding(true)}
        />
      )}
      {isAdding && (
        <NewPortfolioSheet onCreate={openPortfolio} onClose={() => setIsAdding(false)} />
      )}
    </View>
  );
}
