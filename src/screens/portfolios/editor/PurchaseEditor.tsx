import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../components/ScrollContent';
import { StackScreen } from '../../../components/StackScreen';
import { DiscardChangesGuard } from '../../../components/forms/DiscardChangesGuard';
import { useTheme } from '../../../providers/theme';
import { DeletePurchaseButton } from './DeletePurchaseButton';
import { PurchaseFields } from './PurchaseFields';
import { PurchaseFooter } from './PurchaseFooter';
import { usePurchaseActions } from './usePurchaseActions';
import { type PurchaseEditorProps, usePurchaseForm } from './usePurchaseForm';

export function PurchaseEditor(props: PurchaseEditorProps): ReactNode {
  const { editedPurchase } = props;
  const { t } = useTranslation();
  const { tw } = useTheme();
  const form = usePurchaseForm(props);
  const { isFinished, submitForm, requestDeletion } = usePurchaseActions(form, props);
  const side = useWatch({ control: form.control, name: 'side' });

  return (
    <StackScreen
      title={t(`portfolios.editor.titles.${editedPurchase ? 'edit' : 'new'}.${side}`)}
      exitAction="close"
      footer={<PurchaseFooter form={form} onSave={submitForm} />}
    >
      <ScrollContent contentContainerStyle={tw`pt-0`} keyboardDismissMode="interactive">
        <PurchaseFields form={form} {...props} />
        {editedPurchase && (
          <DeletePurchaseButton purchase={editedPurchase} onConfirm={requestDeletion} />
        )}
      </ScrollContent>
      <DiscardChangesGuard hasChanges={form.formState.isDirty && !isFinished} />
    </StackScreen>
  );
}
