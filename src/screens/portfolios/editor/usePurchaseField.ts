import { type ControllerRenderProps, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../../domain/portfolio/purchase';
import type { PurchaseFormValues } from '../../../domain/portfolio/purchaseForm';
import type { PurchaseFormError } from '../../../domain/portfolio/purchaseSchema';
import type { PurchaseForm } from './usePurchaseForm';

/** The fields that can cause or resolve an oversell. */
export const TRADE_FIELD_NAMES: (keyof PurchaseFormValues)[] = ['quantity', 'assetCode', 'date'];

/** The `type` of a field error whose `message` is already translated. */
export const OVERSELL_ERROR_TYPE = 'oversell';

/** Returns one field of `form`, with its error in the user's language. */
export function usePurchaseField<Name extends keyof PurchaseFormValues>(
  { control }: PurchaseForm,
  name: Name,
): ControllerRenderProps<PurchaseFormValues, Name> & { error?: string } {
  const { t } = useTranslation();
  // After a submit, `deps` makes any edit clear an oversell message beside another field.
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: TRADE_FIELD_NAMES },
  });
  const { error } = fieldState;
  if (!error || error.type === OVERSELL_ERROR_TYPE) return { ...field, error: error?.message };

  const reason = error.message as PurchaseFormError;
  return { ...field, error: t(`portfolios.editor.errors.${reason}`, { limit: MAX_NOTE_LENGTH }) };
}
