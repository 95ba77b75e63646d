import type { TextRecognizer } from '../../src/services/textRecognizer/TextRecognizer';

export function createFakeTextRecognizer(): TextRecognizer {
  return {};
}
