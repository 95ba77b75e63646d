import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/sheets/Sheet';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { VoiceInput, VoiceProblem } from '../../store/voiceInputStore';
import { ListeningView } from './ListeningView';
import { VoiceProblemView } from './VoiceProblemView';
import { useVoiceInput, type VoiceInputHandlers } from './useVoiceInput';

export function VoiceSheet(handlers: VoiceInputHandlers): ReactNode {
  const { t } = useTranslation();
  const { input, startListening, stopListening, downloadModel } = useVoiceInput(handlers);
  // The transcript is not announced, because the microphone would record the screen reader.
  useAnnouncement(isProblem(input) ? t(`voice.problems.${input.status}.title`) : undefined);

  return (
    <Sheet title={t('voice.title')} onClose={handlers.onClose}>
      {isProblem(input) ? (
        <VoiceProblemView problem={input} onRetry={startListening} onDownload={downloadModel} />
      ) : (
        <ListeningView
          transcript={input.status === 'preparing' ? null : input.transcript}
          onStop={stopListening}
        />
      )}
    </Sheet>
  );
}

function isProblem(input: VoiceInput): input is VoiceProblem {
  return !['preparing', 'listening', 'recognized'].includes(input.status);
}
