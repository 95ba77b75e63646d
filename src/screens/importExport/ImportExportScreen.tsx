import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/StackScreen';
import type { StackScreenProps } from '../../providers/navigation';
import { useStoreActions, useStoreState } from '../../providers/stores';
import { ImportFailure } from './ImportFailure';
import { Overview } from './Overview';
import { Preview } from './Preview';
import { PreviewSkeleton } from './PreviewSkeleton';
import { describeFileError } from './errorText';

export function ImportExportScreen({ route }: StackScreenProps<'ImportExport'>): ReactNode {
  const { t } = useTranslation();
  const { closeImport } = useStoreActions('importExport');
  const step = useStoreState('importExport', (state) => state.step);
  const isIdle = step.kind === 'idle';

  // Going back from any other step returns to the overview.
  usePreventRemove(!isIdle, closeImport);
  useEffect(() => closeImport, [closeImport]);

  return (
    <StackScreen title={t(isIdle ? 'importExport.title' : 'importExport.import.title')}>
      {isIdle && <Overview portfolioId={route.params.portfolioId} />}
      {step.kind === 'parsing' && <PreviewSkeleton fileName={step.fileName} />}
      {step.kind === 'preview' && <Preview preview={step.preview} />}
      {step.kind === 'invalidFile' && (
        <ImportFailure fileName={step.fileName} {...describeFileError(step.fileError, t)} />
      )}
      {step.kind === 'readFailed' && (
        <ImportFailure
          title={t('importExport.readFailed.title')}
          message={t('importExport.readFailed.message')}
        />
      )}
    </StackScreen>
  );
}
