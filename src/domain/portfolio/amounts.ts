import { type Decimal, ZERO } from '../money/decimal';

/** Null is an unavailable amount, and makes the sum unavailable too. */
export function addAmounts(first: Decimal | null, second: Decimal | null): Decimal | null {
  return first && second && first.plus(second);
}

export function subtractAmounts(first: Decimal | null, second: Decimal | null): Decimal | null {
  return first && second && first.minus(second);
}

export function sumAmounts(amounts: readonly (Decimal | null)[]): Decimal | null {
  return amounts.reduce(addAmounts, ZERO);
}
