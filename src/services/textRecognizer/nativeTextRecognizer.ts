import { getTextRecognitionModule } from '../../../modules/text-recognition';
import type { TextRecognizer } from './TextRecognizer';

export const nativeTextRecognizer: TextRecognizer = {
  recognizeLines: (image) => getTextRecognitionModule().recognizeLines(image.uri),
};
