import { sliceBox } from './box';
import { findLinePrices, type LinePrice } from './findLinePrices';
import { normalizePriceText } from './normalizePriceText';
import type { Box, TextLine } from './scanResult';

export interface Price extends Omit<LinePrice, 'startIndex' | 'endIndex'> {
  /** The lowercase text that introduces the price, such as `total`. */
  label: string;
  /** The lowercase text after the price in its line, such as `/kg`. */
  suffix: string;
  rowIndex: number;
  rawText: string;
  box: Box;
}

// Shorter words are currency signs and tax flags. A look-alike may hold a digit: `cda4a`.
const WORD_PATTERN = /[a-zа-я][a-zа-я0]{2}/;

/** Finds the prices of `rows` in reading order, each with its label. */
export function findPrices(rows: TextLine[][]): Price[] {
  let heading = '';
  return rows.flatMap((row, rowIndex) => {
    const prices = findRowPrices(row, rowIndex, heading);
    heading = prices.length === 0 ? row.map(({ text }) => text).join(' ') : '';
    return prices;
  });
}

/** A price with no word before it takes the label of the previous price, or else `heading`. */
function findRowPrices(row: TextLine[], rowIndex: number, heading: string): Price[] {
  const prices: Price[] = [];
  let label = heading.toLowerCase();
  let pendingText = '';

  for (const line of row) {
    const hasDigit = /\d/.test(line.text);
    const text = hasDigit ? normalizePriceText(line.text) : line.text;
    const linePrices = hasDigit ? findLinePrices(text) : [];
    let textIndex = 0;
    linePrices.forEach(({ amount, mark, evidence, hasCents, startIndex, endIndex }, index) => {
      const precedingText = (pendingText + text.slice(textIndex, startIndex)).toLowerCase();
      if (WORD_PATTERN.test(precedingText)) label = precedingText;
      const suffix = text.slice(endIndex, linePrices[index + 1]?.startIndex).toLowerCase();
      const box = sliceBox(line, startIndex / text.length, endIndex / text.length);
      prices.push({
        amount,
        mark,
        evidence,
        hasCents,
        label,
        suffix,
        rowIndex,
        rawText: line.text,
        box,
      });
      pendingText = '';
      textIndex = endIndex;
    });
    pendingText += `${text.slice(textIndex)} `;
  }
  return prices;
}
