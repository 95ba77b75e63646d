import { Decimal, ONE, ZERO } from '../money/decimal';
import { readCardinals } from './readCardinals';
import { hasKind, splitAtKind, type Token } from './token';

/**
 * Reads a number with its decimals or fraction. With `hasImplicitHundreds`, "one fifty" is 150
 * and not 1.50.
 */
export function readNumber(tokens: Token[], hasImplicitHundreds = false): Decimal {
  if (!hasKind(tokens, 'point') && !hasKind(tokens, 'denominator')) {
    return joinCardinals(readCardinals(tokens), hasImplicitHundreds);
  }

  const leadingTokens = tokens.slice(0, -1);
  const lastToken = tokens[tokens.length - 1];
  switch (lastToken?.kind) {
    case 'number':
      return readDecimal(tokens);
    case 'denominator':
      return readFraction(leadingTokens, lastToken.value);
    case 'scale':
      // "Hundred" belongs to the decimals; any other scale multiplies the entire number.
      return lastToken.value.eq(100) && hasKind(tokens, 'point')
        ? readDecimal(tokens)
        : readMultiplier(leadingTokens).times(lastToken.value);
    default:
      return readNumber(leadingTokens);
  }
}

/** A scale with no number before it counts once: "целая тысяча". */
function readMultiplier(tokens: Token[]): Decimal {
  return tokens.every(({ kind }) => kind === 'point') ? ONE : readNumber(tokens);
}

/** Interprets cardinals that are spoken with their scale or decimal point omitted. */
function joinCardinals(cardinals: Decimal[], hasImplicitHundreds: boolean): Decimal {
  const [first = ZERO, ...others] = cardinals;
  const digits = joinDigits(others);
  if (digits === '' || !first.isInteger()) return first;

  const isDigitSequence =
    cardinals.every((cardinal) => cardinal.lt(10)) && !/^0[1-9]$/.test(digits);
  const joined = new Decimal(first.toFixed() + digits);
  if (isDigitSequence) return joined;
  // "twelve ninety nine", "twelve oh five"
  if (digits.length === 2)
    return hasImplicitHundreds && first.lt(10) ? joined : joined.shiftedBy(-2);
  // "one twenty nine ninety nine"
  if (digits.length === 4 && others.length > 1) return joined.shiftedBy(-2);
  // "две пятьсот", "two fifty thousand"
  return others.length === 1 && /^(\d{3}|\d\d(000)+)$/.test(digits) ? joined : first;
}

function joinDigits(cardinals: Decimal[]): string {
  return cardinals.map((cardinal) => cardinal.toFixed(0)).join('');
}

function readDecimal(tokens: Token[]): Decimal {
  const [integerTokens, decimalTokens] = splitAtKind(tokens, 'point');
  const decimals = joinDigits(readCardinals(decimalTokens));
  return joinCardinals(readCardinals(integerTokens), true).plus(`0.${decimals}0`);
}

/** Reads the `tokens` before a denominator: an optional integer, then an optional numerator. */
function readFraction(tokens: Token[], denominator: Decimal): Decimal {
  const kinds = tokens.map(({ kind }) => kind);
  const separatorIndex = kinds.lastIndexOf(kinds.includes('point') ? 'point' : 'conjunction');
  const integerTokens = tokens.slice(0, Math.max(separatorIndex, 0));
  const cardinals = readCardinals(tokens.slice(separatorIndex + 1));
  const numerator = cardinals.pop() ?? ONE;
  const [integer = ZERO] = [...readCardinals(integerTokens), ...cardinals];

  // In "millón y medio" the half is of a million.
  const lastIntegerToken = integerTokens[integerTokens.length - 1];
  const isOfScale = lastIntegerToken?.kind === 'scale' && denominator.lt(10);
  return integer.plus(numerator.times(isOfScale ? lastIntegerToken.value : ONE).div(denominator));
}
