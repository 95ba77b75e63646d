import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StackScreen } from '../../components/StackScreen';
import type { StackScreenProps } from '../../providers/navigation';
import { useTheme } from '../../providers/theme';
import { AddPurchaseButton } from './AddPurchaseButton';
import { PortfolioDetail } from './detail/PortfolioDetail';
import { useRoutePortfolio } from './usePortfolios';

export function PortfolioDetailScreen({ route }: StackScreenProps<'PortfolioDetail'>): ReactNode {
  const { tw } = useTheme();
  const portfolio = useRoutePortfolio(route.params.portfolioId);
  if (!portfolio) return null;

  return (
    <StackScreen title={portfolio.name} footer={<AddPurchaseButton portfolioId={portfolio.id} />}>
      <View style={tw`w-full max-w-content flex-1 self-center`}>
        <PortfolioDetail portfolio={portfolio} />
      </View>
    </StackScreen>
  );
}
