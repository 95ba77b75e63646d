import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HeroButton } from '../../components/Hero';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { ConverterHeader } from './ConverterHeader';
import { KeypadLayout } from './KeypadLayout';
import { ModernRows } from './ModernRows';
import { RateAge } from './RateAge';

export function ModernConverter(): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const { addRow } = useStoreActions('converter');
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const scrollView = useRef<ScrollView>(null);
  const previousRowCount = useRef(rowCodes.length);

  function revealAddedRow(): void {
    if (rowCodes.length > previousRowCount.current) scrollView.current?.scrollToEnd();
    previousRowCount.current = rowCodes.length;
  }

  return (
    <KeypadLayout>
      <ConverterHeader
        style={tw`flex-1`}
        action={
          <HeroButton
            icon="add"
            label={t('converter.addCurrency')}
            onPress={() => setIsPickerOpen(true)}
          />
        }
      >
        <ScrollView
          ref={scrollView}
          contentContainerStyle={tw`grow gap-2 px-4`}
          refreshControl={<RateRefreshControl tintColor={colors.onBrand} />}
          onContentSizeChange={revealAddedRow}
        >
          <StaleRatesBanner assetCodes={rowCodes} />
          <ModernRows rowCodes={rowCodes} />
        </ScrollView>
        <View style={tw`min-h-4 flex-row px-4 py-1`}>
          <RateAge assetCodes={rowCodes} color="onBrand" />
        </View>
      </ConverterHeader>
      {isPickerOpen && (
        <AssetPickerSheet
          selectedCodes={rowCodes}
          onSelect={addRow}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </KeypadLayout>
  );
}
