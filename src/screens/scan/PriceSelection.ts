import type { ScanResult } from '../../domain/scan/scanResult';

export interface PriceSelection {
  /** The most likely price first. */
  candidates: readonly ScanResult[];
  selectedCandidate: ScanResult;
  onSelect(candidate: ScanResult): void;
}
