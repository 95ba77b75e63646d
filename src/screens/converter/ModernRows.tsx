import type { ReactNode } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { AmountCell, type CellColors } from './AmountCell';
import { CapNotice } from './CapNotice';
import { RowCurrencyButton } from './RowCurrencyButton';
import { useConversion } from './useConversion';

const MAX_ROW_HEIGHT = 80;
const MAX_WIDE_ROW_HEIGHT = 140;
const SOURCE_COLORS: CellColors = {
  amount: 'onDark',
  expression: 'onDarkAccent',
  menuIcon: 'onDarkSecondary',
};
const TARGET_COLORS: CellColors = {
  amount: 'onBrand',
  expression: 'onCellSecondary',
  menuIcon: 'onCellSecondary',
};

interface ModernRowsProps {
  rowCodes: readonly string[];
  /** Also runs when a row becomes the source, because its height changes. */
  onSourceLayout(event: LayoutChangeEvent): void;
}

export function ModernRows({ rowCodes, onSourceLayout }: ModernRowsProps): ReactNode {
  const { tw } = useTheme();
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const isWide = useIsWideLayout();
  const maxHeight = (isWide ? MAX_WIDE_ROW_HEIGHT : MAX_ROW_HEIGHT) * fontScale;
  const { rows, isCapped } = useConversion(rowCodes);
  return (
    <>
      {isCapped && <CapNotice />}
      {rows.map((row) => {
        const isSource = row.state === 'source';
        return (
          <View
            key={row.code}
            style={[tw`grow flex-row gap-2`, { maxHeight }]}
            onLayout={(event) => isSource && onSourceLayout(event)}
          >
            <RowCurrencyButton code={row.code} />
            <AmountCell
              row={row}
              variant={isSource || isWide ? 'heading' : 'title'}
              colors={isSource ? SOURCE_COLORS : TARGET_COLORS}
              style={isSource ? tw`min-h-16 bg-darkCell` : tw`min-h-13.5 bg-cell`}
            />
          </View>
        );
      })}
    </>
  );
}
