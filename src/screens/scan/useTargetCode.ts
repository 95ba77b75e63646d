import { selectTargetCode } from '../../domain/scan/selectTargetCode';
import { useDisplayCurrency, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

/** Prefers the user's last choice, then the display currency, then the converter's rows. */
export function useTargetCode(sourceCode: string): string {
  const tier = useTier();
  const displayCode = useDisplayCurrency();
  const chosenCode = useStoreState('scan', (state) => state.saved.targetCode);
  const rowCodes = useStoreState('converter', (state) => state.converter.rowCodes);
  return selectTargetCode(sourceCode, [chosenCode ?? displayCode, displayCode, ...rowCodes], tier);
}
