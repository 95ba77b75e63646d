import { SYMBOL_CHARACTERS } from '../currencyWords/currencyMarks';
import { hasCents } from './priceEvidence';

export interface ScaleSuffix {
  /** The power of ten that multiplies the number. */
  exponent: number;
  length: number;
}

/**
 * A letter must touch the number or a currency symbol, as in `$5M` and `5 M€`: alone it is a size
 * or a unit. `M.N.` is the Mexican peso.
 */
function createScalePattern(letter: string, words: string): RegExp {
  const letterSource = `${letter}(?!\\.n)| ${letter}(?=[${SYMBOL_CHARACTERS}])`;
  return new RegExp(`^(?:${letterSource}| ?(?:${words})(?: de)?)(?![\\da-zа-яà-ž²³])\\.?`, 'i');
}

const TRAILING_SYMBOL_PATTERN = new RegExp(`[${SYMBOL_CHARACTERS}] ?$`);
// The largest first, because "mil millones" starts with "mil".
const SCALES = [
  { exponent: 9, pattern: createScalePattern('b', 'bn|billion|mil millones|млрд|миллиард(а|ов)?') },
  {
    exponent: 6,
    pattern: createScalePattern('m', 'mln|million|mill[oó]n(es)?|млн|миллион(а|ов)?'),
  },
  { exponent: 3, pattern: createScalePattern('k', 'thousand|mil|тыс(яч[аи]?)?') },
];

/** Finds the multiplier of `digits`, given the text on each side: `$1.2M`, `50 тыс. ₽`. */
export function findScaleSuffix(
  prefix: string,
  digits: string,
  suffix: string,
): ScaleSuffix | null {
  if (suffix === '' || (hasCents(digits) && isTaxFlag(prefix, suffix))) return null;

  for (const { exponent, pattern } of SCALES) {
    const match = pattern.exec(suffix);
    if (match) return { exponent, length: match[0].length };
  }
  return null;
}

/** Receipts print a capital after the cents. Only `$1.25K` and `$1.25M` are read as scaled. */
function isTaxFlag(prefix: string, suffix: string): boolean {
  return TRAILING_SYMBOL_PATTERN.test(prefix) ? suffix === 'B' : /^[A-Z]$/.test(suffix);
}
