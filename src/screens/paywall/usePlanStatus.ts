import { getPlanStatus, type PlanStatus } from '../../domain/entitlement/planStatus';
import { useCurrentTime } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

export function usePlanStatus(): PlanStatus {
  const currentTime = useCurrentTime();
  return useStoreState('entitlement', (state) => getPlanStatus(state, currentTime));
}
