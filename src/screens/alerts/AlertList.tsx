import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { StaleRatesBanner } from '../../components/StaleRatesBanner';
import { Text } from '../../components/Text';
import { MenuSheet } from '../../components/sheets/MenuSheet';
import { useRateStatus } from '../../components/useRateStatus';
import type { Alert } from '../../domain/alerts/alert';
import { findLockedCode } from '../../domain/alerts/alertRule';
import { useTier } from '../../providers/selectors';
import { useTheme } from '../../providers/theme';
import { AlertCard } from './AlertCard';
import { DeleteAlertSheet } from './DeleteAlertSheet';
import { useAlertActions } from './useAlertActions';
import { formatPair } from './useRuleText';

const RENDERED_VIEWPORT_COUNT = 5;

export function AlertList({ alerts }: { alerts: Alert[] }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const tier = useTier();
  const { editAlert, unlockAlert } = useAlertActions();
  const [sheet, setSheet] = useState<{ kind: 'menu' | 'delete'; alert: Alert } | null>(null);
  const assetCodes = alerts.flatMap(({ rule }) => [rule.base, rule.quote]);
  const rateStatus = useRateStatus(assetCodes);
  const openMenu = useCallback((alert: Alert) => setSheet({ kind: 'menu', alert }), []);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <FlatList
        data={alerts}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={tw`w-full max-w-content gap-3 self-center p-4`}
        refreshControl={<RateRefreshControl />}
        renderItem={({ item }) => <AlertCard alert={item} onOpenMenu={openMenu} />}
        ListHeaderComponent={
          rateStatus?.staleCause ? <StaleRatesBanner assetCodes={assetCodes} /> : null
        }
        ListFooterComponent={
          rateStatus?.staleCause === null ? (
            <Text variant="caption" color="textSecondary" style={tw`text-center`}>
              {rateStatus.ageText}
            </Text>
          ) : null
        }
      />
      {sheet?.kind === 'menu' && (
        <MenuSheet
          title={formatPair(sheet.alert.rule)}
          items={[
            findLockedCode(sheet.alert.rule, tier)
              ? {
                  icon: 'diamond-outline',
                  title: t('alerts.unlock'),
                  onPress: () => unlockAlert(sheet.alert),
                }
              : {
                  icon: 'create-outline',
                  title: t('common.edit'),
                  onPress: () => editAlert(sheet.alert),
                },
            {
              icon: 'trash-outline',
              title: t('alerts.delete.action'),
              isDestructive: true,
              onPress: () => setSheet({ kind: 'delete', alert: sheet.alert }),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'delete' && <DeleteAlertSheet alert={sheet.alert} onClose={closeSheet} />}
    </>
  );
}
