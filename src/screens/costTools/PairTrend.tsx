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
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';
import { usePairSeries } from '../../providers/usePairSeries';
import { useOpenCostTool } from './CostToolSheets';

interface PairTrendProps {
  pair: CurrencyPair;
  /** Fills the parent as a card, instead of taking one row. */
  isCard?: boolean;
}

/** Today's rate and the week's sparkline. A tap opens the pair sheet. */
export function PairTrend({ pair, isCard = false }: PairTrendProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isRow = !useIsLargeText() && !isCard;
  const openCostTool = useOpenCostTool();
  const orientedPair = orientPair(pair, useRatesPerUsd());
  const rateText = useRateText(orientedPair);
  const { series, status } = usePairSeries(...orientedPair, '1W');
  const isUnavailable = series === null && status !== 'loading';
  const statusText = (
    <Text variant="detail" color="textSecondary">
      {t(`costTools.pair.trend.${status}`)}
    </Text>
  );

  return (
    <Touchable
      accessibilityHint={t('costTools.pair.openHint')}
      style={tw.style(
        'gap-3',
        isCard && 'grow rounded-card border border-border bg-card p-4',
        isRow && 'flex-row items-center',
      )}
      onPress={() => openCostTool({ kind: 'pair', pair })}
    >
      <View style={tw.style('flex-row items-center', { 'flex-1': isRow })}>
        <View style={tw`flex-1`}>
          <AmountText variant={isCard ? 'title' : 'bodyStrong'}>{rateText}</AmountText>
          {series && <ChangeText change={series.change} suffix={t('costTools.pair.thisWeek')} />}
          {!series && !isCard && statusText}
        </View>
        {isCard && <Icon name="chevron-forward" size={20} color="textSecondary" />}
      </View>
      {isUnavailable ? (
        <View style={tw.style('items-center justify-center gap-2', { grow: isCard })}>
          <Icon
            name={status === 'offline' ? 'cloud-offline-outline' : 'analytics-outline'}
            size={isCard ? 48 : 24}
            color="controlOutline"
          />
          {isCard && statusText}
        </View>
      ) : (
        <Sparkline
          isLoading
          points={series?.points ?? []}
          style={isRow ? tw`h-11 w-1/4` : tw.style('min-h-16', { grow: isCard })}
        />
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
