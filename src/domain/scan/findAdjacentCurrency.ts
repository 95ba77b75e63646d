import { HOMOGRAPH_CODES } from '../currencyWords/currencyCodes';
import { type CurrencyMark, findCurrencyMark } from '../currencyWords/currencyMarks';
import { findCurrencyName } from '../currencyWords/currencyNames';
import { foldText } from '../text/foldText';

interface AdjacentCurrency {
  mark: CurrencyMark | null;
  /** The characters that the currency takes before and after the number. */
  prefixLength: number;
  suffixLength: number;
}

const PREVIOUS_WORD_PATTERN =
  /(?:^|[\s\d()*,:;=~/–-])((?:[A-Z]{2,3} \$|S\/\.?|[^\s\d()*,:;=~/–-]+) ?)$/;
// Skips the end of a range. A symbol directly before a digit belongs to that number: `2 $5.00`.
const NEXT_WORD_PATTERN = /^( ?[-–] ?\d[\d.,]*)?((?! [^\s\d/]+\d) ?[^\s\d()*,:;=+!/–-]+)/;
// Moneda nacional, in Mexico. With no `$`, the same letters are a misread `мл`.
const NATIONAL_CURRENCY_PATTERN = /^ ?m\.?n\.?$/i;
const LETTERS_PATTERN = /^[A-Z]+$/;
const ALPHABETIC_WORD_PATTERN = /^([a-zа-яà-ÿ]+)\.? ?$/i;

/** Finds the currency written beside a number, given the text before and after it. */
export function findAdjacentCurrency(prefix: string, suffix: string): AdjacentCurrency {
  const previousWord = PREVIOUS_WORD_PATTERN.exec(prefix)?.[1] ?? '';
  const nextMatch = NEXT_WORD_PATTERN.exec(suffix);
  const nextWord = nextMatch?.[2] ?? '';
  const isInProductCode =
    (LETTERS_PATTERN.test(previousWord) && /^-?[a-z]/i.test(suffix)) ||
    (LETTERS_PATTERN.test(nextWord) && /^[\d-]/.test(suffix.slice(nextMatch?.[0].length)));
  if (isInProductCode) return { mark: null, prefixLength: 0, suffixLength: 0 };

  const isEntireLine = previousWord + nextWord === prefix + suffix;
  const previousMark = isProductWord(previousWord, prefix, suffix)
    ? null
    : readMark(previousWord, isEntireLine);
  const isNationalCurrency = previousMark?.isBareDollar && NATIONAL_CURRENCY_PATTERN.test(nextWord);
  const nextMark = readMark(
    isNationalCurrency ? 'MXN' : nextWord,
    isEntireLine || previousMark !== null,
  );
  return {
    // `$199 MXN` names its currency twice; the mark with a code is the more specific.
    mark: previousMark?.code || !nextMark?.code ? (previousMark ?? nextMark) : nextMark,
    prefixLength: previousMark ? previousWord.length : 0,
    suffixLength: nextMark && !nextMatch?.[1] ? nextWord.length : 0,
  };
}

/**
 * Before a number, a single letter or a currency name is a currency only with nothing else in the
 * line. In `ГОСТ Р 52054` and `peso 500 g` it describes the product.
 */
function isProductWord(word: string, prefix: string, suffix: string): boolean {
  const letters = ALPHABETIC_WORD_PATTERN.exec(word)?.[1];
  if (letters === undefined) return false;
  // The letter for the ruble follows its amount.
  if (/^[pр]$/i.test(letters)) return true;

  const isAmbiguous = letters.length === 1 || findCurrencyName(foldText(letters)) !== undefined;
  return isAmbiguous && (word !== prefix || suffix !== '');
}

/** The `PEN` of `PEN $2.50` is always a word; that of `PEN 2.50` is a code if `allowsHomograph`. */
function readMark(word: string, allowsHomograph: boolean): CurrencyMark | null {
  if (word === '') return null;

  const sign = word.trim();
  if (!HOMOGRAPH_CODES.has(sign.slice(0, 3).toUpperCase())) return findCurrencyMark(sign);
  if (sign.endsWith(' $')) return findCurrencyMark('$');
  return allowsHomograph ? findCurrencyMark(sign) : null;
}
