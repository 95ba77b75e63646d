import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CurrencyPair } from '../../domain/costTools/currencyPair';
import { useTheme } from '../../providers/theme';
import { PairTrend } from './PairTrend';
import { PriceTablePanel } from './PriceTable';

/** The width of a wide layout's keypad, and of the price table below it. */
export const SIDE_COLUMN_WIDTH = '44%';

/** The lower part of a wide layout. The converter above it sets its own share of the height. */
export function PairPanels({ pair }: { pair: CurrencyPair }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-3 flex-row py-4`}>
      <View style={tw`flex-1 px-4`}>
        <PairTrend isCard pair={pair} />
      </View>
      <View style={[tw`pr-4`, { width: SIDE_COLUMN_WIDTH }]}>
        <PriceTablePanel pair={pair} />
      </View>
    </View>
  );
}
