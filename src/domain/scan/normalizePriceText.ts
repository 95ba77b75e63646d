import { SYMBOL_CHARACTERS } from '../currencyWords/currencyMarks';

/** Matches an integer with optional grouping. */
export const INTEGER_SOURCE = /\d{1,3}(?:[ .,]\d{3})+|\d+/.source;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const SYMBOL = `[${SYMBOL_CHARACTERS}]`;
const RUBLE = '(?:руб[а-я]*|[рp₽])(?![a-zа-я])\\.?';
const CURRENCY = `(?:${SYMBOL}|${RUBLE}|lei|zł|kč|eur|грн)`;
const NUMBER_START = '^|[^\\d.,]';

interface Rewrite {
  pattern: RegExp;
  replaceMatch: (match: string, ...groups: string[]) => string;
}

/** The regular expressions before an integer, between it and its cents, and after the cents. */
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
  // 109-90 руб.
  { separator: '[-=]', suffix: `(?= ?${RUBLE})` },
  // 12, 50 €
  { separator: ' ?[.,] | [.,]', suffix: `(?= ?${CURRENCY})` },
  // 109 90 and 12, 50 with no other word in the line
  { prefix: '^', separator: ' ?[.,] | [.,]|[ =]', suffix: `(?= ?${CURRENCY}?$)` },
  // 109-90 with no other word in the line; 10-12 is a range or a date.
  { prefix: '^', separator: '-(?=00|[5-9]\\d)', suffix: '$' },
  // 1.299.90, where one of the separators is misread
  { prefix: `(?:${NUMBER_START})(?=\\d+[.,]\\d{3})`, separator: '[.,]', suffix: '(?![.,]?\\d)' },
];

const REWRITES: Rewrite[] = [
  // Full-width characters, as on Japanese tags
  { pattern: /[！-～]+/g, replaceMatch: (characters) => characters.normalize('NFKC') },
  // 109⁹⁰
  { pattern: /[.,]? ?([⁰¹²³⁴-⁹]{2})/g, replaceMatch: (_, cents) => `.${readSuperscript(cents)}` },
  // 1O.99, with a letter for the zero
  {
    pattern: /\b\d[\dOoОо]*[.,][\dOoОо]{2}(?![A-Za-zА-я])/g,
    replaceMatch: (price) => price.replace(/[OoОо]/g, '0'),
  },
  // 12,-
  { pattern: /(\d)[.,:] ?[-–—]+(?! ?[-\d$])/g, replaceMatch: (_, digit) => `${digit}.00` },
  // 99¢
  {
    pattern: /(^|[^\d.,])(\d\d?) ?¢/g,
    replaceMatch: (_, prefix, cents) => `${prefix}$0.${cents.padStart(2, '0')}`,
  },
  // $1, 299
  {
    pattern: new RegExp(
      `((?:^|${SYMBOL} ?)\\d{1,3}) ?([.,]) (?=\\d{3}(?:$|[.,]\\d| ?${CURRENCY}))`,
      'g',
    ),
    replaceMatch: (_, prefix, separator) => prefix + separator,
  },
  ...CENTS_NOTATIONS.map(createCentsRewrite),
];

const IRREGULAR_SPACE_PATTERN = /\s\s+|[^\S ]/g;
/** Most receipt lines end in an ordinary price. They skip the rewrites, for speed. */
const ORDINARY_PRICE_PATTERN = /(?:^|[$=]|[^.,] )\d+[.,]\d\d$/;

export function appendCents(integerText: string, centsText: string): string {
  return `${integerText.replace(/\D/g, '')}.${centsText}`;
}

/** Rewrites the notations of price tags, and common recognition errors, as ordinary numbers. */
export function normalizePriceText(text: string): string {
  const cleanText = restoreRubleSign(text).replace(IRREGULAR_SPACE_PATTERN, ' ').trim();
  if (ORDINARY_PRICE_PATTERN.test(cleanText)) return cleanText;

  return REWRITES.reduce(
    (result, { pattern, replaceMatch }) => result.replace(pattern, replaceMatch),
    cleanText,
  );
}

/** A recognizer without Cyrillic reads `руб` as `py6`. */
export function restoreRubleSign(text: string): string {
  return text.replace(/(^|[^a-z])[pр][yу][6бb]/gi, '$1руб');
}

function createCentsRewrite(notation: CentsNotation): Rewrite {
  const { prefix = NUMBER_START, separator, suffix, sign = '' } = notation;
  return {
    pattern: new RegExp(`(${prefix})(${INTEGER_SOURCE})(?:${separator})(\\d\\d)${suffix}`, 'gi'),
    replaceMatch: (_, prefixText, integer, cents) =>
      prefixText + appendCents(integer, cents) + sign,
  };
}

function readSuperscript(digits: string): string {
  return Array.from(digits, (digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join('');
}
