import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { ImportPlan } from '../../domain/importExport/planImport';
import { truncateText } from './truncateText';

const MAX_NAME_LIST_LENGTH = 160;

interface ReplaceConfirmSheetProps {
  plan: ImportPlan;
  onConfirm(): void;
  onClose(): void;
}

export function ReplaceConfirmSheet({ plan, ...props }: ReplaceConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const names = plan.changes
    .filter((change) => change.deletedPurchaseIds.length > 0)
    .map(({ target }) => t('importExport.replace.quotedName', { name: target.portfolio.name }));
  const scope = t('importExport.replace.scope', {
    names: truncateText(names.join(', '), MAX_NAME_LIST_LENGTH),
  });
  const count = plan.unrestoredPurchases.length;
  const consequence =
    count > 0
      ? t('importExport.replace.unrestored', { count })
      : t('importExport.replace.allRestored');

  return (
    <ConfirmSheet
      title={t('importExport.replace.question')}
      message={`${scope} ${consequence}\n\n${t('importExport.undo.hint')}`}
      confirmTitle={t('importExport.mode.replace')}
      {...props}
    />
  );
}
