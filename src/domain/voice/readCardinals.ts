import { Decimal, ONE } from '../money/decimal';
import type { Token } from './token';

/**
 * Reads the numbers and scales of `tokens` as consecutive cardinals. A number that cannot continue
 * a cardinal starts the next one, so "twelve ninety nine" is 12 and 99.
 */
export function readCardinals(tokens: Token[]): Decimal[] {
  const termLists: Decimal[][] = [];
  let terms: Decimal[] = [];
  tokens.forEach((token, index) => {
    if (token.kind === 'scale') {
      terms = applyScale(terms, token.value, tokens[index - 1]?.kind === 'number');
    } else if (token.kind === 'number') {
      if (!canAppendTerm(terms, token.value)) {
        termLists.push(terms);
        terms = [];
      }
      terms.push(token.value);
    }
  });
  if (terms.length > 0) termLists.push(terms);
  return termLists.map((termList) => Decimal.sum(...termList));
}

/** A term continues a cardinal when it fits in the trailing zeros of the term before it. */
function canAppendTerm(terms: Decimal[], term: Decimal): boolean {
  const lastTerm = terms[terms.length - 1];
  if (lastTerm === undefined) return true;

  const trailingZeroCount = lastTerm.precision(true) - lastTerm.precision();
  return trailingZeroCount > 0 && !term.isZero() && term.lt(ONE.shiftedBy(trailingZeroCount));
}

/** Multiplies the terms up to `scale`; larger ones, such as millions before "thousand", stay. */
function applyScale(terms: Decimal[], scale: Decimal, followsNumber: boolean): Decimal[] {
  const startIndex = terms.findIndex(
    (term, index) => term.lte(scale) || (followsNumber && index === terms.length - 1),
  );
  if (startIndex === -1) return [...terms, scale];
  return [...terms.slice(0, startIndex), Decimal.sum(...terms.slice(startIndex)).times(scale)];
}
