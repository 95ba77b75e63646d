import type { ReactNode } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { AmountCell, type CellColors } from './AmountCell';
import { CapNotice } from './CapNotice';
import { RowCurrencyButton } from './RowCurrencyButton';
import { useConversion } from './useConversion';
import { useSizeClass } from './useSizeClass';

/** A source's `minHeight` has room for an expression, so that typing one does not resize the row. */
const ROW_SIZES = {
  short: {
    source: { variant: 'title', minHeight: 54 },
    target: { variant: 'title', minHeight: 44 },
    maxHeight: 80,
  },
  phone: {
    source: { variant: 'heading', minHeight: 64 },
    target: { variant: 'title', minHeight: 54 },
    maxHeight: 80,
  },
  wide: {
    source: { variant: 'heading', minHeight: 64 },
    target: { variant: 'heading', minHeight: 54 },
    maxHeight: 140,
  },
} as const;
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
  const sizes = ROW_SIZES[useSizeClass()];
  const maxHeight = sizes.maxHeight * fontScale;
  const { rows, isCapped } = useConversion(rowCodes);
  return (
    <>
      {isCapped && <CapNotice />}
      {rows.map((row) => {
        const isSource = row.state === 'source';
        const { variant, minHeight } = isSource ? sizes.source : sizes.target;
        return (
          <View
            key={row.code}
            style={[tw`grow flex-row gap-2`, { maxHeight }]}
            onLayout={(event) => isSource && onSourceLayout(event)}
          >
            <RowCurrencyButton code={row.code} />
            <AmountCell
              row={row}
              variant={variant}
              colors={isSource ? SOURCE_COLORS : TARGET_COLORS}
              style={[isSource ? tw`bg-darkCell` : tw`bg-cell`, { minHeight }]}
            />
          </View>
        );
      })}
    </>
  );
}
