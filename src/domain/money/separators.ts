import { Decimal } from './decimal';

export type DecimalSeparator = '.' | ',';

const PLAIN_NUMBER_PATTERNS = { '.': /^-?\d+(\.\d+)?$/, ',': /^-?\d+(,\d+)?$/ };
// Groups have three digits, or two before the last group as in the Indian 12,34,567.
const GROUPED_NUMBER_PATTERNS = {
  '.': /^([-−+]?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^([-−+]?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/**
 * Rewrites `text` with a dot decimal and no grouping. Returns null unless `text` is a number
 * written with `decimalSeparator` and well-formed groups.
 */
export function normalizeNumberText(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | null {
  if (PLAIN_NUMBER_PATTERNS[decimalSeparator].test(text)) return text.replace(',', '.');

  const match = GROUPED_NUMBER_PATTERNS[decimalSeparator].exec(text.trim());
  const [, sign, integerPart = '', fractionPart = ''] = match ?? [];
  if (integerPart === '' && fractionPart === '') return null;

  const prefix = sign === '-' || sign === '−' ? '-' : '';
  const integerDigits = integerPart.replace(/\D/g, '') || '0';
  return prefix + integerDigits + (fractionPart && `.${fractionPart}`);
}

export interface ParseNumberOptions {
  /** Tried first. Text that is invalid with this separator is read as if it were not given. */
  decimalSeparator?: DecimalSeparator;
  /** The role of one separator before exactly three digits, as in `1,299`. */
  ambiguousSeparator: 'decimal' | 'grouping';
}

/** Parses a number in any separator style. Returns null unless all of `text` is one number. */
export function parseNumber(text: string, options: ParseNumberOptions): Decimal | null {
  const normalizedText =
    (options.decimalSeparator && normalizeNumberText(text, options.decimalSeparator)) ??
    normalizeWithUnknownSeparator(text, options.ambiguousSeparator === 'decimal');
  return normalizedText === null ? null : new Decimal(normalizedText);
}

function normalizeWithUnknownSeparator(text: string, prefersDecimal: boolean): string | null {
  const withDot = normalizeNumberText(text, '.');
  const withComma = normalizeNumberText(text, ',');
  if (withDot === null || withComma === null) return withDot ?? withComma;
  return withDot.includes('.') === prefersDecimal ? withDot : withComma;
}
