export interface NumberCellParts {
  /** The digits with their decimal and grouping separators. */
  digits: string;
  /** Such as `E-08`, or empty. */
  exponent: string;
  /** The text around the number, such as `$` or `руб.`, or empty. */
  unit: string;
  isNegative: boolean;
}

/** Longer than any valid amount. It bounds the backtracking of `NUMBER_CELL_PATTERN`. */
const MAX_CELL_LENGTH = 100;
const NUMBER_CELL_PATTERN = /^([^\d.,]*)([.,]?\d(?:[\d.,\s'’]*\d)?)(e[-+]?\d{1,3})?(\D*)$/i;
/** Accounting formats show zero as a dash, beside the currency sign. */
const ACCOUNTING_ZERO_PATTERN = /^[$€₽]\s*-$|^-\s*[$€₽]$/;
const MINUS_PATTERN = /[-−–]/;

/** Splits a cell such as `-$1,234.50` or `(0,5 BTC)`. Returns null unless it holds one number. */
export function splitNumberCell(cell: string): NumberCellParts | null {
  const text = cell.trim();
  if (text.length > MAX_CELL_LENGTH) return null;

  const match = NUMBER_CELL_PATTERN.exec(text);
  if (match === null) {
    return ACCOUNTING_ZERO_PATTERN.test(text) ? splitNumberCell(text.replace('-', '0')) : null;
  }

  const [, prefix = '', digits = '', exponent = '', suffix = ''] = match;
  // A leading apostrophe marks a number that a spreadsheet stored as text.
  const affixes = (prefix + suffix).replace(/\s/g, '').replace(/^'?\+?/, '');
  const isParenthesized = prefix.includes('(') && suffix.includes(')');
  const unit = affixes.replace(isParenthesized ? /[()]/g : MINUS_PATTERN, '');
  return { digits, exponent, unit, isNegative: unit !== affixes };
}
