import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { ChangeText } from '../../components/charts/ChangeText';
import { Sparkline } from '../../components/charts/Sparkline';
import { type CurrencyPair, orientPair } from '../../domain/costTools/currencyPair';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { getPairRate } from '../../domain/rates/convertAmount';
import { useFormatter } from '../../providers/formatter';
import { useRatesPerUsd } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { usePairSeries } from '../../providers/usePairSeries';
import { useOpenCostTool } from './CostToolSheets';

/** Today's rate and the week's sparkline: a row on phones, a card when wide. It opens the pair sheet. */
export function PairTrend({ pair }: { pair: CurrencyPair }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isWide = useIsWideLayout();
  const openCostTool = useOpenCostTool();
  const orientedPair = orientPair(pair, useRatesPerUsd());
  const rateText = useRateText(orientedPair);
  const { series, status } = usePairSeries(...orientedPair, '1W');

  return (
    <Touchable
      accessibilityHint={t('costTools.pair.openHint')}
      style={tw.style(
        'gap-3',
        isWide ? 'grow rounded-card border border-border bg-card p-4' : 'flex-row items-center',
      )}
      onPress={() => openCostTool({ kind: 'pair', pair })}
    >
      <View style={tw.style('flex-row items-center', { 'flex-1': !isWide })}>
        <View style={tw`flex-1`}>
          <AmountText variant={isWide ? 'title' : 'bodyStrong'}>{rateText}</AmountText>
          {series ? (
            <ChangeText change={series.change} suffix={t('costTools.pair.thisWeek')} />
          ) : (
            <Text variant="detail" color="textSecondary">
              {t(`costTools.pair.trend.${status}`)}
            </Text>
          )}
        </View>
        {isWide && <Icon name="chevron-forward" size={20} color="textSecondary" />}
      </View>
      {series || status === 'loading' ? (
        <Sparkline
          isLoading
          points={series?.points ?? []}
          style={isWide ? tw`min-h-16 grow` : tw`h-11 w-28`}
        />
      ) : (
        <View style={tw.style('items-center justify-center', { grow: isWide })}>
          <Icon name="analytics-outline" size={isWide ? 48 : 24} color="controlOutline" />
        </View>
      )}
    </Touchable>
  );
}

function useRateText(pair: CurrencyPair): string {
  const { t } = useTranslation();
  const { formatRate } = useFormatter();
  const hasPastDate = useStoreState('costTools', (state) => state.pastDate !== null);
  const rate = getPairRate(...pair, useRatesPerUsd());
  const rateText = `1 ${pair[0]} = ${rate ? formatRate(rate) : UNAVAILABLE_TEXT} ${pair[1]}`;
  return hasPastDate ? t('costTools.pair.currentRate', { rate: rateText }) : rateText;
}
