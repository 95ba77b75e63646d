import { calculateChange, type Change } from '../history/change';
import { type Decimal, ONE } from '../money/decimal';
import { convertAmount } from '../rates/convertAmount';
import type { RatesPerUsd } from '../rates/rateSnapshot';
import type { CurrencyPair } from './currencyPair';

/** A larger difference from the market suggests a typing error or an inverted rate. */
const MAX_PLAUSIBLE_PERCENTAGE = 30;

export interface ExchangeOffer {
  amount: Decimal;
  /** The currency of `amount`, then the currency received. */
  exchangePair: CurrencyPair;
  rate: Decimal;
  /** The same two currencies, in the direction of `rate`. */
  ratePair: CurrencyPair;
}

export interface OfferComparison {
  offeredAmount: Decimal;
  marketAmount: Decimal;
  /** From `marketAmount` to `offeredAmount`: negative for a loss. */
  difference: Change;
  isPlausible: boolean;
}

/** Returns null if the market has no rate for the pair. */
export function compareOffer(
  { amount, exchangePair, rate, ratePair: [baseCode, quoteCode] }: ExchangeOffer,
  ratesPerUsd: RatesPerUsd,
): OfferComparison | null {
  const offeredAmount = convertAmount(amount, ...exchangePair, {
    [baseCode]: ONE,
    [quoteCode]: rate,
  });
  const marketAmount = convertAmount(amount, ...exchangePair, ratesPerUsd);
  if (!offeredAmount || !marketAmount) return null;

  const difference = calculateChange(marketAmount, offeredAmount);
  const isPlausible = !difference.percentage?.abs().isGreaterThan(MAX_PLAUSIBLE_PERCENTAGE);
  return { offeredAmount, marketAmount, difference, isPlausible };
}
