import { useEffect, useState } from 'react';
import type { Plan } from '../../domain/entitlement/plan';
import { useServices } from '../../providers/services';

export type PlansState =
  | { status: 'loading' | 'unsupported' }
  | { status: 'failed'; reloadPlans(): void }
  | { status: 'ready'; plans: Plan[]; selectedPlan: Plan; selectPlan(plan: Plan): void };

export function usePlans(): PlansState {
  const { billing } = useServices();
  const [result, setResult] = useState<Plan[] | 'loading' | 'failed'>('loading');
  const [chosenPlan, setChosenPlan] = useState<Plan>();

  useEffect(() => {
    if (result === 'loading') billing.getPlans().then(setResult, () => setResult('failed'));
  }, [billing, result]);

  if (result === 'loading') return { status: 'loading' };
  if (result === 'failed') return { status: 'failed', reloadPlans: () => setResult('loading') };

  const selectedPlan = chosenPlan ?? result[0];
  if (!selectedPlan) return { status: 'unsupported' };
  return { status: 'ready', plans: result, selectedPlan, selectPlan: setChosenPlan };
}
