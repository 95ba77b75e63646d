import type { CurrencyName } from '../currencyWords/currencyNames';
import type { Decimal } from '../money/decimal';

export interface ValueToken {
  kind: 'number' | 'scale' | 'denominator' | 'subunit';
  value: Decimal;
  isDigits?: boolean;
}

export type Token =
  | ValueToken
  | { kind: 'currency'; name: CurrencyName }
  | { kind: 'nationality'; regionCode: string }
  | { kind: 'point'; isPreposition: boolean }
  | { kind: 'conjunction' | 'minus' | 'filler' | 'unknown' };

export function isNumeric(token: Token | undefined): boolean {
  return token?.kind === 'number' || token?.kind === 'scale' || token?.kind === 'denominator';
}

export function isDecimalPoint(token: Token): boolean {
  return token.kind === 'point' && !token.isPreposition;
}

export function hasKind(tokens: Token[], kind: Token['kind']): boolean {
  return tokens.some((token) => token.kind === kind);
}

/** Returns the tokens before and after the first one of `kind`. Without one, all are before. */
export function splitAtKind(tokens: Token[], kind: Token['kind']): [Token[], Token[]] {
  const index = tokens.findIndex((token) => token.kind === kind);
  return index === -1 ? [tokens, []] : [tokens.slice(0, index), tokens.slice(index + 1)];
}
