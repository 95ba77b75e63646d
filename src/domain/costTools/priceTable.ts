import { Decimal } from '../money/decimal';
import { convertAmount } from '../rates/convertAmount';
import type { RatesPerUsd } from '../rates/rateSnapshot';
import type { CurrencyPair } from './currencyPair';

const MULTIPLES = [1, 5, 10, 20, 50, 100, 500, 1000];
/** The first row is the largest power of ten that is worth no more than this. */
const MAX_FIRST_ROW_USD = 4;

export interface PriceTableRow {
  baseAmount: Decimal;
  /** Null if the pair has no rate. */
  quoteAmount: Decimal | null;
}

/** Converts round amounts of the base, scaled to everyday prices: from 1 EUR, but from 100 JPY. */
export function createPriceTable(pair: CurrencyPair, ratesPerUsd: RatesPerUsd): PriceTableRow[] {
  const exponent = ratesPerUsd[pair[0]]?.times(MAX_FIRST_ROW_USD).e ?? 0;
  return MULTIPLES.map((multiple) => {
    const baseAmount = new Decimal(multiple).shiftedBy(exponent);
    return { baseAmount, quoteAmount: convertAmount(baseAmount, ...pair, ratesPerUsd) };
  });
}
