import type { Language } from '../../domain/settings/settings';

/** Tags such as `es-MX`. The lists may include other languages than the requested one. */
export interface SpeechModels {
  installedLocales: string[];
  downloadableLocales: string[];
}

/** `transcript` is empty after silence. */
export type SpeechResult =
  | { kind: 'recognized'; transcript: string }
  | { kind: 'cancelled' | 'denied' | 'languageUnavailable' | 'failed' };

export interface SpeechSession {
  /** Resolves when the speaker pauses or the session is ended. It never rejects. */
  result: Promise<SpeechResult>;
  /** Ends the recording and recognizes what it holds. */
  stopRecording(): void;
  /** Discards the recording. It does nothing once `result` has resolved. */
  cancelRecording(): void;
}

/** Recognizes speech on the device: audio is never uploaded or stored. */
export interface SpeechRecognizer {
  /** Prompts if the system allows it. Returns whether the microphone and recognizer may be used. */
  requestPermission(): Promise<boolean>;
  getModels(language: Language): Promise<SpeechModels>;
  /** 'pending' means that the system finishes the download later. Rejects if it fails. */
  downloadModel(locale: string): Promise<'installed' | 'pending'>;
  /** `locale` must be installed. `onTranscript` receives all the text recognized so far. */
  startSession(locale: string, onTranscript: (transcript: string) => void): SpeechSession;
}
