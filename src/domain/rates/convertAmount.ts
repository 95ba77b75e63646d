import { type Decimal, ONE } from '../money/decimal';
import type { RatesPerUsd } from './rateSnapshot';

/** Returns `amount × rate[targetCode] / rate[sourceCode]`, or null if a rate is missing. */
export function convertAmount(
  amount: Decimal,
  sourceCode: string,
  targetCode: string,
  ratesPerUsd: RatesPerUsd,
): Decimal | null {
  if (sourceCode === targetCode) return amount;
  const sourceRate = ratesPerUsd[sourceCode];
  const targetRate = ratesPerUsd[targetCode];
  // Dividing last keeps a result that lies exactly on a rounding boundary exact.
  return sourceRate && targetRate ? amount.times(targetRate).div(sourceRate) : null;
}

/** Returns the units of `quoteCode` per unit of `baseCode`. */
export function getPairRate(
  baseCode: string,
  quoteCode: string,
  ratesPerUsd: RatesPerUsd,
): Decimal | null {
  return convertAmount(ONE, baseCode, quoteCode, ratesPerUsd);
}
