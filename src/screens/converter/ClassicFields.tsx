import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CurrencyCard } from '../../components/CurrencyCard';
import { IconButton } from '../../components/IconButton';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { AmountCell, type CellColors } from './AmountCell';
import { CapNotice } from './CapNotice';
import { useConversion } from './useConversion';
import { useSizeClass } from './useSizeClass';

const CELL_COLORS: CellColors = { amount: 'text', expression: 'accent', menuIcon: 'textSecondary' };

/** `minHeight` has room for an expression, so that typing one does not resize the field. */
const FIELD_SIZES = {
  short: { variant: 'title', minHeight: 57 },
  phone: { variant: 'heading', minHeight: 65 },
  wide: { variant: 'display', minHeight: 79 },
} as const;

export function ClassicFields({ pair }: { pair: [string, string] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { variant, minHeight } = FIELD_SIZES[useSizeClass()];
  const { replaceRow } = useStoreActions('converter');
  const { rows, isCapped } = useConversion(pair);
  const [editedCode, setEditedCode] = useState<string | null>(null);

  const [firstField, secondField] = rows.map((row) => (
    <View key={row.code} style={tw`grow flex-row gap-2.5`}>
      <CurrencyCard code={row.code} onPress={() => setEditedCode(row.code)} />
      <AmountCell
        row={row}
        variant={variant}
        colors={CELL_COLORS}
        style={tw.style(
          'bg-card',
          { minHeight },
          row.state === 'source' ? 'border-2 border-brand' : 'border border-border p-px',
        )}
      />
    </View>
  ));

  return (
    <>
      {isCapped && <CapNotice />}
      {firstField}
      <IconButton
        icon="swap-vertical"
        iconSize={22}
        color="onSurfaceInverse"
        background="surfaceInverse"
        label={t('converter.swap')}
        style={tw`z-10 -my-7 ml-28 size-12.5 border-[3px] border-background`}
        onPress={() => replaceRow(...pair)}
      />
      {secondField}
      {editedCode !== null && (
        <AssetPickerSheet
          selectedCodes={[editedCode]}
          onSelect={(newCode) => replaceRow(editedCode, newCode)}
          onClose={() => setEditedCode(null)}
        />
      )}
    </>
  );
}
