import type { Asset } from '../assets/asset';
import type { Decimal } from './decimal';
import type { Fraction } from './fraction';
import { applySeparators, type NumberFormat } from './numberFormat';

/** Shown in place of a figure that cannot be calculated. */
export const UNAVAILABLE_TEXT = '—';

const FIAT_DECIMALS = 2;
const MAX_CRYPTO_DECIMALS = 8;
const MIN_RATE_SIGNIFICANT_DIGITS = 4;
const NO_BREAK_SPACE = '\u00a0';

type Roundable = Decimal | Fraction;

export function getDisplayDecimals(asset: Asset, format: NumberFormat): number {
  if (asset.kind === 'crypto') return MAX_CRYPTO_DECIMALS;
  return format.usesAssetDecimals ? asset.decimals : FIAT_DECIMALS;
}

/** Formats an amount of `asset` without its symbol: `2,565.00`, `0.00231`, `<0.01`. */
export function formatAmount(value: Roundable, asset: Asset, format: NumberFormat): string {
  const { prefix, digits } = roundAmount(value, asset, format);
  return prefix + digits;
}

/** Formats an amount with the symbol or code of `asset`: `$11.11`, `-5.00 CHF`, `90,20 ₽`. */
export function formatMoney(value: Decimal, asset: Asset, format: NumberFormat): string {
  const { prefix, digits } = roundAmount(value, asset, format);
  return prefix + attachSymbol(digits, asset, format);
}

/** Formats a rate or unit price, rounded to no fewer than four significant digits. */
export function formatRate(value: Decimal, format: NumberFormat): string {
  const significantDecimals = MIN_RATE_SIGNIFICANT_DIGITS - 1 - (value.e ?? 0);
  const decimals = Math.min(significantDecimals, value.decimalPlaces() ?? 0);
  return formatSignedDigits(value.toFixed(Math.max(FIAT_DECIMALS, decimals)), format);
}

export function formatUnitPrice(value: Decimal, currency: Asset, format: NumberFormat): string {
  return attachSymbol(formatRate(value, format), currency, format);
}

/** Formats a quantity with every digit that it has. */
export function formatQuantity(value: Decimal, format: NumberFormat): string {
  return formatSignedDigits(value.toFixed(), format);
}

/** Formats `percentage`, where 5 means 5%. */
export function formatPercent(percentage: Decimal, format: NumberFormat, decimals = 2): string {
  const { prefix, digits } = roundForDisplay(percentage, decimals);
  return `${prefix}${applySeparators(digits, format)}%`;
}

interface RoundedNumber {
  /** The sign, preceded by `<` or `>` when `digits` is a bound instead of the value. */
  prefix: string;
  digits: string;
}

function roundAmount(value: Roundable, asset: Asset, format: NumberFormat): RoundedNumber {
  const { prefix, digits } = roundForDisplay(value, getDisplayDecimals(asset, format));
  const hasPadding = asset.kind === 'crypto' && digits.endsWith('0');
  const trimmedDigits = hasPadding ? digits.replace(/\.?0+$/, '') : digits;
  return { prefix, digits: applySeparators(trimmedDigits, format) };
}

/** Rounds half up, except that a non-zero `value` never becomes zero. */
function roundForDisplay(value: Roundable, decimals: number): RoundedNumber {
  const text = value.toFixed(decimals);
  const isNegative = text.startsWith('-');
  const digits = isNegative ? text.slice(1) : text;
  if (Number(digits) !== 0 || value.isZero()) return { prefix: isNegative ? '-' : '', digits };
  return { prefix: isNegative ? '>-' : '<', digits: `${digits.slice(0, -1)}1` };
}

function formatSignedDigits(text: string, format: NumberFormat): string {
  return text.startsWith('-')
    ? `-${applySeparators(text.slice(1), format)}`
    : applySeparators(text, format);
}

function attachSymbol(digits: string, asset: Asset, format: NumberFormat): string {
  if (asset.symbol !== null && !format.isSymbolAfterAmount) return asset.symbol + digits;
  return digits + NO_BREAK_SPACE + (asset.symbol ?? asset.code);
}
