import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AssetIcon } from '../../components/AssetIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { type CurrencyPair, invertPair } from '../../domain/costTools/currencyPair';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { getPairRate } from '../../domain/rates/convertAmount';
import { useFormatter } from '../../providers/formatter';
import { useRatesPerUsd } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';

interface DirectionControlProps {
  /** The direction that is listed first. */
  pair: CurrencyPair;
  value: CurrencyPair;
  onChange(pair: CurrencyPair): void;
}

/** Shows the rate of `pair` both ways, and selects one of them. */
export function DirectionControl({ pair, value, onChange }: DirectionControlProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatRate } = useFormatter();
  const ratesPerUsd = useRatesPerUsd();
  const isRow = !useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label={t('costTools.pair.direction')}
      style={tw.style('gap-2', { 'flex-row': isRow })}
    >
      {[pair, invertPair(pair)].map(([baseCode, quoteCode]) => {
        const rate = getPairRate(baseCode, quoteCode, ratesPerUsd);
        const baseText = `1 ${baseCode} =`;
        const quoteText = `${rate ? formatRate(rate) : UNAVAILABLE_TEXT} ${quoteCode}`;
        const isSelected = baseCode === value[0];
        return (
          <Touchable
            key={baseCode}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${baseText} ${quoteText}`}
            style={tw.style(
              'gap-1 rounded-card border-2 px-3 py-2.5',
              { 'flex-1': isRow },
              isSelected
                ? 'border-brand bg-accentBackground'
                : 'border-surfaceMuted bg-surfaceMuted',
            )}
            onPress={() => onChange([baseCode, quoteCode])}
          >
            <View style={tw`flex-row items-center gap-1.5`}>
              <AssetIcon code={baseCode} size={18} />
              <Text variant="label" color="textSecondary" style={tw`shrink`}>
                {baseText}
              </Text>
            </View>
            <AmountText variant="bodyStrong">{quoteText}</AmountText>
          </Touchable>
        );
      })}
    </View>
  );
}
