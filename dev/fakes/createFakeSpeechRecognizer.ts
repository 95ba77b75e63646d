import { createStore } from 'zustand';
import type {
  SpeechRecognizer,
  SpeechResult,
  SpeechSession,
} from '../../src/services/speechRecognizer/SpeechRecognizer';
import type { Fake } from './Fake';

const WORD_INTERVAL_MS = 400;

const SAMPLE_TRANSCRIPT_BY_LOCALE: Record<string, string> = {
  'en-US': 'twelve dollars and ninety-nine cents',
  'es-ES': 'cuarenta euros con cincuenta',
  'es-MX': 'dos mil quinientos pesos',
  'ru-RU': 'полторы тысячи рублей',
};

interface SpeechControls {
  isPermitted: boolean;
  model: 'installed' | 'downloadable' | 'unavailable';
  downloadOutcome: 'installed' | 'pending' | 'failed';
  /** What the user says. Null selects a sample in the session's locale. */
  transcript: string | null;
  /** What follows the last word. With 'manual', the session runs until it is stopped. */
  ending: 'automatic' | 'manual' | 'failure';
  isRecording: boolean;
}

export function createFakeSpeechRecognizer(): Fake<SpeechRecognizer, SpeechControls> {
  const controls = createStore<SpeechControls>(() => ({
    isPermitted: true,
    model: 'installed',
    downloadOutcome: 'installed',
    transcript: null,
    ending: 'automatic',
    isRecording: false,
  }));

  /** Emits the transcript one word at a time. */
  function startSession(locale: string, onTranscript: (transcript: string) => void): SpeechSession {
    const transcript = controls.getState().transcript ?? SAMPLE_TRANSCRIPT_BY_LOCALE[locale] ?? '';
    const words = transcript.split(' ');
    let wordCount = 0;
    let resolveResult: (result: SpeechResult) => void;
    const result = new Promise<SpeechResult>((resolve) => (resolveResult = resolve));

    function endSession(sessionResult: SpeechResult): void {
      clearInterval(timer);
      controls.setState({ isRecording: false });
      resolveResult(sessionResult);
    }

    const timer = setInterval(() => {
      const { ending } = controls.getState();
      wordCount += 1;
      if (wordCount <= words.length) onTranscript(words.slice(0, wordCount).join(' '));
      else if (ending === 'automatic') endSession({ kind: 'recognized', transcript });
      else if (ending === 'failure') endSession({ kind: 'failed' });
    }, WORD_INTERVAL_MS);

    controls.setState({ isRecording: true });
    return {
      result,
      stopRecording: () => endSession({ kind: 'recognized', transcript }),
      cancelRecording: () => endSession({ kind: 'cancelled' }),
    };
  }

  return {
    controls,
    startSession,
    requestPermission: async () => controls.getState().isPermitted,

    async getModels() {
      const { model } = controls.getState();
      const locales = Object.keys(SAMPLE_TRANSCRIPT_BY_LOCALE);
      return {
        installedLocales: model === 'installed' ? locales : [],
        downloadableLocales: model === 'downloadable' ? locales : [],
      };
    },

    async downloadModel(locale) {
      const { downloadOutcome } = controls.getState();
      if (downloadOutcome === 'failed') throw new Error(`model download failed: locale=${locale}`);
      if (downloadOutcome === 'installed') controls.setState({ model: 'installed' });
      return downloadOutcome;
    },
  };
}
