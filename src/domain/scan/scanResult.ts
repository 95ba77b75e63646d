import type { Decimal } from '../money/decimal';

/** A rectangle in image pixels, with the origin at the top left. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One line of recognized text. */
export interface TextLine extends Box {
  text: string;
}

export interface ScanResult {
  /** Always positive. */
  amount: Decimal;
  /** Null when the image names no currency, or uses a sign that several share, such as `kr`. */
  currencyCode: string | null;
  /** Whether the currency was written as `$` alone, so `currencyCode` is only a default. */
  isBareDollar: boolean;
  /** From 0 to 1: the candidate's share of the ranking weight of all candidates. */
  confidence: number;
  /** The recognized text that holds the amount. */
  rawText: string;
  /** The area of the image to outline. */
  box: Box;
}
