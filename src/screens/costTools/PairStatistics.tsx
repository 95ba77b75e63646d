import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Text } from '../../components/Text';
import { ChangeText } from '../../components/charts/ChangeText';
import type { PairSeries } from '../../domain/history/calculatePairSeries';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';

const MIN_COLUMN_WIDTH = 88;

export function PairStatistics({ series }: { series: PairSeries | null }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatRate } = useFormatter();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {(['low', 'high'] as const).map((name) => (
        <Statistic key={name} label={t(`costTools.pair.${name}`)}>
          <AmountText variant="bodyStrong">
            {series ? formatRate(series[name]) : UNAVAILABLE_TEXT}
          </AmountText>
        </Statistic>
      ))}
      <Statistic label={t('costTools.pair.change')}>
        <ChangeText variant="bodyStrong" change={series?.change ?? null} />
      </Statistic>
    </View>
  );
}

function Statistic({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const minWidth = MIN_COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <View accessible style={[tw`flex-1 gap-0.5`, { minWidth }]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}
