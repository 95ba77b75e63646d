import { HOMOGRAPH_CODES } from '../currencyWords/currencyCodes';
import { type CurrencyMark, findCurrencyMark } from '../currencyWords/currencyMarks';
import type { Price } from './findPrices';
import { restoreRubleSign } from './normalizePriceText';
import type { TextLine } from './scanResult';

// One word, optionally per unit: `₽`, `руб./шт`.
const SINGLE_WORD_PATTERN = /^\(?([^\s\d()/]{1,8})\)?(?: ?\/.*)?$/;

/**
 * Returns the currency of the prices that have none beside them: the most frequent one among
 * `prices`, or else a sign that was recognized as a line of its own.
 */
export function findImageCurrency(prices: Price[], lines: TextLine[]): CurrencyMark | null {
  return (
    findMostFrequentMark(prices.map(({ mark }) => mark)) ??
    findMostFrequentMark(lines.map(readSignLine))
  );
}

function readSignLine({ text }: TextLine): CurrencyMark | null {
  const word = SINGLE_WORD_PATTERN.exec(restoreRubleSign(text))?.[1] ?? '';
  // On a Spanish label, "peso" is the weight.
  const isOrdinaryWord = HOMOGRAPH_CODES.has(word.toUpperCase()) || word.toLowerCase() === 'peso';
  return isOrdinaryWord ? null : findCurrencyMark(word);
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
