import { getRemainingScanCount } from '../../domain/scan/scanAllowance';
import { useCurrentTime, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

/** Returns the scans left today, or null when the tier has no limit. */
export function useRemainingScanCount(): number | null {
  const usage = useStoreState('scan', (state) => state.saved.usage);
  return getRemainingScanCount(useTier(), usage, useCurrentTime());
}
