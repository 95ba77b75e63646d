export type SpeechRecognizer = object;
