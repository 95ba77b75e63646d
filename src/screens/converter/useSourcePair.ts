import { type CurrencyPair, findUsablePair } from '../../domain/costTools/currencyPair';
import { useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

/** Pairs the source with the first other row of `rowCodes` that is not locked. */
export function useSourcePair(rowCodes: readonly string[]): CurrencyPair | null {
  const sourceCode = useStoreState('converter', (state) => state.converter.sourceCode);
  return findUsablePair(sourceCode, rowCodes, useTier());
}
