export type Operator = '+' | '−' | '×' | '÷';

const TOKEN_PATTERN = /[\d.,]+|\S/g;
const NUMBER_PATTERN = /^(\d+\.?\d*|\.\d*)$/;
const OPERATOR_BY_ALIAS: Record<string, Operator> = { '-': '−', '*': '×', '/': '÷' };

/** Splits `expression` into numbers and single characters, with canonical signs and dots. */
export function tokenizeExpression(expression: string): string[] {
  const tokens = expression.match(TOKEN_PATTERN) ?? [];
  return tokens.map((token) => OPERATOR_BY_ALIAS[token] ?? token.replace(',', '.'));
}

export function isOperator(token: string | undefined): token is Operator {
  return token === '+' || token === '−' || token === '×' || token === '÷';
}

export function isNumberToken(token: string | undefined): boolean {
  return token !== undefined && NUMBER_PATTERN.test(token);
}

/** Whether the token after `token` must begin an operand. */
export function isOperandExpected(token: string | undefined): boolean {
  return token === undefined || token === '(' || isOperator(token);
}
