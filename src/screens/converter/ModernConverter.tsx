import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HeroButton } from '../../components/Hero';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { ConverterRatesProvider } from '../costTools/ConverterRatesProvider';
import { PairPanels, SIDE_COLUMN_WIDTH } from '../costTools/PairPanels';
import { BottomKeypad } from './BottomKeypad';
import { ConverterHeader } from './ConverterHeader';
import { Keypad } from './Keypad';
import { ModernRows } from './ModernRows';
import { RateBar } from './RateBar';
import { RatesBanner } from './RatesBanner';
import { useIsShortWindow } from './useIsShortWindow';
import { useSourcePair } from './useSourcePair';

export function ModernConverter(): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const { addRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const sourcePair = useSourcePair(rowCodes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const previousRowCount = useRef(rowCodes.length);

  function revealAddedRow(): void {
    if (rowCodes.length > previousRowCount.current) scrollView.current?.scrollToEnd();
    previousRowCount.current = rowCodes.length;
  }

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
              ref={scrollView}
              contentContainerStyle={tw`grow gap-2 px-4`}
              refreshControl={<RateRefreshControl tintColor={colors.onBrand} />}
              onContentSizeChange={revealAddedRow}
            >
              <RatesBanner assetCodes={rowCodes} />
              <ModernRows rowCodes={rowCodes} />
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
