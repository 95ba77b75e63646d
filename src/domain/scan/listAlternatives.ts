import type { ScanResult } from './scanResult';

const MAX_ALTERNATIVE_COUNT = 20;

/** Returns the most likely `candidates` other than `selectedCandidate`, one for each amount. */
export function listAlternatives(
  candidates: readonly ScanResult[],
  selectedCandidate: ScanResult,
): ScanResult[] {
  const amounts = candidates.map(({ amount }) => amount.toFixed());
  return candidates
    .filter(({ amount }, index) => amounts.indexOf(amount.toFixed()) === index)
    .filter(({ amount }) => !amount.eq(selectedCandidate.amount))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}
