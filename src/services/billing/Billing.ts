import type { Plan } from '../../domain/entitlement/plan';

type PurchaseResult = { kind: 'purchased'; receipt: string } | { kind: 'cancelled' | 'pending' };

/** The platform store's billing. A receipt is opaque: only the server interprets it. */
export interface Billing {
  /** Empty where this device cannot make purchases. Rejects if the store is unreachable. */
  getPlans(): Promise<Plan[]>;
  /** Rejects if the purchase fails. */
  purchase(planId: string): Promise<PurchaseResult>;
  /** Synchronizes with the store, which may ask the user to sign in, and returns the receipt. */
  restore(): Promise<string | null>;
  /** The receipt of the user's own or family-shared subscription. It never prompts. */
  currentEntitlement(): Promise<string | null>;
}
