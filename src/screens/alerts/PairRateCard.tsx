import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { PairChart } from '../../components/charts/PairChart';
import { useRateStatus } from '../../components/useRateStatus';
import { type AlertRule, findLockedCode, type Pair } from '../../domain/alerts/alertRule';
import type { Decimal } from '../../domain/money/decimal';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useTier } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { useRuleText } from './useRuleText';

const MIN_CHART_HEIGHT = 130;
/** The height of everything else in the editor. The chart fills what a taller window leaves. */
const FORM_HEIGHT = 714;

interface PairRateCardProps {
  pair: Pair;
  rule: AlertRule | null;
  rate: Decimal | null;
}

/** The current rate of `pair`, and its past month with the target of a once alert. */
export function PairRateCard({ pair, rule, rate }: PairRateCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatRate } = useFormatter();
  const { formatTarget } = useRuleText();
  const { base, quote } = pair;
  const rateStatus = useRateStatus([base, quote]);
  const { height: windowHeight } = useWindowDimensions();
  const tier = useTier();
  if (findLockedCode(pair, tier)) return null;

  const referenceLine =
    rule?.type === 'once'
      ? {
          label: t('alerts.editor.targetLine', { value: formatTarget(rule.targetRate) }),
          value: rule.targetRate.toNumber(),
        }
      : undefined;

  return (
    <Card style={tw`gap-2`}>
      <View>
        <AmountText>{`1 ${base} = ${rate ? formatRate(rate) : UNAVAILABLE_TEXT} ${quote}`}</AmountText>
        <Text variant="detail" color="textSecondary">
          {rate ? rateStatus?.ageText : t('alerts.editor.noRate')}
        </Text>
      </View>
      <PairChart
        baseCode={base}
        quoteCode={quote}
        range="1M"
        referenceLine={referenceLine}
        height={Math.max(MIN_CHART_HEIGHT, windowHeight - FORM_HEIGHT)}
      />
    </Card>
  );
}
