import fc from 'fast-check';
import { Decimal } from '../money/decimal';
import { evaluateExpression } from './evaluateExpression';

it.each([
  ['100+50', '150'],
  ['0.1+0.2', '0.3'],
  ['2+3×4', '14'],
  ['10−4−3', '3'],
  ['100÷10÷2', '5'],
  ['2 * (3 - 1) / 8', '0.5'],
  ['2(3+4', '14'],
  ['(1+1)(2+2)3', '24'],
  ['5×−2', '-10'],
  ['−(2+3)', '-5'],
  ['8+', '8'],
  ['8+(', '8'],
  ['8×(−', '8'],
  ['1÷3×3', '1'],
  ['0,25', '0.25'],
  ['1.125', '1.125'],
  ['.5+5.', '5.5'],
  ['.', '0'],
])('evaluates %s to %s', (expression, expected) => {
  expect(evaluateExpression(expression).value.toFixed()).toBe(expected);
});

it.each(['', ' ', '−', '(('])('reports %j as empty', (expression) => {
  expect(evaluateExpression(expression)).toEqual({ kind: 'empty' });
});

it.each(['1÷0', '0÷0', '5+1÷(2−2)', '1÷(1÷0)', '0×(1÷0)', '1÷(1÷3×3−1)'])(
  'reports %s as a division by zero',
  (expression) => {
    expect(evaluateExpression(expression)).toEqual({ kind: 'divisionByZero' });
  },
);

it.each(['1.2.3', '2)', '()', '×2', '2××3', '1 2', '1e5', 'abc', '1'.repeat(201)])(
  'reports %s as invalid',
  (expression) => {
    expect(evaluateExpression(expression)).toEqual({ kind: 'invalid' });
  },
);

it.each([
  ['1000000000000000', '1e15', false],
  ['1000000000000000.01', '1e15', true],
  ['−99999999×99999999', '-1e15', true],
])('limits %s to %s with isCapped %s', (expression, value, isCapped) => {
  expect(evaluateExpression(expression)).toEqual({
    kind: 'value',
    value: new Decimal(value),
    isCapped,
  });
});

it('classifies arbitrary text without throwing', () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: fc.constantFrom(...'012.,+−×÷() ') }));

  fc.assert(
    fc.property(texts, (text) => {
      expect(evaluateExpression(text).kind).toMatch(/^(value|empty|divisionByZero|invalid)$/);
    }),
    { numRuns: 1000 },
  );
});

describe('against exact rational arithmetic', () => {
  const PRECEDENCE = { '+': 1, '−': 1, '×': 2, '÷': 2 };
  const OPERATIONS = {
    '+': ([a, b], [c, d]) => [a * d + c * b, b * d],
    '−': ([a, b], [c, d]) => [a * d - c * b, b * d],
    '×': ([a, b], [c, d]) => [a * c, b * d],
    '÷': ([a, b], [c, d]) => [a * d, b * c],
  };

  function combineNodes([left, operator, right]) {
    const precedence = PRECEDENCE[operator];
    const leftText = left.precedence < precedence ? `(${left.text})` : left.text;
    const rightText = right.precedence <= precedence ? `(${right.text})` : right.text;
    const rational = OPERATIONS[operator](left.rational, right.rational);
    return { text: leftText + operator + rightText, precedence, rational };
  }

  const numberNodes = fc.integer({ min: -99_999, max: 99_999 }).map((hundredths) => ({
    text: String(hundredths / 100),
    precedence: 3,
    rational: [BigInt(hundredths), 100n],
  }));

  const { node: expressionNodes } = fc.letrec((getArbitrary) => ({
    node: fc.oneof(
      { maxDepth: 4 },
      numberNodes,
      fc
        .tuple(getArbitrary('node'), fc.constantFrom(...'+−×÷'), getArbitrary('node'))
        .map(combineNodes)
        .filter(({ rational }) => rational[1] !== 0n),
    ),
  }));

  it('differs by at most half a unit in the 40th decimal place', () => {
    fc.assert(
      fc.property(expressionNodes, ({ text, rational: [numerator, denominator] }) => {
        const { value, isCapped } = evaluateExpression(text);
        fc.pre(!isCapped);

        const error = BigInt(value.shiftedBy(40).toFixed()) * denominator - numerator * 10n ** 40n;
        expect((2n * error) ** 2n <= denominator ** 2n).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
