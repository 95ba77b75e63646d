import type { Decimal } from '../money/decimal';
import { parseTypedAmount } from '../money/parseAmount';

export const MAX_FEE_PERCENTAGE = 100;
export const MAX_FEE_DECIMALS = 3;

export interface CardFee {
  /** Decimal text, where `2.5` means 2.5%. It is kept while the fee is off. */
  percentage: string;
  isOn: boolean;
}

/** Returns null unless `text` is a percentage above zero and within both limits. */
export function parseFeePercentage(text: string): Decimal | null {
  const percentage = parseTypedAmount(text);
  if (!percentage?.isGreaterThan(0) || percentage.isGreaterThan(MAX_FEE_PERCENTAGE)) return null;
  return (percentage.decimalPlaces() ?? 0) <= MAX_FEE_DECIMALS ? percentage : null;
}

/** Returns the factor that adds `percentage` to a converted amount. */
export function getFeeFactor(percentage: Decimal): Decimal {
  return percentage.shiftedBy(-2).plus(1);
}
