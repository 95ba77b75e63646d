import type { Box, TextLine } from '../../src/domain/scan/scanResult';

/** Every sample image is a square with sides of this many pixels. */
export const SAMPLE_SIZE = 1600;
/** The height of Inter's capitals and digits, in em. */
export const CAP_HEIGHT = 0.73;

/** Text that is both drawn in its box and returned by the fake recognizer. */
export interface PrintedLine extends TextLine {
  isBold?: boolean;
}

export interface ScanSample {
  /** The colours at the centre and at the edge of the background. */
  backgroundColors: [string, string];
  /** Drawn in order, below the text. */
  rectangles: (Box & { fill: string; rx?: number; opacity?: number })[];
  barcode?: Box;
  lines: PrintedLine[];
}

interface LineOptions extends Omit<PrintedLine, 'text' | 'width'> {
  /** The part of the line that lies at `x`. */
  align?: keyof typeof ALIGNMENT_FRACTIONS;
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Creates a line whose box is about as wide as `text` is in Inter. */
export function createLine(text: string, { align = 'left', ...line }: LineOptions): PrintedLine {
  const widthInEm = Array.from(text, estimateCharacterWidth).reduce((sum, width) => sum + width);
  const width = (widthInEm * line.height) / CAP_HEIGHT;
  return { ...line, text, width, x: line.x - width * ALIGNMENT_FRACTIONS[align] };
}

function estimateCharacterWidth(character: string): number {
  if (/[ .,:/Iijlt]/.test(character)) return 0.28;
  if (/[1rfг]/.test(character)) return 0.42;
  if (/[MWm%]/.test(character)) return 0.92;
  return character === character.toUpperCase() ? 0.67 : 0.58;
}
