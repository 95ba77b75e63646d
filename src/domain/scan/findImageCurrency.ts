import { HOMOGRAPH_CODES } from '../currencyWords/currencyCodes';
import { type CurrencyMark, findCurrencyMark } from '../currencyWords/currencyMarks';
import type { Price } from './findPrices';
import { restoreRubleSign } from './normalizePriceText';
import type { TextLine } from './scanResult';

const MAX_TAG_PRICE_COUNT = 4;
// One word, optionally per unit: `₽`, `руб./шт`.
const SINGLE_WORD_PATTERN = /^\(?([^\s\d()/]{1,8})\)?(?: ?\/.*)?$/;

/**
 * Returns the currency of the prices that have none beside them: the most frequent one among
 * `prices`, or else a sign that was recognized as a line of its own.
 */
export function findImageCurrency(prices: Price[], rows: TextLine[][]): CurrencyMark | null {
  // Among prices with cents, an integer is more often an advertisement: "Win $1000".
  const pricesWithCents = prices.filter(({ hasCents }) => hasCents);
  const typicalPrices = pricesWithCents.length > MAX_TAG_PRICE_COUNT ? pricesWithCents : prices;
  return (
    findMostFrequentMark(typicalPrices.map(({ mark }) => mark)) ??
    findMostFrequentMark(findSeparateSigns(typicalPrices, rows).map(findCurrencyMark))
  );
}

/** Returns the words that are a line of their own, within one row of a price. */
function findSeparateSigns(prices: Price[], rows: TextLine[][]): string[] {
  const rowIndexes = new Set(
    prices.flatMap(({ rowIndex }) => [rowIndex - 1, rowIndex, rowIndex + 1]),
  );
  // On a receipt, a single letter is a tax flag.
  const allowsLetter = prices.length <= MAX_TAG_PRICE_COUNT;
  return rows
    .filter((_, rowIndex) => rowIndexes.has(rowIndex))
    .flat()
    .map(({ text }) => SINGLE_WORD_PATTERN.exec(restoreRubleSign(text))?.[1] ?? '')
    .filter((word) => !isOrdinaryWord(word) && (allowsLetter || !/^[a-z]$/i.test(word)));
}

/** On a Spanish label, "peso" is the weight. */
function isOrdinaryWord(word: string): boolean {
  return HOMOGRAPH_CODES.has(word.toUpperCase()) || word.toLowerCase() === 'peso';
}

function findMostFrequentMark(marks: (CurrencyMark | null)[]): CurrencyMark | null {
  const countByCode = new Map<string | null, number>();
  let mostFrequentMark: CurrencyMark | null = null;
  let maxCount = 0;
  for (const mark of marks) {
    if (!mark?.code && !mark?.isBareDollar) continue;
    const count = (countByCode.get(mark.code) ?? 0) + 1;
    countByCode.set(mark.code, count);
    if (count > maxCount) {
      mostFrequentMark = mark;
      maxCount = count;
    }
  }
  return mostFrequentMark;
}
