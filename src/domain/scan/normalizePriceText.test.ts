import { normalizePriceText } from './normalizePriceText';

it.each([
  ['1\u00a0450\n₽', '1 450 ₽'],
  ['74 руб. 90 коп.', '74.90₽'],
  ['74 py6. 90 kon.', '74.90₽'],
  ['74-90', '74.90'],
  ['74-20 руб', '74.20 руб'],
  ['74 90', '74.90'],
  ['74⁹⁰', '74.90'],
  ['1.412€50', '1412.50€'],
  ['$12. 50', '$12.50'],
  ['$1, 299.00', '$1299.00'],
  ['1.299.90', '1299.90'],
  ['12,-', '12.00'],
  ['5¢', '$0.05'],
  ['$1O.5O', '$10.50'],
  ['１，９８０円', '1,980円'],
])('rewrites %j as %j', (text, expected) => {
  expect(normalizePriceText(text)).toBe(expected);
});

it.each(['40 € 30 €', '10-20 €', '10-12', 'Rooms 12, 14', '08.01.27'])(
  'does not change %j',
  (text) => {
    expect(normalizePriceText(text)).toBe(text);
  },
);
