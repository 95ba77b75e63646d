import type { ReactNode } from 'react';
import { StackScreen } from '../../components/StackScreen';
import type { StackScreenProps } from '../../providers/navigation';
import { AddPurchaseButton } from './AddPurchaseButton';
import { PortfolioDetail } from './detail/PortfolioDetail';
import { useRoutePortfolio } from './usePortfolios';

export function PortfolioDetailScreen({ route }: StackScreenProps<'PortfolioDetail'>): ReactNode {
  const portfolio = useRoutePortfolio(route.params.portfolioId);
  if (!portfolio) return null;

  return (
    <StackScreen title={portfolio.name} footer={<AddPurchaseButton portfolioId={portfolio.id} />}>
      <PortfolioDetail portfolio={portfolio} />
    </StackScreen>
  );
}
