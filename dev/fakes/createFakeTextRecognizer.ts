import { createStore } from 'zustand';
import type { TextRecognizer } from '../../src/services/textRecognizer/TextRecognizer';
import { getSample } from '../scanSamples/sampleImages';
import type { Fake } from './Fake';

interface TextRecognizerControls {
  delayMs: number;
  isFailing: boolean;
}

/** Returns the lines that are printed on a sample image. */
export function createFakeTextRecognizer(): Fake<TextRecognizer, TextRecognizerControls> {
  const controls = createStore<TextRecognizerControls>(() => ({ delayMs: 0, isFailing: false }));
  return {
    controls,
    async recognizeLines(image) {
      const { delayMs, isFailing } = controls.getState();
      if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
      if (isFailing) throw new Error(`text recognition failed: uri=${image.uri}`);
      return getSample(image).lines;
    },
  };
}
