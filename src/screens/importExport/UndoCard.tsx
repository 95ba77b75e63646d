import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { UndoableImport } from '../../database/importRepository';
import { useFormatter } from '../../providers/formatter';
import { useCurrentTime } from '../../providers/selectors';
import { useStoreActions } from '../../providers/stores';
import { useTheme } from '../../providers/theme';
import { CardHeader } from './CardHeader';

export function UndoCard({ undoableImport }: { undoableImport: UndoableImport }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatDateTime } = useFormatter();
  const currentTime = useCurrentTime();
  const { undoImport } = useStoreActions('importExport');
  const [isConfirming, setIsConfirming] = useState(false);

  const { id, fileName, importedAt, insertedCount, deletedCount } = undoableImport;
  const time = formatDateTime(importedAt, currentTime);
  const confirmationSentences = [
    t('importExport.undo.message'),
    insertedCount > 0 && t('importExport.undo.removed', { count: insertedCount }),
    deletedCount > 0 && t('importExport.undo.restored', { count: deletedCount }),
  ];

  async function confirmUndo(): Promise<void> {
    await undoImport(id);
    showToast(t('importExport.undo.done'));
  }

  return (
    <Card style={tw`gap-3`}>
      <CardHeader
        icon="checkmark"
        title={fileName}
        description={t('importExport.undo.summary', { count: insertedCount, time })}
      />
      <Text variant="detail" color="textSecondary">
        {t('importExport.undo.hint')}
      </Text>
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        title={t('importExport.undo.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('importExport.undo.question')}
          message={confirmationSentences.filter(Boolean).join(' ')}
          confirmTitle={t('importExport.undo.confirm')}
          onConfirm={confirmUndo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
