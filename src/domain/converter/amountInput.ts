import { MAX_EXPRESSION_LENGTH } from '../expression/evaluateExpression';
import { isOperandExpected, isOperator, type Operator } from '../expression/tokenizeExpression';
import type { Decimal } from '../money/decimal';

type DigitKey = '0' | '1' | '2' | '3' | '4' | '5' | '6' | '7' | '8' | '9' | '000';
export type KeypadKey = DigitKey | Operator | '.' | '(' | ')' | 'clear' | 'backspace';

export interface AmountInput {
  /** An unrounded amount that was converted, pasted, scanned or spoken, or else empty. */
  carriedValue: string;
  /** What was typed after `carriedValue`. */
  typedText: string;
}

export const EMPTY_INPUT: AmountInput = { carriedValue: '', typedText: '' };

export function getExpression({ carriedValue, typedText }: AmountInput): string {
  return carriedValue + typedText;
}

export function createCarriedInput(amount: Decimal): AmountInput {
  return { carriedValue: amount.toFixed(), typedText: '' };
}

/** Applies one key press. Returns `input` itself if the result would exceed the length limit. */
export function applyKey(input: AmountInput, key: KeypadKey): AmountInput {
  if (key === 'clear') return EMPTY_INPUT;

  // Only an operator continues a carried value; any other key starts a new amount.
  const startsNewAmount = input.typedText === '' && !isOperator(key) && key !== ')';
  const { carriedValue, typedText } = startsNewAmount ? EMPTY_INPUT : input;
  const expression = editExpression(carriedValue + typedText, key);
  if (expression.length > MAX_EXPRESSION_LENGTH) return input;
  return { carriedValue, typedText: expression.slice(carriedValue.length) };
}

function editExpression(expression: string, key: Exclude<KeypadKey, 'clear'>): string {
  if (key === 'backspace') return expression.slice(0, -1);
  if (key === '(') return expression + key;
  if (key === ')') return canCloseParenthesis(expression) ? expression + key : expression;
  return isOperator(key) ? appendOperator(expression, key) : appendToNumber(expression, key);
}

function canCloseParenthesis(expression: string): boolean {
  const isOpen = expression.split('(').length > expression.split(')').length;
  return isOpen && !isOperandExpected(expression[expression.length - 1]);
}

/** A minus after × or ÷ is a sign. Otherwise `operator` replaces the trailing operators. */
function appendOperator(expression: string, operator: Operator): string {
  if (operator === '−') return expression.replace(/[+−]$/, '') + operator;
  const operand = expression.replace(/[+−×÷]+$/, '');
  return isOperandExpected(operand[operand.length - 1]) ? operand : operand + operator;
}

function appendToNumber(expression: string, key: DigitKey | '.'): string {
  return expression.replace(/[\d.]*$/, (digits) => {
    if (key !== '.') return (digits + key).replace(/^0+(?=\d)/, '');
    return digits.includes('.') ? digits : `${digits || '0'}.`;
  });
}
