import { canUseAsset, type Tier } from '../entitlement/tier';
import { getPairRate } from '../rates/convertAmount';
import type { RatesPerUsd } from '../rates/rateSnapshot';

/** A base and a quote. The pair's rate is the units of the quote per unit of the base. */
export type CurrencyPair = readonly [string, string];

export function invertPair([baseCode, quoteCode]: CurrencyPair): CurrencyPair {
  return [quoteCode, baseCode];
}

/** Returns `pair` in the direction where its rate is at least 1, as rates are usually posted. */
export function orientPair(pair: CurrencyPair, ratesPerUsd: RatesPerUsd): CurrencyPair {
  return getPairRate(...pair, ratesPerUsd)?.isLessThan(1) ? invertPair(pair) : pair;
}

/** Pairs `sourceCode` with the first other code of `rowCodes` that `tier` allows. */
export function findUsablePair(
  sourceCode: string,
  rowCodes: readonly string[],
  tier: Tier,
): CurrencyPair | null {
  const targetCode = rowCodes.find((code) => code !== sourceCode && canUseAsset(tier, code));
  return targetCode === undefined ? null : [sourceCode, targetCode];
}
