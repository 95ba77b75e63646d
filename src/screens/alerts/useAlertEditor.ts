import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { type Alert, MAX_ALERT_COUNT } from '../../domain/alerts/alert';
import { type AlertRule, findLockedCode, selectDefaultPair } from '../../domain/alerts/alertRule';
import { type StackParams, useAppNavigation } from '../../providers/navigation';
import { useTier } from '../../providers/selectors';
import { useServices } from '../../providers/services';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { useOpenPaywall } from '../../providers/useOpenPaywall';
import { useAlertActions } from './useAlertActions';
import { type AlertForm, useAlertForm } from './useAlertForm';

interface AlertEditor {
  /** Undefined for a new alert. */
  alert: Alert | undefined;
  form: AlertForm;
  hasChanges: boolean;
  saveError: string | null;
  submitForm(): Promise<void>;
}

export function useAlertEditor({ alertId, base, quote }: StackParams['AlertEditor']): AlertEditor {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const tier = useTier();
  const { idGenerator } = useServices();
  const { saveAlert } = useStoreActions('alerts');
  const { reportActivation } = useAlertActions();
  const { sourceCode, rowCodes } = useStoreState('converter', (state) => state.converter);
  const alerts = useStoreState('alerts', (state) => state.alerts);
  const alert = alerts.find(({ id }) => id === alertId);
  const form = useAlertForm(
    alert?.rule,
    selectDefaultPair([base, quote, sourceCode, ...rowCodes], tier),
  );
  // One id for the editor's lifetime, so that a double tap on Save creates one alert.
  const [savedId] = useState(() => alertId ?? idGenerator.createUuid());
  const [isSaved, setIsSaved] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isDeleted = alertId !== undefined && !alert;
  const isFinished = isSaved || isDeleted;

  // An effect, so that the discard guard has seen `hasChanges` become false.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  async function saveRule(rule: AlertRule): Promise<void> {
    if (!alert && alerts.length >= MAX_ALERT_COUNT) {
      return setSaveError(t('alerts.syncErrors.limitReached', { limit: MAX_ALERT_COUNT }));
    }
    try {
      await saveAlert(rule, savedId);
      showToast(t('alerts.toast.saved'));
      void reportActivation(savedId);
      setIsSaved(true);
    } catch {
      setSaveError(t('common.saveFailed'));
    }
  }

  async function saveOrUnlockRule(rule: AlertRule): Promise<void> {
    const assetCode = findLockedCode(rule, tier);
    if (assetCode) openPaywall({ kind: 'asset', assetCode }, () => saveRule(rule));
    else await saveRule(rule);
  }

  return {
    alert,
    form,
    hasChanges: form.isDirty && !isFinished,
    saveError,
    submitForm: () => form.submitRule(saveOrUnlockRule),
  };
}
