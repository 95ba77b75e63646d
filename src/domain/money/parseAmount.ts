import { type Decimal, MAX_AMOUNT } from './decimal';
import type { NumberFormat } from './numberFormat';
import { parseNumber } from './separators';

const SINGLE_NUMBER_PATTERN = /^(\D*?)(\d(?:[\d.,\s'’]*\d)?)\D*$/;
// A leading separator counts only where it cannot be the dot of an abbreviation such as `Rs.`.
const LEADING_SEPARATOR_PATTERN = /(?:^|[^a-zа-яё/])([.,])$/i;
const LEADING_MINUS_PATTERN = /^\s*[-−]/;

/** Parses the text of a number field, where a lone separator is always the decimal one. */
export function parseTypedAmount(text: string): Decimal | null {
  return parseNumber(text, { ambiguousSeparator: 'decimal' });
}

/** Parses like `parseTypedAmount`. Returns null unless the amount is in (0, `MAX_AMOUNT`]. */
export function parsePositiveAmount(text: string): Decimal | null {
  const amount = parseTypedAmount(text);
  return amount?.isGreaterThan(0) && amount.isLessThanOrEqualTo(MAX_AMOUNT) ? amount : null;
}

/**
 * Parses clipboard text in `numberFormat` first, so a copied result returns unchanged, and
 * otherwise as a price. Returns null unless `text` holds exactly one number.
 */
export function parsePastedAmount(text: string, numberFormat: NumberFormat): Decimal | null {
  const [, prefix = '', digits] = SINGLE_NUMBER_PATTERN.exec(text) ?? [];
  if (digits === undefined) return null;

  const numberText = (LEADING_SEPARATOR_PATTERN.exec(prefix)?.[1] ?? '') + digits;
  const amount = parseNumber(numberText, {
    decimalSeparator: numberFormat.decimalSeparator,
    ambiguousSeparator: 'grouping',
  });
  return amount && LEADING_MINUS_PATTERN.test(prefix) ? amount.negated() : amount;
}
