import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppNavigation } from '../../providers/navigation';
import { useStoreActions, useStoreState } from '../../providers/stores';
import type { LoadedPortfolio } from '../../store/portfolioStore';

/** Returns the portfolios, or null while the first use loads them. */
export function usePortfolios(): LoadedPortfolio[] | null {
  const { loadPortfolios } = useStoreActions('portfolios');
  const portfolios = useStoreState('portfolios', (state) => state.portfolios);
  const isLoaded = portfolios !== null;

  useEffect(() => {
    if (!isLoaded) void loadPortfolios();
  }, [isLoaded, loadPortfolios]);

  return portfolios;
}

/** Returns the portfolio of a pushed screen, and closes that screen if the portfolio is deleted. */
export function useRoutePortfolio(portfolioId: string): LoadedPortfolio | undefined {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const portfolios = usePortfolios();
  const portfolio = portfolios?.find(({ id }) => id === portfolioId);
  const isDeleted = portfolios !== null && !portfolio;

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return portfolio;
}
