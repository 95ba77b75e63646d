import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { ScrollContent } from '../../components/ScrollContent';
import { getClassicPair } from '../../domain/converter/converterRows';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { ConverterRatesProvider } from '../costTools/ConverterRatesProvider';
import { PairPanels, SIDE_COLUMN_WIDTH } from '../costTools/PairPanels';
import { PairTrend } from '../costTools/PairTrend';
import { PastDateBanner } from '../costTools/PastDateBanner';
import { BottomKeypad } from './BottomKeypad';
import { ClassicFields } from './ClassicFields';
import { ConverterHeader } from './ConverterHeader';
import { Keypad } from './Keypad';
import { RateBar } from './RateBar';
import { useSizeClass } from './useSizeClass';
import { useSourcePair } from './useSourcePair';

export function ClassicConverter(): ReactNode {
  const { tw } = useTheme();
  const isWide = useIsWideLayout();
  const isShort = useSizeClass() === 'short';
  const { moveRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const sourceCode = useStoreState('converter', (state) => state.converter.sourceCode);
  const pair = useMemo(() => getClassicPair(rowCodes, sourceCode), [rowCodes, sourceCode]);
  const sourcePair = useSourcePair(pair);
  const hasPanels = isWide && !isShort && sourcePair !== null;
  const spacing = isShort ? 'gap-1.5 pt-2' : 'gap-2 pt-3';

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
      <View style={tw.style('flex-4 flex-row', isWide && (hasPanels ? 'max-h-88' : 'pb-2'))}>
        <ScrollContent
          style={tw`flex-1`}
          contentContainerStyle={tw`max-w-full pb-0 ${spacing}`}
          refreshControl={<RateRefreshControl />}
        >
          <PastDateBanner />
          <ClassicFields pair={pair} />
          {sourcePair && !hasPanels && <PairTrend pair={sourcePair} />}
        </ScrollContent>
        {isWide && (
          <View style={[tw`pr-4 ${spacing}`, { width: SIDE_COLUMN_WIDTH }]}>
            <Keypad />
          </View>
        )}
      </View>
      {hasPanels && <PairPanels pair={sourcePair} />}
      {!isWide && <BottomKeypad />}
    </ConverterRatesProvider>
  );
}
