import { createPurchase } from './__fixtures__/factories';
import { validatePurchase } from './validatePurchase';

const CURRENT_DATE = '2027-01-08';

function getErrors({ date = CURRENT_DATE, note, ...amounts }) {
  return validatePurchase(
    { ...createPurchase({ quantity: 1, ...amounts }), date, note },
    CURRENT_DATE,
  );
}

it.each([
  ['quantity', '-3'],
  ['quantity', '1e15'],
  ['quantity', '1e-18'],
  ['unitPrice', '0'],
  ['unitPrice', '-0'],
  ['fee', '0'],
  ['date', CURRENT_DATE],
  ['date', '2024-02-29'],
])('accepts the %s %s', (field, value) => {
  expect(getErrors({ [field]: value })).toEqual([]);
});

it.each([
  ['quantity', '0', 'zero'],
  ['quantity', '-1000000000000000.1', 'tooLarge'],
  ['quantity', 'Infinity', 'tooLarge'],
  ['quantity', '1e-41', 'tooManyDecimals'],
  ['unitPrice', '-0.01', 'negative'],
  ['fee', '-1', 'negative'],
  ['date', '2027-01-09', 'future'],
  ['date', '2025-02-29', 'invalid'],
  ['date', '2025-13-01', 'invalid'],
  ['date', '6 Jan 2025', 'invalid'],
  ['date', '0225-01-06', 'tooEarly'],
])('rejects the %s %s as %s', (field, value, reason) => {
  expect(getErrors({ [field]: value })).toEqual([{ field, reason }]);
});

it('limits a note to 500 characters', () => {
  expect(getErrors({ note: 'a'.repeat(500) })).toEqual([]);
  expect(getErrors({ note: 'a'.repeat(501) })).toEqual([{ field: 'note', reason: 'tooLong' }]);
});

it('reports every invalid field', () => {
  const errors = getErrors({ quantity: 0, unitPrice: -1 });

  expect(errors.map((error) => error.field)).toEqual(['quantity', 'unitPrice']);
});
