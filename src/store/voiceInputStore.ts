import { createStore, type StoreApi } from 'zustand';
import type { Decimal } from '../domain/money/decimal';
import { getLocaleTag, type Language } from '../domain/settings/settings';
import { parseSpokenAmount } from '../domain/voice/parseSpokenAmount';
import { parseSpokenCurrency } from '../domain/voice/parseSpokenCurrency';
import { selectSpeechLocale } from '../domain/voice/selectSpeechLocale';
import type {
  SpeechRecognizer,
  SpeechSession,
} from '../services/speechRecognizer/SpeechRecognizer';

export interface SpokenAmount {
  amount: Decimal;
  currencyCode: string | null;
  transcript: string;
}

export type VoiceProblem =
  | { status: 'noAmount'; transcript: string }
  | { status: 'modelMissing'; locale: string; isDownloading: boolean }
  | { status: 'denied' | 'languageUnavailable' | 'modelPending' | 'downloadFailed' | 'failed' };

export type VoiceInput =
  | { status: 'preparing' }
  | { status: 'listening'; transcript: string }
  | ({ status: 'recognized' } & SpokenAmount)
  | VoiceProblem;

export interface VoiceInputState {
  input: VoiceInput;
  /** Checks the permission and the speech model, then listens for one amount. */
  startListening(): Promise<void>;
  /** Ends the recording and uses what was spoken so far. */
  stopListening(): void;
  /** Releases the microphone and ignores the outcome of any action in progress. */
  cancelListening(): void;
  /** Downloads the speech model of `locale`, and listens if it is installed at once. */
  downloadModel(locale: string): Promise<void>;
}

export type VoiceInputStore = StoreApi<VoiceInputState>;

/** Creates the state of one open voice sheet. It ends with the sheet, so it is not in `Stores`. */
export function createVoiceInputStore(
  recognizer: SpeechRecognizer,
  language: Language,
  regionCode: string | null,
): VoiceInputStore {
  let session: SpeechSession | undefined;
  /** Increments on every cancellation, so that an action can detect one after an `await`. */
  let generation = 0;

  /** Returns the installed locale to listen in, or the reason why there is none. */
  async function prepareLocale(): Promise<string | VoiceProblem> {
    if (!(await recognizer.requestPermission())) return { status: 'denied' };

    const { installedLocales, downloadableLocales } = await recognizer.getModels(language);
    const installedLocale = selectSpeechLocale(installedLocales, language, regionCode);
    if (installedLocale !== undefined) return installedLocale;

    const locale = selectSpeechLocale(downloadableLocales, language, regionCode);
    if (locale === undefined) return { status: 'languageUnavailable' };
    return { status: 'modelMissing', locale, isDownloading: false };
  }

  /** The recognizer's `locale` decides the separators; the user's region decides which "pesos". */
  function parseTranscript(transcript: string, locale: string): VoiceInput {
    const amount = parseSpokenAmount(transcript, locale);
    if (amount === null) return { status: 'noAmount', transcript };
    const currencyCode = parseSpokenCurrency(transcript, getLocaleTag(language, regionCode));
    return { status: 'recognized', amount, currencyCode, transcript };
  }

  async function recordAmount(locale: string): Promise<void> {
    const showTranscript = (transcript: string): void =>
      setInput({ status: 'listening', transcript });
    showTranscript('');
    session = recognizer.startSession(locale, showTranscript);
    const result = await session.result;
    if (result.kind === 'recognized') setInput(parseTranscript(result.transcript, locale));
    else if (result.kind !== 'cancelled') setInput({ status: result.kind });
  }

  function setInput(input: VoiceInput): void {
    store.setState({ input });
  }

  const store = createStore<VoiceInputState>((_set, get) => ({
    input: { status: 'preparing' },

    async startListening() {
      get().cancelListening();
      const startGeneration = generation;
      setInput({ status: 'preparing' });
      const preparation = await prepareLocale().catch((): VoiceProblem => ({ status: 'failed' }));
      if (generation !== startGeneration) return;
      if (typeof preparation === 'string') await recordAmount(preparation);
      else setInput(preparation);
    },

    stopListening: () => session?.stopRecording(),

    cancelListening() {
      generation += 1;
      session?.cancelRecording();
    },

    async downloadModel(locale) {
      const startGeneration = generation;
      setInput({ status: 'modelMissing', locale, isDownloading: true });
      const outcome = await recognizer.downloadModel(locale).catch(() => 'failed');
      if (generation !== startGeneration) return;
      if (outcome === 'installed') await get().startListening();
      else setInput({ status: outcome === 'pending' ? 'modelPending' : 'downloadFailed' });
    },
  }));
  return store;
}
