import type { SpeechRecognizer } from './SpeechRecognizer';

export const nativeSpeechRecognizer: SpeechRecognizer = {};
