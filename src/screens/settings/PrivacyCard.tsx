import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SwitchRow } from '../../components/ListRow';
import { showToast } from '../../components/Toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useSetting } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';

export function PrivacyCard(): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useStoreActions('settings');
  const { deleteServerData } = useStoreActions('privacy');
  const analyticsConsent = useSetting('analyticsConsent');
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteServerData();
    showToast(t('settings.deleteData.done'));
  }

  return (
    <ListCard>
      <SwitchRow
        icon="analytics-outline"
        title={t('settings.analytics')}
        isOn={analyticsConsent === 'granted'}
        onChange={(isOn) => updateSettings({ analyticsConsent: isOn ? 'granted' : 'denied' })}
      />
      <ListRow
        icon="trash-outline"
        title={t('settings.deleteData.title')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.deleteData.question')}
          message={t('settings.deleteData.message')}
          confirmTitle={t('common.delete')}
          errorMessage={t('settings.deleteData.failed')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ListCard>
  );
}
