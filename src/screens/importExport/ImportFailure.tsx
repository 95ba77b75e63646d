import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { useAnnouncement } from '../../components/useAnnouncement';
import { FileCard } from './FileCard';
import { PickFileButton } from './PickFileButton';
import type { ErrorText } from './errorText';

export function ImportFailure({ fileName, ...text }: ErrorText & { fileName?: string }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(`${text.title}. ${text.message}`);
  return (
    <ScrollContent>
      {fileName !== undefined && (
        <FileCard name={fileName} status={t('importExport.import.nothingImported')} />
      )}
      <EmptyState illustration="alert-circle-outline" {...text}>
        <PickFileButton title={t('importExport.import.chooseAnotherFile')} />
      </EmptyState>
    </ScrollContent>
  );
}
