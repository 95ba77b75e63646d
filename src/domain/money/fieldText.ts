import type { Decimal } from './decimal';
import type { NumberFormat } from './numberFormat';
import { parsePastedAmount } from './parseAmount';

/** Formats `value` for a number field: without grouping, which would be read as a decimal. */
export function formatFieldText(value: Decimal, numberFormat: NumberFormat): string {
  return value.toFixed().replace('.', numberFormat.decimalSeparator);
}

/**
 * Returns the text that a number field keeps after an edit. An edit that inserts several
 * characters is a paste, and is rewritten so that `parseTypedAmount` reads the pasted amount.
 */
export function normalizeFieldEdit(
  previousText: string,
  text: string,
  numberFormat: NumberFormat,
): string {
  if (countInsertedCharacters(previousText, text) <= 1) return text;
  const amount = parsePastedAmount(text, numberFormat);
  return amount ? formatFieldText(amount, numberFormat) : text;
}

function countInsertedCharacters(previousText: string, text: string): number {
  let start = 0;
  while (start < text.length && text[start] === previousText[start]) start += 1;

  let end = text.length;
  let previousEnd = previousText.length;
  while (Math.min(end, previousEnd) > start && text[end - 1] === previousText[previousEnd - 1]) {
    end -= 1;
    previousEnd -= 1;
  }
  return end - start;
}
