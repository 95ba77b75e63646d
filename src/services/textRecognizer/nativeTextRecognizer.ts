import type { TextRecognizer } from './TextRecognizer';

export const nativeTextRecognizer: TextRecognizer = {};
