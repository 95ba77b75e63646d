import type { Asset } from '../assets/asset';
import { type Decimal, ZERO } from '../money/decimal';
import { formatMoney, formatPercent, getDisplayDecimals } from '../money/formatAmount';
import type { NumberFormat } from '../money/numberFormat';
import type { Change } from './change';

export const PERCENTAGE_DECIMALS = 2;
const APPROXIMATION_PREFIX = '≈\u00a0';

export interface FormattedChange {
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
  if (percentage === null || roundsToZero(percentage, PERCENTAGE_DECIMALS)) {
    return formatNegligibleChange(amount, formatPercent(ZERO, format));
  }
  return { direction: getDirection(amount), text: formatPercent(percentage.abs(), format) };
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
  return roundsToZero(amount, getDisplayDecimals(currency, format))
    ? formatNegligibleChange(amount, formatMoney(ZERO, currency, format))
    : { direction, text: amountText };
}

/** Prices and closes are stored rounded, so a change below every shown digit has no direction. */
function formatNegligibleChange(amount: Decimal, zeroText: string): FormattedChange {
  return { direction: 'none', text: amount.isZero() ? zeroText : APPROXIMATION_PREFIX + zeroText };
}

function getDirection(amount: Decimal): FormattedChange['direction'] {
  return amount.isNegative() ? 'down' : 'up';
}

function roundsToZero(value: Decimal, decimals: number): boolean {
  return value.decimalPlaces(decimals).isZero();
}
