import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
import { getClassicPair } from '../../domain/converter/converterRows';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { ConverterRatesProvider } from '../costTools/ConverterRatesProvider';
import { PairTrend } from '../costTools/PairTrend';
import { PriceTablePanel } from '../costTools/PriceTable';
import { BottomKeypad } from './BottomKeypad';
import { ClassicFields } from './ClassicFields';
import { ConverterHeader } from './ConverterHeader';
import { Keypad } from './Keypad';
import { RateBar } from './RateBar';
import { RatesBanner } from './RatesBanner';
import { useIsShortWindow } from './useIsShortWindow';
import { useSourcePair } from './useSourcePair';

export function ClassicConverter(): ReactNode {
  const { tw } = useTheme();
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const { moveRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const sourceCode = useStoreState('converter', (state) => state.converter.sourceCode);
  const pair = useMemo(() => getClassicPair(rowCodes, sourceCode), [rowCodes, sourceCode]);
  const sourcePair = useSourcePair(pair);

  // As the first two rows, the pair stays the same whichever field becomes the source.
  useEffect(() => {
    if (pair[1] !== rowCodes[1]) moveRow(pair[1], 1);
  }, [pair, rowCodes, moveRow]);

  return (
    <ConverterRatesProvider rowCodes={pair}>
      <ConverterHeader>
        <View style={tw`-mt-2`}>
          <RateBar assetCodes={pair} />
        </View>
      </ConverterHeader>
      <View style={tw`flex-1 flex-row`}>
        <ScrollContent
          style={tw`flex-1`}
          contentContainerStyle={
            isWide ? tw`max-w-full gap-4` : tw`pb-0 ${isShort ? 'gap-1.5 pt-2' : 'gap-2 pt-3'}`
          }
          refreshControl={<RateRefreshControl />}
        >
          <RatesBanner assetCodes={pair} />
          <ClassicFields pair={pair} />
          {sourcePair && <PairTrend pair={sourcePair} />}
        </ScrollContent>
        {isWide && (
          <View style={tw`w-[44%] gap-4 py-4 pr-4`}>
            <Keypad />
            {sourcePair && !isShort && (
              <View style={tw`h-[40%]`}>
                <PriceTablePanel pair={sourcePair} />
              </View>
            )}
          </View>
        )}
      </View>
      {!isWide && <BottomKeypad />}
    </ConverterRatesProvider>
  );
}
