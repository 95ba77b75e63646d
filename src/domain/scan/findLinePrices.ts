import { HOMOGRAPH_CODES, THREE_DECIMAL_CODES } from '../currencyWords/currencyCodes';
import { type CurrencyMark, findCurrencyMark } from '../currencyWords/currencyMarks';
import { type Decimal, MAX_AMOUNT } from '../money/decimal';
import { parseNumber } from '../money/separators';
import { findPriceEvidence, hasCents, type PriceEvidence } from './priceEvidence';

export interface LinePrice {
  amount: Decimal;
  mark: CurrencyMark | null;
  evidence: PriceEvidence;
  hasCents: boolean;
  /** The range of the number and its currency in the text. */
  startIndex: number;
  endIndex: number;
}

/** The characters examined on each side of a number. The bound keeps a long line linear. */
const CONTEXT_LENGTH = 20;

const NUMBER_PATTERN = /(?:[1-9]\d{0,2}(?: \d{3}(?!\d))+|\d+)(?:[.,'’]\d+)*/g;
// A separator starts a number, as in `$.50`, unless it ends an abbreviation or a dot leader.
const LEADING_SEPARATOR_PATTERN = /(?:^|[ $€£])[.,]$/;
const PREVIOUS_WORD_PATTERN =
  /(?:^|[\s\d()*,:;=~/–-])((?:[A-Z]{2,3} \$|S\/\.?|[^\s\d()*,:;=~/–-]+) ?)$/;
// A symbol directly before a digit belongs to that number: `2 $5.00`.
const NEXT_WORD_PATTERN = /^(?! [^\s\d]+\d) ?[^\s\d()*,:;=+!/–-]+/;

/** Finds the prices in one line of text that has passed through `normalizePriceText`. */
export function findLinePrices(text: string): LinePrice[] {
  const prices: LinePrice[] = [];
  for (let match = NUMBER_PATTERN.exec(text); match; match = NUMBER_PATTERN.exec(text)) {
    const { index } = match;
    const hasLeadingSeparator =
      LEADING_SEPARATOR_PATTERN.test(text.substring(index - 2, index)) && /^\d\d?$/.test(match[0]);
    const price = readPrice(text, hasLeadingSeparator ? index - 1 : index, index + match[0].length);
    if (price) prices.push(price);
  }
  return prices;
}

function readPrice(text: string, startIndex: number, endIndex: number): LinePrice | null {
  const prefix = text.substring(startIndex - CONTEXT_LENGTH, startIndex);
  const digits = text.slice(startIndex, endIndex);
  const suffix = text.slice(endIndex, endIndex + CONTEXT_LENGTH);

  const previousWord = PREVIOUS_WORD_PATTERN.exec(prefix)?.[1] ?? '';
  const nextWord = NEXT_WORD_PATTERN.exec(suffix)?.[0] ?? '';
  const isEntireLine = previousWord === prefix && nextWord === suffix;
  const previousMark = readMark(previousWord, isEntireLine);
  const nextMark = readMark(nextWord, isEntireLine || previousMark !== null);
  // `$199 MXN` names its currency twice; the mark with a code is the more specific.
  const mark = previousMark?.code || !nextMark?.code ? (previousMark ?? nextMark) : nextMark;

  const evidence = mark
    ? 'currency'
    : findPriceEvidence({ prefix: prefix.toLowerCase(), digits, suffix: suffix.toLowerCase() });
  if (evidence === null) return null;

  const ambiguousSeparator = THREE_DECIMAL_CODES.has(mark?.code ?? '') ? 'decimal' : 'grouping';
  const amount = parseNumber(digits, { ambiguousSeparator });
  if (amount === null || amount.gt(MAX_AMOUNT)) return null;
  return {
    amount,
    mark,
    evidence,
    hasCents: hasCents(digits),
    startIndex: startIndex - (previousMark ? previousWord.length : 0),
    endIndex: endIndex + (nextMark ? nextWord.length : 0),
  };
}

/** Without `allowsHomograph`, the `PEN` of `BLUE PEN $2.50` is a word and not a code. */
function readMark(word: string, allowsHomograph: boolean): CurrencyMark | null {
  const sign = word.trim();
  const isHomograph = HOMOGRAPH_CODES.has(sign.slice(0, 3).toUpperCase());
  if (isHomograph && !allowsHomograph) return sign.endsWith('$') ? findCurrencyMark('$') : null;
  return findCurrencyMark(sign);
}
