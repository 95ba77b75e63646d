import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/Toast';
import { canUseAsset } from '../../../domain/entitlement/tier';
import { getTradeSide } from '../../../domain/portfolio/ledger';
import type { Purchase } from '../../../domain/portfolio/purchase';
import type { PurchaseFormOutput } from '../../../domain/portfolio/purchaseSchema';
import { useAppNavigation } from '../../../providers/navigation';
import { useTier } from '../../../providers/selectors';
import { useServices } from '../../../providers/services';
import { useStoreActions } from '../../../providers/stores';
import { useOpenPaywall } from '../../../providers/useOpenPaywall';
import { useFormatOversell } from './useFormatOversell';
import { OVERSELL_ERROR_TYPE, TRADE_FIELD_NAMES } from './usePurchaseField';
import type { PurchaseEditorProps, PurchaseForm } from './usePurchaseForm';

interface PurchaseActions {
  /** True once a write has succeeded and the editor is closing. */
  isFinished: boolean;
  /** Shows every failure in the form. */
  submitForm(): Promise<void>;
  /** Shows an oversell in the form, and rejects if the write fails. */
  requestDeletion(purchase: Purchase): Promise<void>;
}

export function usePurchaseActions(
  form: PurchaseForm,
  { portfolio, editedPurchase }: PurchaseEditorProps,
): PurchaseActions {
  const { t } = useTranslation();
  const { idGenerator } = useServices();
  const { deletePurchase, savePurchase } = useStoreActions('portfolios');
  const formatOversell = useFormatOversell();
  const navigation = useAppNavigation();
  const openPaywall = useOpenPaywall();
  const tier = useTier();
  // One id for the editor's lifetime, so that a repeated submit cannot store a second purchase.
  const [id] = useState(() => editedPurchase?.id ?? idGenerator.createUuid());
  const [isFinished, setIsFinished] = useState(false);
  const { dirtyFields } = form.formState;

  // Runs after the render that disables `DiscardChangesGuard`.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  /** Opens the Paywall and returns false if Premium lapsed while the editor was open. */
  function ensureUnlocked(newAssetCode: string): boolean {
    const assetCodes = [newAssetCode, editedPurchase?.assetCode ?? newAssetCode];
    const assetCode = assetCodes.find((code) => !canUseAsset(tier, code));
    if (assetCode) openPaywall({ kind: 'asset', assetCode });
    return assetCode === undefined;
  }

  async function saveFields(fields: PurchaseFormOutput): Promise<void> {
    if (!ensureUnlocked(fields.assetCode)) return;
    const oversell = await savePurchase({ ...fields, id, portfolioId: portfolio.id });
    if (oversell) {
      const fieldName = TRADE_FIELD_NAMES.find((name) => dirtyFields[name]) ?? 'quantity';
      const error = { type: OVERSELL_ERROR_TYPE, message: formatOversell(oversell, id) };
      form.setError(fieldName, error, { shouldFocus: true });
    } else {
      showToast(t(`portfolios.editor.saved.${getTradeSide(fields)}`));
      setIsFinished(true);
    }
  }

  async function requestDeletion(purchase: Purchase): Promise<void> {
    if (!ensureUnlocked(purchase.assetCode)) return;
    const oversell = await deletePurchase(purchase);
    if (oversell) {
      form.setError('root', { message: formatOversell(oversell, id) });
    } else {
      showToast(t(`portfolios.editor.deleted.${getTradeSide(purchase)}`));
      setIsFinished(true);
    }
  }

  const submitForm = form.handleSubmit((fields) =>
    saveFields(fields).catch(() => form.setError('root', { message: t('common.saveFailed') })),
  );
  return { isFinished, submitForm, requestDeletion };
}
