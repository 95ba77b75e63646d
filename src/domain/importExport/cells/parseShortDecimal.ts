import { Decimal } from '../../money/decimal';

/** bignumber.js stores a coefficient as base 1e14 limbs, aligned at the decimal point. */
const LIMB_BASE = 1e14;
const ZERO_CODE = '0'.charCodeAt(0);

/** Reused by every call, because the constructor copies its argument. */
const parts = { s: 1, e: 0, c: [0], _isBigNumber: true };

/**
 * Parses a non-zero, ungrouped number with at most 14 digits on each side of a decimal dot or
 * comma, and returns null for any other text. It uses the constructor's documented object form,
 * because on Hermes the string form takes longer than all the other work of an import.
 */
export function parseShortDecimal(text: string): Decimal | null {
  const { length } = text;
  const sign = text[0] === '-' ? -1 : 1;
  let integerLimb = 0;
  let fractionLimb = 0;
  let fractionDigitWeight = LIMB_BASE;
  let isInFraction = false;

  for (let index = sign < 0 ? 1 : 0; index < length; index += 1) {
    const digit = text.charCodeAt(index) - ZERO_CODE;
    if (digit < 0 || digit > 9) {
      if (isInFraction || (text[index] !== '.' && text[index] !== ',')) return null;
      isInFraction = true;
    } else if (isInFraction) {
      fractionDigitWeight /= 10;
      fractionLimb += digit * fractionDigitWeight;
    } else {
      integerLimb = integerLimb * 10 + digit;
    }
  }

  if (integerLimb >= LIMB_BASE || fractionDigitWeight < 1) return null;
  const leadingLimb = integerLimb || fractionLimb;
  if (leadingLimb === 0) return null;

  parts.s = sign;
  parts.e = getExponent(integerLimb, fractionLimb);
  parts.c = integerLimb > 0 && fractionLimb > 0 ? [integerLimb, fractionLimb] : [leadingLimb];
  return new Decimal(parts);
}

/** Returns the power of ten of the first significant digit. One limb must be positive. */
function getExponent(integerLimb: number, fractionLimb: number): number {
  let exponent = -1;
  if (integerLimb > 0) {
    for (let power = 1; power <= integerLimb; power *= 10) exponent += 1;
  } else {
    for (let power = LIMB_BASE / 10; power > fractionLimb; power /= 10) exponent -= 1;
  }
  return exponent;
}
