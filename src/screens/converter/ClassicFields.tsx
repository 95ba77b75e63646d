import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CurrencyCard } from '../../components/CurrencyCard';
import { IconButton } from '../../components/IconButton';
import { AssetPickerSheet } from '../../components/assetPicker/AssetPickerSheet';
import { useStoreActions } from '../../providers/stores';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { AmountCell, type CellColors } from './AmountCell';
import { CapNotice } from './CapNotice';
import { useConversion } from './useConversion';
import { useIsShortWindow } from './useIsShortWindow';

const CELL_COLORS: CellColors = { amount: 'text', expression: 'accent', menuIcon: 'textSecondary' };

export function ClassicFields({ pair }: { pair: [string, string] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isWide = useIsWideLayout();
  const isShort = useIsShortWindow();
  const phoneVariant = isShort ? 'title' : 'heading';
  const { replaceRow } = useStoreActions('converter');
  const { rows, isCapped } = useConversion(pair);
  const [editedCode, setEditedCode] = useState<string | null>(null);

  return (
    <>
      {isCapped && <CapNotice />}
      <View style={tw.style('gap-2.5', isWide ? 'min-h-52' : 'grow')}>
        {rows.map((row) => (
          <View key={row.code} style={tw`grow flex-row gap-2.5`}>
            <CurrencyCard code={row.code} onPress={() => setEditedCode(row.code)} />
            <AmountCell
              row={row}
              variant={isWide ? 'display' : phoneVariant}
              colors={CELL_COLORS}
              style={tw.style(
                'bg-card',
                isShort ? 'min-h-[57px]' : 'min-h-16.5',
                row.state === 'source' ? 'border-2 border-brand' : 'border border-border p-px',
              )}
            />
          </View>
        ))}
        <IconButton
          icon="swap-vertical"
          iconSize={22}
          color="onSurfaceInverse"
          background="surfaceInverse"
          label={t('converter.swap')}
          style={tw`absolute left-28 top-1/2 -mt-[25px] size-12.5 border-[3px] border-background`}
          onPress={() => replaceRow(...pair)}
        />
      </View>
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
