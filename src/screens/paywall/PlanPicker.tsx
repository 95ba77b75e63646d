import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Badge } from '../../components/Badge';
import { RadioCard } from '../../components/RadioCard';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import {
  getPricePerMonth,
  getSavingPercentage,
  type Plan,
  type PlanKind,
} from '../../domain/entitlement/plan';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';

/** With larger text, a long price beside the title would break the title's words. */
const PRICE_COLUMN_MAX_FONT_SCALE = 1.3;

interface PlanPickerProps {
  plans: Plan[];
  selectedPlan: Plan;
  onSelect(plan: Plan): void;
}

export function PlanPicker({ plans, selectedPlan, onSelect }: PlanPickerProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatMoney } = useFormatter();
  const isPriceInTitle = useWindowDimensions().fontScale > PRICE_COLUMN_MAX_FONT_SCALE;
  const kinds = [...new Set(plans.map((plan) => plan.kind))];

  function selectKind(kind: PlanKind): void {
    const plansOfKind = plans.filter((plan) => plan.kind === kind);
    const samePeriodPlan = plansOfKind.find(({ period }) => period === selectedPlan.period);
    onSelect(samePeriodPlan ?? plansOfKind[0] ?? selectedPlan);
  }

  function describePlan(plan: Plan): string {
    if (plan.period !== 'yearly') return t(`premium.descriptions.${plan.period}`);
    return t('premium.descriptions.yearly', {
      price: formatMoney(getPricePerMonth(plan), plan.currencyCode),
    });
  }

  return (
    <>
      <SegmentedControl
        label={t('premium.kindLabel')}
        options={kinds.map((value) => ({ value, label: t(`premium.kinds.${value}`) }))}
        value={selectedPlan.kind}
        onChange={selectKind}
      />
      {plans
        .filter((plan) => plan.kind === selectedPlan.kind)
        .map((plan) => {
          const periodName = t(`premium.periods.${plan.period}`);
          const percentage = getSavingPercentage(plan, plans);
          return (
            <RadioCard
              key={plan.id}
              title={isPriceInTitle ? `${periodName}: ${plan.displayPrice}` : periodName}
              description={describePlan(plan)}
              badge={percentage !== null && <Badge title={t('premium.saving', { percentage })} />}
              accessory={!isPriceInTitle && <Text variant="bodyStrong">{plan.displayPrice}</Text>}
              isSelected={plan.id === selectedPlan.id}
              onPress={() => onSelect(plan)}
            />
          );
        })}
      {selectedPlan.kind === 'family' && (
        <Text variant="detail" style={tw`text-center`}>
          {t('premium.familyNote')}
        </Text>
      )}
    </>
  );
}
