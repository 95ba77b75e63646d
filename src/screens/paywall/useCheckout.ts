import { useEffect, useState } from 'react';
import type { Plan } from '../../domain/entitlement/plan';
import { useCurrentTime } from '../../providers/selectors';
import { useServices } from '../../providers/services';
import { useStoreActions } from '../../providers/stores';
import { usePlanStatus } from './usePlanStatus';

type Activity = 'purchasing' | 'restoring' | 'verifying';

/** Why the last attempt did not end in Premium. */
export type CheckoutNotice =
  | 'cancelled'
  | 'pending'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'nothingToRestore'
  | 'rejected'
  | 'unverified';

export interface Checkout {
  activity: Activity | null;
  notice: CheckoutNotice | null;
  purchasePlan(plan: Plan): Promise<void>;
  restorePurchase(): Promise<void>;
  retryVerification(): Promise<void>;
}

export function useCheckout(): Checkout {
  const { billing } = useServices();
  const { submitReceipt, verifyEntitlement } = useStoreActions('entitlement');
  const { trackEvent } = useStoreActions('analytics');
  const planStatus = usePlanStatus();
  const currentTime = useCurrentTime();
  const [activity, setActivity] = useState<Activity | null>(null);
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  // An approval can arrive while the app stays in the foreground. `currentTime` changes every minute.
  useEffect(() => {
    if (notice === 'pending') void verifyEntitlement();
  }, [notice, currentTime, verifyEntitlement]);

  async function runActivity(
    name: Activity,
    operation: () => Promise<CheckoutNotice | null>,
  ): Promise<void> {
    setActivity(name);
    setNotice(await operation());
    setActivity(null);
  }

  async function attemptPurchase(plan: Plan): Promise<CheckoutNotice | null> {
    const result = await billing.purchase(plan.id);
    if (result.kind !== 'purchased') return result.kind;
    trackEvent('subscription_started');
    return verifyReceipt(result.receipt, 'rejected');
  }

  async function attemptRestore(): Promise<CheckoutNotice | null> {
    const receipt = await billing.restore();
    return receipt === null ? 'nothingToRestore' : verifyReceipt(receipt, 'nothingToRestore');
  }

  async function verifyReceipt(
    receipt: string,
    refusalNotice: CheckoutNotice,
  ): Promise<CheckoutNotice | null> {
    setActivity('verifying');
    const result = await submitReceipt(receipt);
    return result === 'active' || result === 'unreachable' ? null : refusalNotice;
  }

  const idleNotice = planStatus === 'unverified' ? 'unverified' : notice;
  return {
    activity,
    notice: activity === null ? idleNotice : null,
    purchasePlan: (plan) =>
      runActivity('purchasing', () => attemptPurchase(plan).catch(() => 'purchaseFailed')),
    restorePurchase: () =>
      runActivity('restoring', () => attemptRestore().catch(() => 'restoreFailed')),
    retryVerification: () => runActivity('verifying', () => verifyEntitlement().then(() => null)),
  };
}
