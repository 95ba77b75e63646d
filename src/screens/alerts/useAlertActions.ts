import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import type { Alert } from '../../domain/alerts/alert';
import { findLockedCode } from '../../domain/alerts/alertRule';
import { useAppNavigation } from '../../providers/navigation';
import { useTier } from '../../providers/selectors';
import { useServices } from '../../providers/services';
import { useStores } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import { useRuleText } from './useRuleText';

interface AlertActions {
  editAlert(alert: Alert): void;
  unlockAlert(alert: Alert): void;
  toggleAlert(alert: Alert): Promise<void>;
  enableNotifications(): Promise<void>;
  retrySync(): Promise<void>;
  /** Tells the user if the alert `id`, just saved or resumed, cannot fire yet. */
  reportActivation(id: string): Promise<void>;
}

export function useAlertActions(): AlertActions {
  const { t } = useTranslation();
  const { links, push } = useServices();
  const { alerts, entitlement } = useStores();
  const { explainPassedTarget } = useRuleText();
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const tier = useTier();
  const findAlert = (id: string): Alert | undefined =>
    alerts.getState().alerts.find((alert) => alert.id === id);

  async function reportActivation(id: string): Promise<void> {
    const pauseReason = findAlert(id)?.pauseReason;
    if (pauseReason) return showToast(t(`alerts.toast.${pauseReason}`), 'info');

    // The device's rate may be a day old, so only the server knows if the target is passed.
    await alerts.getState().syncAlerts();
    const alert = findAlert(id);
    if (alert?.isTargetPassed && alert.rule.type === 'once') {
      showToast(explainPassedTarget(alert.rule), 'info');
    }
  }

  return {
    reportActivation,
    editAlert: ({ id }) => navigation.navigate('AlertEditor', { alertId: id }),
    unlockAlert({ rule }) {
      const assetCode = findLockedCode(rule, tier);
      if (assetCode) openPaywall({ kind: 'asset', assetCode });
    },
    async toggleAlert({ id, state }) {
      try {
        if (state === 'active') return await alerts.getState().pauseAlert(id);
        await alerts.getState().resumeAlert(id);
        await reportActivation(id);
      } catch {
        showToast(t('common.saveFailed'), 'error');
      }
    },
    async enableNotifications() {
      if ((await push.getPermission()) === 'denied') return links.openSystemSettings();
      await push.requestPermission();
      await alerts.getState().syncAlerts();
    },
    async retrySync() {
      await entitlement.getState().verifyEntitlement();
      await alerts.getState().syncAlerts();
    },
  };
}
