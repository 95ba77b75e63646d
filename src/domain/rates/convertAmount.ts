import { type Decimal, ONE } from '../money/decimal';
import type { RatesPerUsd } from './rateSnapshot';

interface Arithmetic<Value> {
  times(factor: Value): Value;
  div(divisor: Value): Value;
}

/** Returns `amount × rate[targetCode] / rate[sourceCode]`, or null if a rate is missing. */
export function convertAmount<Value extends Arithmetic<Value>>(
  amount: Value,
  sourceCode: string,
  targetCode: string,
  ratesPerUsd: Record<string, Value>,
): Value | null {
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
