import { THREE_DECIMAL_CODES } from '../currencyWords/currencyCodes';
import type { CurrencyMark } from '../currencyWords/currencyMarks';
import { type Decimal, MAX_AMOUNT } from '../money/decimal';
import { parseNumber } from '../money/separators';
import { findAdjacentCurrency } from './findAdjacentCurrency';
import { findScaleSuffix } from './findScaleSuffix';
import {
  findCentsSeparator,
  findPriceEvidence,
  isPurchaseThreshold,
  isSpecification,
  type PriceEvidence,
} from './priceEvidence';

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
  return prices.length > 1 ? shareCurrency(prices) : prices;
}

/** A currency written once applies to every price in its line: `12,90 – 15,90 €`. */
function shareCurrency(prices: LinePrice[]): LinePrice[] {
  const mark = prices.find((price) => price.mark)?.mark;
  if (!mark) return prices;
  return prices.map((price) => (price.mark ? price : { ...price, mark, evidence: 'currency' }));
}

function readPrice(text: string, startIndex: number, endIndex: number): LinePrice | null {
  const prefix = text.substring(startIndex - CONTEXT_LENGTH, startIndex);
  const digits = text.slice(startIndex, endIndex);
  const scale = findScaleSuffix(prefix, digits, text.slice(endIndex, endIndex + CONTEXT_LENGTH));
  const suffixIndex = endIndex + (scale?.length ?? 0);
  const suffix = text.slice(suffixIndex, suffixIndex + CONTEXT_LENGTH);

  const { mark, prefixLength, suffixLength } = findAdjacentCurrency(prefix, suffix);
  // With no currency, a scaled number is a count or a measure: `2 million`, `4K`, `5m`.
  if (scale && !mark) return null;
  if (prefixLength === 0 && suffix !== '' && isSpecification(digits + suffix)) return null;

  const label = prefix.toLowerCase();
  const evidence = mark
    ? 'currency'
    : findPriceEvidence({ prefix: label, digits, suffix: suffix.toLowerCase() });
  if (evidence === null || isPurchaseThreshold(label)) return null;

  const allowsThreeDecimals = scale !== null || THREE_DECIMAL_CODES.has(mark?.code ?? '');
  const ambiguousSeparator = allowsThreeDecimals ? 'decimal' : 'grouping';
  const decimalSeparator = findCentsSeparator(digits);
  const number = parseNumber(digits, { decimalSeparator, ambiguousSeparator });
  const amount = scale ? number?.shiftedBy(scale.exponent) : number;
  if (!amount || amount.gt(MAX_AMOUNT)) return null;
  return {
    amount,
    mark,
    evidence,
    hasCents: decimalSeparator !== undefined,
    startIndex: startIndex - prefixLength,
    endIndex: suffixIndex + suffixLength,
  };
}
