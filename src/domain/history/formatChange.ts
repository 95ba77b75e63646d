import type { Asset } from '../assets/asset';
import { type Decimal, ZERO } from '../money/decimal';
import { formatMoney, formatPercent, getDisplayDecimals } from '../money/formatAmount';
import type { NumberFormat } from '../money/numberFormat';
import type { Change } from './change';

export const PERCENTAGE_DECIMALS = 2;

export interface FormattedChange {
  /** Prices and closes are stored rounded, so a change below every shown digit has none. */
  direction: 'up' | 'down' | 'none';
  /** Has no sign. */
  text: string;
}

/** Formats `change` as `1.31%`. Returns null for a change from zero, which has no percentage. */
export function formatPercentageChange(
  { amount, percentage }: Change,
  format: NumberFormat,
): FormattedChange | null {
  if (percentage === null && !amount.isZero()) return null;
  const value = percentage ?? ZERO;
  const direction = roundsToZero(value, PERCENTAGE_DECIMALS) ? 'none' : getDirection(amount);
  return { direction, text: formatPercent(value.abs(), format) };
}

/** Formats `change` as `$7,612.40 (18.98%)`, omitting a percentage that rounds to zero. */
export function formatMoneyChange(
  { amount, percentage }: Change,
  currency: Asset,
  format: NumberFormat,
): FormattedChange {
  const direction = getDirection(amount);
  const amountText = formatMoney(amount.abs(), currency, format);
  if (percentage && !roundsToZero(percentage, PERCENTAGE_DECIMALS)) {
    return { direction, text: `${amountText} (${formatPercent(percentage.abs(), format)})` };
  }
  const isNegligible = roundsToZero(amount, getDisplayDecimals(currency, format));
  return { direction: isNegligible ? 'none' : direction, text: amountText };
}

function getDirection(amount: Decimal): FormattedChange['direction'] {
  return amount.isNegative() ? 'down' : 'up';
}

function roundsToZero(value: Decimal, decimals: number): boolean {
  return value.decimalPlaces(decimals).isZero();
}
