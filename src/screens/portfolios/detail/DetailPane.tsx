import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../providers/theme';
import type { LoadedPortfolio } from '../../../store/portfolioStore';
import { AddPurchaseButton } from '../AddPurchaseButton';
import { PortfolioDetail } from './PortfolioDetail';

/** A portfolio beside the list, in the wide layout. */
export function DetailPane({ portfolio }: { portfolio: LoadedPortfolio }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-1 border-l border-border`}>
      <Text role="heading" variant="title" numberOfLines={2} style={tw`px-4 pb-1 pt-4`}>
        {portfolio.name}
      </Text>
      <PortfolioDetail portfolio={portfolio} />
      <View style={tw`px-4 pb-3 pt-2`}>
        <AddPurchaseButton portfolioId={portfolio.id} />
      </View>
    </View>
  );
}
