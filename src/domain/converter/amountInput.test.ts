import fc from 'fast-check';
import { evaluateExpression } from '../expression/evaluateExpression';
import { applyKey, EMPTY_INPUT, getExpression } from './amountInput';

const CARRIED_INPUT = { carriedValue: '12.3456', typedText: '' };

function typeKeys(keys, input = EMPTY_INPUT) {
  return getExpression([...keys].reduce(applyKey, input));
}

it.each([
  ['007', '7'],
  ['.5', '0.5'],
  ['1.2.3', '1.23'],
  ['1.00', '1.00'],
  ['5+×2', '5×2'],
  ['5×−2', '5×−2'],
  ['5×−+2', '5+2'],
  ['5+−−2', '5−2'],
  ['×5', '5'],
  ['5)', '5'],
  ['(5+)', '(5+'],
  ['(5))', '(5)'],
])('turns the keys %s into %s', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

it.each([
  [['5', '000'], '5000'],
  [['000'], '0'],
  [['1', '2', 'backspace'], '1'],
  [['1', '2', 'clear'], ''],
])('turns the keys %j into %j', (keys, expected) => {
  expect(typeKeys(keys)).toBe(expected);
});

it('starts a new amount when a digit follows a carried value', () => {
  expect(typeKeys('7', CARRIED_INPUT)).toBe('7');
});

it('continues from the unrounded carried value after an operator', () => {
  expect(typeKeys('×2', CARRIED_INPUT)).toBe('12.3456×2');
});

it('returns the same input at 200 characters', () => {
  const input = { carriedValue: '', typedText: '1'.repeat(200) };

  expect(applyKey(input, '1')).toBe(input);
});

it('never produces an invalid expression', () => {
  const keys = fc.array(fc.constantFrom(...'019.+−×÷()', '000', 'backspace'), { size: 'medium' });

  fc.assert(
    fc.property(keys, fc.constantFrom(EMPTY_INPUT, CARRIED_INPUT), (pressedKeys, input) => {
      expect(evaluateExpression(typeKeys(pressedKeys, input)).kind).not.toBe('invalid');
    }),
    { numRuns: 500 },
  );
});
