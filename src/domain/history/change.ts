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
