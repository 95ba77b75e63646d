import { Fraction } from '../money/fraction';
import { isNumberToken } from './tokenizeExpression';

/**
 * Evaluates `tokens` by recursive descent over this grammar:
 *
 *     sum     = product { ("+" | "−") product }
 *     product = factor { ["×" | "÷"] factor }     the operator is optional next to a parenthesis
 *     factor  = number | ("+" | "−") factor | "(" sum [")"]
 *
 * Each `parse` function returns null on a syntax error.
 */
export function evaluateTokens(tokens: string[]): Fraction | 'invalid' | 'divisionByZero' {
  let index = 0;
  let hasDivisionByZero = false;

  function parseSum(): Fraction | null {
    let sum = parseProduct();
    // The operator stays unconsumed and becomes the sign of the next product's first factor.
    while (sum && (tokens[index] === '+' || tokens[index] === '−')) {
      const term = parseProduct();
      sum = term && sum.plus(term);
    }
    return sum;
  }

  function parseProduct(): Fraction | null {
    let product = parseFactor();
    while (product) {
      const operator = parseProductOperator();
      if (operator === null) break;
      const factor = parseFactor();
      if (factor === null) return null;

      if (operator === '×') product = product.times(factor);
      else if (factor.isZero()) hasDivisionByZero = true;
      else product = product.div(factor);
    }
    return product;
  }

  function parseProductOperator(): '×' | '÷' | null {
    const token = tokens[index];
    if (token === '×' || token === '÷') {
      index += 1;
      return token;
    }
    const isImplicit = token === '(' || (tokens[index - 1] === ')' && isNumberToken(token));
    return isImplicit ? '×' : null;
  }

  function parseFactor(): Fraction | null {
    const token = tokens[index] ?? '';
    index += 1;
    if (token === '+') return parseFactor();
    if (token === '−') return parseFactor()?.negated() ?? null;
    if (token === '(') {
      const sum = parseSum();
      if (tokens[index] === ')') index += 1;
      return sum;
    }
    return isNumberToken(token) ? Fraction.fromText(token) : null;
  }

  const result = parseSum();
  if (result === null || index !== tokens.length) return 'invalid';
  return hasDivisionByZero ? 'divisionByZero' : result;
}
