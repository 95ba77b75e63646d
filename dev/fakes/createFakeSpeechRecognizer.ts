import type { SpeechRecognizer } from '../../src/services/speechRecognizer/SpeechRecognizer';

export function createFakeSpeechRecognizer(): SpeechRecognizer {
  return {};
}
