import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HeroButton } from '../../components/Hero';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { ConverterRatesProvider } from '../costTools/ConverterRatesProvider';
import { PairPanels, SIDE_COLUMN_WIDTH } from '../costTools/PairPanels';
import { PastDateBanner } from '../costTools/PastDateBanner';
import { BottomKeypad } from './BottomKeypad';
import { ConverterHeader } from './ConverterHeader';
import { Keypad } from './Keypad';
import { ModernRows } from './ModernRows';
import { RateBar } from './RateBar';
import { useRowScrolling } from './useRowScrolling';
import { useSizeClass } from './useSizeClass';
import { useSourcePair } from './useSourcePair';

export function ModernConverter(): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const isWide = useIsWideLayout();
  const isShort = useSizeClass() === 'short';
  const { addRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const sourcePair = useSourcePair(rowCodes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { scrollViewProps, revealRow } = useRowScrolling(rowCodes.length);

  return (
    <ConverterRatesProvider rowCodes={rowCodes}>
      <ConverterHeader
        style={tw`flex-5`}
        action={
          <HeroButton
            icon="add"
            label={t('converter.addCurrency')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      >
        <View style={tw`flex-1 flex-row`}>
          <View style={tw`flex-1 gap-1`}>
            <ScrollView
              {...scrollViewProps}
              contentContainerStyle={tw`grow px-4 ${isShort ? 'gap-1.5' : 'gap-2'}`}
              refreshControl={<RateRefreshControl tintColor={colors.onBrand} />}
            >
              <PastDateBanner />
              <ModernRows rowCodes={rowCodes} onSourceLayout={revealRow} />
            </ScrollView>
            <RateBar assetCodes={rowCodes} />
          </View>
          {isWide && (
            <View style={[tw`pb-4 pr-4`, { width: SIDE_COLUMN_WIDTH }]}>
              <View style={tw`flex-1 rounded-sheet bg-background p-2`}>
                <Keypad />
              </View>
            </View>
          )}
        </View>
      </ConverterHeader>
      {isWide && !isShort && sourcePair && <PairPanels pair={sourcePair} />}
      {!isWide && <BottomKeypad />}
      {isPickerOpen && (
        <AssetPickerSheet
          selectedCodes={rowCodes}
          onSelect={addRow}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ConverterRatesProvider>
  );
}
