import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CurrencyCard } from '../../components/CurrencyCard';
import { Icon } from '../../components/Icon';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { NumberField } from '../../components/forms/NumberField';
import { useTheme } from '../../providers/theme';
import { TEXT_STYLES } from '../../theme/typography';
import type { PriceEditor } from './usePriceEditor';

const { fontFamily, fontSize } = TEXT_STYLES.title;

export function PriceFields({ editor }: { editor: PriceEditor }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isInvalid = editor.amount === null && editor.amountText !== '';

  return (
    <View style={tw`flex-row items-start gap-2.5`}>
      <CurrencyCard code={editor.currencyCode} onPress={() => setIsPickerOpen(true)} />
      <NumberField
        label={t('scan.result.amount')}
        isLabelHidden
        value={editor.amountText}
        error={isInvalid ? t('scan.result.invalidAmount') : undefined}
        hint={editor.isDollarAssumed ? t('scan.result.dollarAssumed') : undefined}
        prefix={<Icon name="pencil" size={16} color="textSecondary" />}
        enterKeyHint="done"
        containerStyle={tw`flex-1`}
        style={[tw`py-0 text-right`, { fontFamily, fontSize }]}
        onChangeText={editor.setAmountText}
      />
      {isPickerOpen && (
        <AssetPickerSheet
          selectedCodes={[editor.currencyCode]}
          onSelect={editor.correctCurrency}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
