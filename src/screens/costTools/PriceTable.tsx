import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useLayoutSize } from '../../components/charts/useLayoutSize';
import type { CurrencyPair } from '../../domain/costTools/currencyPair';
import { createPriceTable } from '../../domain/costTools/priceTable';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useRatesPerUsd } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';

// At a font scale of 1.
const PANEL_HEADER_HEIGHT = 50;
const PANEL_ROW_HEIGHT = 31;

interface PriceTableProps {
  pair: CurrencyPair;
  /** Spreads this many rows over the parent's height. By default every row takes its own height. */
  maxRowCount?: number;
}

export function PriceTable({ pair, maxRowCount }: PriceTableProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatAmount, formatQuantity } = useFormatter();
  const rows = createPriceTable(pair, useRatesPerUsd()).slice(0, maxRowCount);
  const rowSize = maxRowCount === undefined ? 'py-2' : 'grow';
  const [baseCode, quoteCode] = pair;

  return (
    <>
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2`}>
        <Text role="heading" variant="bodyStrong">
          {t('costTools.table.title')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('costTools.table.caption')}
        </Text>
      </View>
      {rows.map(({ baseAmount, quoteAmount }) => (
        <View
          key={baseAmount.toFixed()}
          accessible
          style={tw`flex-row items-center gap-3 border-t border-border ${rowSize}`}
        >
          <AmountText variant="body" style={tw`flex-1`}>
            {`${formatQuantity(baseAmount)} ${baseCode}`}
          </AmountText>
          <AmountText variant="bodyMedium" align="right" style={tw`flex-1`}>
            {quoteAmount
              ? `${formatAmount(quoteAmount, quoteCode)} ${quoteCode}`
              : UNAVAILABLE_TEXT}
          </AmountText>
        </View>
      ))}
    </>
  );
}

/** As many rows of a `PriceTable` as fit the available height of a wide layout. */
export function PriceTablePanel({ pair }: { pair: CurrencyPair }): ReactNode {
  const { tw } = useTheme();
  const [size, onLayout] = useLayoutSize();
  const rowsHeight = size.height / useWindowDimensions().fontScale - PANEL_HEADER_HEIGHT;
  return (
    <Card style={tw`flex-1 overflow-hidden pb-0.5`} onLayout={onLayout}>
      <PriceTable
        pair={pair}
        maxRowCount={Math.max(Math.floor(rowsHeight / PANEL_ROW_HEIGHT), 1)}
      />
    </Card>
  );
}
