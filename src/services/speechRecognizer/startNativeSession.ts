import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';
import type { SpeechResult, SpeechSession } from './SpeechRecognizer';

export function startNativeSession(
  locale: string,
  onTranscript: (transcript: string) => void,
): SpeechSession {
  let transcript = '';
  let isActive = true;
  let resolveResult: (result: SpeechResult) => void;
  const result = new Promise<SpeechResult>((resolve) => (resolveResult = resolve));

  function endSession(sessionResult: SpeechResult): void {
    if (!isActive) return;
    isActive = false;
    subscriptions.forEach((subscription) => subscription.remove());
    // From iOS 18, the microphone stays open after a final result.
    ExpoSpeechRecognitionModule.abort();
    resolveResult(sessionResult);
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
      // A final result can be empty although the interim ones were not.
      transcript = results[0]?.transcript || transcript;
      onTranscript(transcript);
      if (isFinal) endSession({ kind: 'recognized', transcript });
    }),
    // On iOS, some errors are not followed by an 'end' event.
    ExpoSpeechRecognitionModule.addListener('error', ({ error }) =>
      endSession(getErrorResult(error, transcript)),
    ),
    ExpoSpeechRecognitionModule.addListener('end', () =>
      endSession({ kind: 'recognized', transcript }),
    ),
  ];

  ExpoSpeechRecognitionModule.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    interimResults: true,
    maxAlternatives: 1,
  });
  return {
    result,
    stopRecording: () => ExpoSpeechRecognitionModule.stop(),
    cancelRecording: () => endSession({ kind: 'cancelled' }),
  };
}

function getErrorResult(code: ExpoSpeechRecognitionErrorCode, transcript: string): SpeechResult {
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
      return { kind: 'recognized', transcript };
    case 'not-allowed':
      return { kind: 'denied' };
    // iOS reports a missing model, and Dictation being off, as 'service-not-allowed'.
    case 'service-not-allowed':
    case 'language-not-supported':
      return { kind: 'languageUnavailable' };
    default:
      return { kind: 'failed' };
  }
}
