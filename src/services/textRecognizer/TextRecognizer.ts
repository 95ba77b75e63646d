import type { TextLine } from '../../domain/scan/scanResult';
import type { StillImage } from '../camera/Camera';

/** Reads text on the device: an image is never uploaded. */
export interface TextRecognizer {
  /** Returns the lines in the pixel coordinates of `image`. Rejects if it cannot be decoded. */
  recognizeLines(image: StillImage): Promise<TextLine[]>;
}
