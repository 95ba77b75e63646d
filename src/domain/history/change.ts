import type { Decimal } from '../money/decimal';

export interface Change {
  amount: Decimal;
  /** 5 means 5%. Null for a change from zero. */
  percentage: Decimal | null;
}

export function calculateChange(startValue: Decimal, endValue: Decimal): Change {
  const amount = endValue.minus(startValue);
  return { amount, percentage: startValue.isZero() ? null : amount.times(100).div(startValue) };
}

/** Returns a change that has no percentage, or null if `amount` is unavailable. */
export function createAmountChange(amount: Decimal | null | undefined): Change | null {
  return amount ? { amount, percentage: null } : null;
}
