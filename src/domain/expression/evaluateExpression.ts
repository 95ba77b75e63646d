import { type Decimal, MAX_AMOUNT } from '../money/decimal';
import { Fraction } from '../money/fraction';
import { evaluateTokens } from './evaluateTokens';
import { isOperandExpected, tokenizeExpression } from './tokenizeExpression';

export const MAX_EXPRESSION_LENGTH = 200;

const MAX_VALUE = Fraction.fromDecimal(MAX_AMOUNT);
const MIN_VALUE = MAX_VALUE.negated();

export type Evaluation<Value = Decimal> =
  | { kind: 'value'; value: Value; isCapped: boolean }
  | { kind: 'empty' | 'divisionByZero' | 'invalid' };

/**
 * Evaluates a possibly unfinished calculator expression. Trailing operators are ignored and open
 * parentheses close themselves. A magnitude above `MAX_AMOUNT` is capped there.
 */
export function evaluateExpression(expression: string): Evaluation {
  const evaluation = evaluateToFraction(expression);
  if (evaluation.kind !== 'value') return evaluation;
  return { ...evaluation, value: evaluation.value.toDecimal() };
}

/** Evaluates like `evaluateExpression`, without rounding the result to a `Decimal`. */
export function evaluateToFraction(expression: string): Evaluation<Fraction> {
  if (expression.length > MAX_EXPRESSION_LENGTH) return { kind: 'invalid' };

  const tokens = tokenizeExpression(expression);
  while (tokens.length > 0 && isOperandExpected(tokens[tokens.length - 1])) tokens.pop();
  if (tokens.length === 0) return { kind: 'empty' };

  const result = evaluateTokens(tokens);
  if (typeof result === 'string') return { kind: result };
  if (result.isGreaterThan(MAX_VALUE)) return { kind: 'value', value: MAX_VALUE, isCapped: true };
  if (MIN_VALUE.isGreaterThan(result)) return { kind: 'value', value: MIN_VALUE, isCapped: true };
  return { kind: 'value', value: result, isCapped: false };
}
