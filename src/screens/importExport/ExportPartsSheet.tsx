import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { ListCard, ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Sheet } from '../../components/sheets/Sheet';
import type { ExportFile } from '../../domain/importExport/importTypes';
import { useStoreActions } from '../../providers/stores';

interface ExportPartsSheetProps {
  parts: readonly ExportFile[];
  onClose(): void;
}

export function ExportPartsSheet({ parts, onClose }: ExportPartsSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('importExport.parts.title')} onClose={onClose}>
      <Text color="textSecondary">{t('importExport.parts.message')}</Text>
      <ListCard>
        {parts.map((file, index) => (
          <PartRow
            key={file.name}
            file={file}
            title={t('importExport.parts.name', { number: index + 1, total: parts.length })}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

function PartRow({ file, title }: { file: ExportFile; title: string }): ReactNode {
  const { t } = useTranslation();
  const { shareExportFile } = useStoreActions('importExport');
  const [status, setStatus] = useState<'idle' | 'sharing' | 'opened'>('idle');

  async function sharePart(): Promise<void> {
    setStatus('sharing');
    try {
      await shareExportFile(file);
      setStatus('opened');
    } catch {
      setStatus('idle');
      showToast(t('importExport.export.failed'), 'error');
    }
  }

  return (
    <ListRow
      icon={status === 'opened' ? 'checkmark-circle' : 'document-text-outline'}
      title={title}
      value={status === 'opened' ? t('importExport.parts.opened') : undefined}
      accessory={<Icon name="share-outline" size={20} color="textSecondary" />}
      disabled={status === 'sharing'}
      onPress={sharePart}
    />
  );
}
