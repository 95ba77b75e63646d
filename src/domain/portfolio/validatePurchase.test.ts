import { Decimal } from '../money/decimal';
import { getDateError, getNoteError, getPriceError, getQuantityError } from './validatePurchase';

const CURRENT_DATE = '2027-01-08';

it.each([
  ['-3', null],
  ['1e15', null],
  ['1e-18', null],
  ['0', 'zero'],
  ['-1000000000000000.1', 'tooLarge'],
  ['Infinity', 'tooLarge'],
  ['1e-41', 'tooManyDecimals'],
])('getQuantityError(%s) is %s', (text, expected) => {
  expect(getQuantityError(new Decimal(text))).toBe(expected);
});

it.each([
  ['0', null],
  ['-0', null],
  ['-0.01', 'negative'],
])('getPriceError(%s) is %s', (text, expected) => {
  expect(getPriceError(new Decimal(text))).toBe(expected);
});

it.each([
  [CURRENT_DATE, null],
  ['2024-02-29', null],
  ['2027-01-09', 'future'],
  ['2025-02-29', 'invalid'],
  ['2025-13-01', 'invalid'],
  ['6 Jan 2025', 'invalid'],
  ['0225-01-06', 'tooEarly'],
])('getDateError(%s) is %s', (date, expected) => {
  expect(getDateError(date, CURRENT_DATE)).toBe(expected);
});

it('limits a note to 500 characters', () => {
  expect(getNoteError('a'.repeat(500))).toBeNull();
  expect(getNoteError('a'.repeat(501))).toBe('tooLong');
});
