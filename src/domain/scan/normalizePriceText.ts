import { SYMBOL_CHARACTERS } from '../currencyWords/currencyMarks';

/** Matches an integer with optional grouping. */
export const INTEGER_SOURCE = /\d{1,3}(?:[ .,]\d{3})+|\d+/.source;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SYMBOL = `[${SYMBOL_CHARACTERS}]`;
const RUBLE = '(?:руб[а-я]*|py6|[рp₽])(?![a-zа-я])\\.?';
const CURRENCY = `(?:${SYMBOL}|${RUBLE}|lei|zł|kč|eur|грн)`;
const NUMBER_START = '^|[^\\d.,]';

interface CentsNotation {
  prefix?: string;
  separator: string;
  suffix: string;
  /** Replaces a currency that is part of `separator`. */
  sign?: string;
}

const CENTS_NOTATIONS: CentsNotation[] = [
  // 109 руб. 90 коп.
  { separator: ` ?${RUBLE} ?`, suffix: ' ?(?:коп[а-я]*|kon|[кk])(?![a-zа-я])\\.?', sign: '₽' },
  // 12€50
  { separator: '€ ?| € ', suffix: '(?![\\d.,]| ?[€%]| \\d{3})', sign: '€' },
  // $12. 50 and $12 50
  { prefix: `${SYMBOL} ?`, separator: ' ?[.,] | [.,]| (?=\\d\\d$)', suffix: '(?![\\d%])' },
  // 12, 50 € and 109-90 руб.
  { separator: ' ?[.,] | [.,]|[-=]', suffix: `(?= ?${CURRENCY})` },
  // 109 90 and 12, 50 with no other word in the line
  { prefix: '^', separator: ' ?[.,] | [.,]|[ =]', suffix: `(?= ?${CURRENCY}?$)` },
  // 109-90 with no other word in the line; 10-12 is a range or a date.
  { prefix: '^', separator: '-(?=00|[5-9]\\d)', suffix: '$' },
  // 1.299.90, where one of the separators is misread
  { prefix: `(?:${NUMBER_START})(?=\\d+[.,]\\d{3})`, separator: '[.,]', suffix: '(?![.,]?\\d)' },
];

const CENTS_REWRITES = CENTS_NOTATIONS.map(
  ({ prefix = NUMBER_START, separator, suffix, sign }) => ({
    pattern: new RegExp(`(${prefix})(${INTEGER_SOURCE})(?:${separator})(\\d\\d)${suffix}`, 'gi'),
    replaceMatch: (_: string, prefixText: string, integer: string, cents: string): string =>
      prefixText + appendCents(integer, cents) + (sign ?? ''),
  }),
);

/** Most lines hold one plain number and need no rewrite. */
const PLAIN_TEXT_PATTERN = /^[$=]?\d+(?:[.,]\d\d)?$/;

export function appendCents(integerText: string, centsText: string): string {
  return `${integerText.replace(/\D/g, '')}.${centsText}`;
}

/** Rewrites the notations of price tags, and common recognition errors, as ordinary numbers. */
export function normalizePriceText(text: string): string {
  if (PLAIN_TEXT_PATTERN.test(text)) return text;

  const cleanText = text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/[.,]? ?([⁰¹²³⁴-⁹]{2})/g, (_, cents: string) => `.${readSuperscript(cents)}`)
    .replace(/\b\d[\dOoОо]*[.,][\dOoОо]{2}(?![A-Za-zА-я])/g, (price) =>
      price.replace(/[OoОо]/g, '0'),
    )
    .replace(/(\d)[.,:] ?[-–—]+(?! ?\d)/g, '$1.00')
    .replace(
      /(^|[^\d.,])(\d\d?) ?¢/g,
      (_, prefix: string, cents: string) => `${prefix}$0.${cents.padStart(2, '0')}`,
    );
  return CENTS_REWRITES.reduce(
    (result, { pattern, replaceMatch }) => result.replace(pattern, replaceMatch),
    cleanText,
  );
}

function readSuperscript(digits: string): string {
  return Array.from(digits, (digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join('');
}
