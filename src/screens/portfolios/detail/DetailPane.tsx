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
      <View style={tw`flex-row flex-wrap items-center justify-between gap-3 px-4 pb-2 pt-4`}>
        <Text role="heading" variant="title" style={tw`shrink`}>
          {portfolio.name}
        </Text>
        <AddPurchaseButton portfolioId={portfolio.id} style={tw`min-h-touch rounded-field`} />
      </View>
      <PortfolioDetail portfolio={portfolio} isBesideList />
    </View>
  );
}
