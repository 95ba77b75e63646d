import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServices } from '../../providers/services';
import { useTheme } from '../../providers/theme';
import type { VoiceProblem } from '../../store/voiceInputStore';

const ICON_BY_STATUS: Record<VoiceProblem['status'], IconName> = {
  noAmount: 'ear',
  denied: 'mic-off',
  languageUnavailable: 'language',
  modelMissing: 'cloud-download',
  modelPending: 'time',
  downloadFailed: 'cloud-offline',
  failed: 'alert-circle',
};

interface VoiceProblemViewProps {
  problem: VoiceProblem;
  onRetry(): void;
  onDownload(locale: string): void;
}

export function VoiceProblemView({
  problem,
  onRetry,
  onDownload,
}: VoiceProblemViewProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { links } = useServices();
  const isDenied = problem.status === 'denied';
  return (
    <>
      <EmptyState
        illustration={ICON_BY_STATUS[problem.status]}
        title={t(`voice.problems.${problem.status}.title`)}
        message={t(`voice.problems.${problem.status}.message`)}
      >
        {problem.status === 'noAmount' && problem.transcript !== '' && (
          <Text variant="label" style={tw`text-center`}>
            {t('voice.heard', { transcript: problem.transcript })}
          </Text>
        )}
      </EmptyState>
      {isDenied && (
        <Button title={t('common.openSettings')} onPress={() => links.openSystemSettings()} />
      )}
      {problem.status === 'modelMissing' ? (
        <Button
          title={t('voice.download')}
          isBusy={problem.isDownloading}
          onPress={() => onDownload(problem.locale)}
        />
      ) : (
        <Button
          variant={isDenied ? 'secondary' : 'primary'}
          icon="mic"
          title={t('voice.tryAgain')}
          onPress={onRetry}
        />
      )}
    </>
  );
}
