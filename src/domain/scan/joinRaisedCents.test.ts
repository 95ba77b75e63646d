import { joinRaisedCents } from './joinRaisedCents';

const INTEGER = { text: '109', x: 100, y: 100, width: 200, height: 80 };
const CENTS = { text: '99', x: 305, y: 100, width: 45, height: 30 };

it('merges the text and the boxes', () => {
  expect(joinRaisedCents([CENTS, INTEGER])).toEqual([{ ...INTEGER, text: '109.99', width: 250 }]);
});

it.each([
  ['$1,299', '50', '$1299.50'],
  ['1 299,', '90 ₽', '1299.90₽'],
  ['$24', '.90/kg', '$24.90/kg'],
])('joins %j and %j as %j', (integerText, centsText, expected) => {
  const lines = [
    { ...INTEGER, text: integerText },
    { ...CENTS, text: centsText },
  ];

  expect(joinRaisedCents(lines)).toMatchObject([{ text: expected }]);
});

it.each([
  ['is far to the right', { x: 400 }],
  ['is at the left', { x: 50 }],
  ['is below the integer', { y: 190 }],
  ['is taller than the integer', { height: 100 }],
  ['is a percentage', { text: '20%' }],
])('does not join a line that %s', (_, overrides) => {
  const lines = [INTEGER, { ...CENTS, ...overrides }];

  expect(joinRaisedCents(lines)).toEqual(lines);
});
