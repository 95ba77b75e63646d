import type { StillImage } from '../../src/services/camera/Camera';
import { SAMPLE_SIZE, type ScanSample } from './ScanSample';
import { MEXICAN_RECEIPT } from './receiptSample';
import { DOLLAR_TAG, EURO_TAG, RUSSIAN_TAG } from './tagSamples';

const SAMPLES = {
  dollarTag: DOLLAR_TAG,
  russianTag: RUSSIAN_TAG,
  euroTag: EURO_TAG,
  mexicanReceipt: MEXICAN_RECEIPT,
  blankWall: { backgroundColors: ['#B8B1A4', '#5F5A51'], rectangles: [], lines: [] },
} satisfies Record<string, ScanSample>;

export type SampleName = keyof typeof SAMPLES;

/** No file exists: the image's `uri` is the name of its sample. */
export function createSampleImage(name: SampleName): StillImage {
  return { uri: name, width: SAMPLE_SIZE, height: SAMPLE_SIZE };
}

export function getSample(image: StillImage): ScanSample {
  return SAMPLES[image.uri as SampleName];
}
