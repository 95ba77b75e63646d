import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetIcon } from '../../components/AssetIcon';
import { PremiumBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Alert } from '../../domain/alerts/alert';
import { getAlertStatus } from '../../domain/alerts/alertStatus';
import { useTier } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';
import { AlertStatusRow } from './AlertStatusRow';
import { useAlertActions } from './useAlertActions';
import { formatPair, useRuleText } from './useRuleText';

interface AlertCardProps {
  alert: Alert;
  onOpenMenu(alert: Alert): void;
}

export const AlertCard = memo(function AlertCard({ alert, onOpenMenu }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { editAlert, toggleAlert } = useAlertActions();
  const isLargeText = useIsLargeText();
  const { rule } = alert;
  const summary = useRuleText().summarizeRule(rule);
  const label = `${formatPair(rule)}, ${summary}`;
  const isLocked = getAlertStatus(alert, useTier()) === 'locked';
  const isOn = alert.state === 'active';

  return (
    <Card style={tw`p-0`}>
      <View style={tw`flex-row`}>
        <Touchable
          aria-label={isLocked ? `${label}, ${t('common.premium')}` : label}
          style={tw`flex-1 flex-row items-center gap-2.5 py-3.5 pl-4 ${isLocked ? 'pr-4' : ''}`}
          onPress={() => (isLocked ? onOpenMenu(alert) : editAlert(alert))}
          onLongPress={() => onOpenMenu(alert)}
        >
          {!isLargeText && (
            <View style={tw`flex-row items-center`}>
              <AssetIcon code={rule.base} size={32} />
              <View style={tw`-ml-3 rounded-full bg-card p-0.5`}>
                <AssetIcon code={rule.quote} size={32} />
              </View>
            </View>
          )}
          <View style={tw`flex-1`}>
            <Text variant="bodyStrong">{formatPair(rule)}</Text>
            {/* The limit keeps a target with 15 decimals on one line. */}
            <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.6}>
              {summary}
            </Text>
          </View>
          {isLocked && <PremiumBadge />}
        </Touchable>
        {!isLocked && (
          <Touchable
            role="switch"
            aria-label={label}
            aria-checked={isOn}
            style={tw`justify-center pl-2 pr-4`}
            onPress={() => toggleAlert(alert)}
          >
            <SwitchIndicator isOn={isOn} />
          </Touchable>
        )}
      </View>
      <View style={tw`mx-4 border-t border-border`}>
        <AlertStatusRow alert={alert} />
      </View>
    </Card>
  );
});
