import { parseFeePercentage } from './cardFee';

it.each([
  ['2.5', '2.5'],
  ['2,5', '2.5'],
  ['1.125', '1.125'],
  ['100', '100'],
])('parses %j as %s percent', (text, expected) => {
  expect(parseFeePercentage(text).toFixed()).toBe(expected);
});

it.each(['', 'two', '0', '-1', '100.1', '1.2345'])('rejects %j', (text) => {
  expect(parseFeePercentage(text)).toBeNull();
});
