import { sliceBox } from './box';
import { findLinePrices, type LinePrice } from './findLinePrices';
import { normalizePriceText } from './normalizePriceText';
import { isIdentifierLabel } from './priceEvidence';
import type { Box, TextLine } from './scanResult';

export interface Price extends Omit<LinePrice, 'startIndex' | 'endIndex'> {
  /** The lowercase text that introduces the price, such as `total`. Empty if there is none. */
  label: string;
  isLabelAbove: boolean;
  /** The lowercase text after the price in its line, such as `/kg`. */
  suffix: string;
  rowIndex: number;
  rawText: string;
  box: Box;
}

// Shorter words are currency signs and tax flags. A recognizer may return 0 for the letter O.
const WORD_PATTERN = /[a-zа-я][a-zа-я0]{2}/;

/** Finds the prices of `rows` in reading order, each with its label. */
export function findPrices(rows: TextLine[][]): Price[] {
  let heading = '';
  return rows.flatMap((row, rowIndex) => {
    const prices = findRowPrices(row, rowIndex, heading);
    const rowText = prices.length === 0 ? row.map(({ text }) => text).join(' ') : '';
    // A row that ends in a number has its own value, even an illegible one.
    heading = /\d$/.test(rowText) ? '' : rowText.toLowerCase();
    return prices.filter(
      ({ evidence, label }) => evidence !== 'isolation' || !isIdentifierLabel(label),
    );
  });
}

/** The first price of `row` takes `heading` as its label when no word precedes it. */
function findRowPrices(row: TextLine[], rowIndex: number, heading: string): Price[] {
  const prices: Price[] = [];
  let pendingText = '';

  for (const line of row) {
    const hasDigit = /[\d０-９]/.test(line.text);
    const text = hasDigit ? normalizePriceText(line.text) : line.text;
    const linePrices = hasDigit ? findLinePrices(text) : [];
    let textIndex = 0;
    linePrices.forEach(({ amount, mark, evidence, hasCents, startIndex, endIndex }, index) => {
      const precedingText = (pendingText + text.slice(textIndex, startIndex)).toLowerCase();
      const rowLabel = WORD_PATTERN.test(precedingText) ? precedingText : '';
      const isLabelAbove = rowLabel === '' && prices.length === 0;
      const suffix = text.slice(endIndex, linePrices[index + 1]?.startIndex).toLowerCase();
      const box = sliceBox(line, startIndex / text.length, endIndex / text.length);
      prices.push({
        amount,
        mark,
        evidence,
        hasCents,
        label: isLabelAbove ? heading : rowLabel,
        isLabelAbove,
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
