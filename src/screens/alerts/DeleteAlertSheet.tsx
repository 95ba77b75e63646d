import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { Alert } from '../../domain/alerts/alert';
import { useIsOnline } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';
import { formatPair, useRuleText } from './useRuleText';

export function DeleteAlertSheet({ alert, onClose }: { alert: Alert; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { summarizeRule } = useRuleText();
  const { deleteAlert } = useStoreActions('alerts');
  const isOnline = useIsOnline();

  async function confirmDeletion(): Promise<void> {
    await deleteAlert(alert.id);
    const canStillFire = !isOnline && alert.serverId !== null;
    showToast(t(canStillFire ? 'alerts.toast.deletedOffline' : 'alerts.toast.deleted'));
  }

  return (
    <ConfirmSheet
      title={t('alerts.delete.title')}
      message={t('alerts.delete.message', {
        pair: formatPair(alert.rule),
        rule: summarizeRule(alert.rule),
      })}
      confirmTitle={t('common.delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  );
}
