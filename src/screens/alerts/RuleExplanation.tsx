import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { AlertRule } from '../../domain/alerts/alertRule';
import { isTargetReached } from '../../domain/alerts/targetRate';
import type { Decimal } from '../../domain/money/decimal';
import { useTheme } from '../../providers/theme';
import { useRuleText } from './useRuleText';

export function RuleExplanation({
  rule,
  rate,
}: {
  rule: AlertRule;
  rate: Decimal | null;
}): ReactNode {
  const { tw } = useTheme();
  const { explainRule, explainPassedTarget } = useRuleText();

  return (
    <View style={tw`flex-row gap-2.5 rounded-field bg-accentBackground p-3`}>
      <Icon name="notifications" size={20} color="accent" />
      <View style={tw`flex-1 gap-1`}>
        <Text variant="label">{explainRule(rule)}</Text>
        {rule.type === 'once' && rate && isTargetReached(rate, rule) && (
          <Text variant="detail" color="accent">
            {explainPassedTarget(rule)}
          </Text>
        )}
      </View>
    </View>
  );
}
