import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CurrencyCard } from '../../components/CurrencyCard';
import { IconButton } from '../../components/IconButton';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { changeAsset, swapPair } from '../../domain/alerts/alertFormValues';
import type { Pair } from '../../domain/alerts/alertRule';
import { useTheme } from '../../providers/theme';
import type { AlertForm } from './useAlertForm';

export function PairFields({ form }: { form: AlertForm }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { values, context, changeValues } = form;
  const [editedSide, setEditedSide] = useState<keyof Pair | null>(null);

  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      <CurrencyCard code={values.base} style={tw`flex-1`} onPress={() => setEditedSide('base')} />
      <IconButton
        icon="swap-horizontal"
        iconSize={22}
        color="onSurfaceInverse"
        background="surfaceInverse"
        label={t('converter.swap')}
        onPress={() => changeValues(swapPair(values, context))}
      />
      <CurrencyCard code={values.quote} style={tw`flex-1`} onPress={() => setEditedSide('quote')} />
      {editedSide && (
        <AssetPickerSheet
          selectedCodes={[values[editedSide]]}
          onSelect={(code) => changeValues(changeAsset(values, editedSide, code, context))}
          onClose={() => setEditedSide(null)}
        />
      )}
    </View>
  );
}
