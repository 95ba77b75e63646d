import { useTranslation } from 'react-i18next';
import type { AlertRule, Pair } from '../../domain/alerts/alertRule';
import type { Target } from '../../domain/alerts/targetRate';
import type { Decimal } from '../../domain/money/decimal';
import { parseTimeOfDay } from '../../domain/time/timeOfDay';
import { useFormatter } from '../../providers/formatter';

interface RuleText {
  /** Formats a target with every digit that the user entered. */
  formatTarget(targetRate: Decimal): string;
  /** For example "Once, above 17.50". */
  summarizeRule(rule: AlertRule): string;
  /** Returns one sentence that says when the notification arrives. */
  explainRule(rule: AlertRule): string;
  explainPassedTarget(target: Target): string;
}

export function formatPair({ base, quote }: Pair): string {
  return `${base} / ${quote}`;
}

export function useRuleText(): RuleText {
  const { t } = useTranslation();
  const { formatQuantity, formatRate, formatTime } = useFormatter();

  // `formatRate` pads 17.5 to 17.50, but would round a target with more decimals.
  function formatTarget(targetRate: Decimal): string {
    return targetRate.decimalPlaces() === 1 ? formatRate(targetRate) : formatQuantity(targetRate);
  }

  function formatValue(rule: AlertRule): string {
    switch (rule.type) {
      case 'once':
        return formatTarget(rule.targetRate);
      case 'percent':
        return `${formatQuantity(rule.thresholdPct)}%`;
      case 'daily':
        return formatTime(parseTimeOfDay(rule.timeOfDay));
    }
  }

  function translateRule(section: 'summary' | 'explanation', rule: AlertRule): string {
    const key = rule.type === 'once' ? rule.direction : rule.type;
    return t(`alerts.${section}.${key}`, {
      base: rule.base,
      quote: rule.quote,
      value: formatValue(rule),
    });
  }

  return {
    formatTarget,
    summarizeRule: (rule) => translateRule('summary', rule),
    explainRule: (rule) => translateRule('explanation', rule),
    explainPassedTarget: ({ direction, targetRate }) =>
      t(`alerts.targetPassed.${direction}`, { value: formatTarget(targetRate) }),
  };
}
