import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import type { CurrencyPair } from '../../domain/costTools/currencyPair';
import { createPriceTable } from '../../domain/costTools/priceTable';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useRatesPerUsd } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';

export function PriceTable({ pair }: { pair: CurrencyPair }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatAmount, formatQuantity } = useFormatter();
  const rows = createPriceTable(pair, useRatesPerUsd());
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
          style={tw`grow flex-row items-center gap-3 border-t border-border py-2`}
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

/** A `PriceTable` that fills the available height of a wide layout, and scrolls within it. */
export function PriceTablePanel({ pair }: { pair: CurrencyPair }): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`flex-1 overflow-hidden p-0`}>
      <ScrollView tabIndex={0} contentContainerStyle={tw`grow px-4 pb-1 pt-4`}>
        <PriceTable pair={pair} />
      </ScrollView>
    </Card>
  );
}
