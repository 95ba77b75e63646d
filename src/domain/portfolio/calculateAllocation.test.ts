import fc from 'fast-check';
import { Decimal } from '../money/decimal';
import { calculateAllocation } from './calculateAllocation';

/** The assets take the codes A, B, C and so on. */
function getAllocation(values) {
  return calculateAllocation(
    values.map((value, index) => ({
      assetCode: String.fromCharCode('A'.charCodeAt(0) + index),
      value: value === null ? null : new Decimal(value),
    })),
  );
}

function getShareCodes(values) {
  return getAllocation(values).shares.map((share) => share.assetCodes.join(''));
}

function getPercentages(values) {
  return getAllocation(values).shares.map((share) => share.percentage.toString());
}

it.each([
  ['sorts shares by descending value', [20, 50, 30], ['B', 'C', 'A']],
  ['omits assets at zero or without a value', [0, 50, null], ['B']],
  ['has no shares when nothing is held', [0], []],
  ['groups shares below 2%', [95, 2, 1.9, 1.1], ['A', 'B', 'CD']],
  ['keeps six large shares separate', [9, 8, 7, 6, 5, 4], ['A', 'B', 'C', 'D', 'E', 'F']],
  ['groups the shares after the fifth', [9, 8, 7, 6, 5, 4, 3], ['A', 'B', 'C', 'D', 'E', 'FG']],
])('%s', (_, values, expected) => {
  expect(getShareCodes(values)).toEqual(expected);
});

it.each([
  [[32_467.53, 10_000, 5263.16], ['68', '21', '11'], 0],
  [[1, 1, 1], ['34', '33', '33'], 0],
  [[50.4, 30.1, 19.5], ['50', '30', '20'], 0],
  [[997, 3], ['99.7', '0.3'], 1],
  [[1e9, 1], ['99.99', '0.01'], 2],
])('rounds the values %j to the percentages %j', (values, percentages, percentageDecimals) => {
  expect(getPercentages(values)).toEqual(percentages);
  expect(getAllocation(values).percentageDecimals).toBe(percentageDecimals);
});

describe('for any positive values', () => {
  const valuesArbitrary = fc.array(
    fc
      .tuple(fc.integer({ min: 1, max: 999 }), fc.integer({ min: -4, max: 3 }))
      .map(([coefficient, exponent]) => `${coefficient}e${exponent}`),
    { minLength: 1 },
  );

  it('the percentages sum to exactly 100', () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        expect(Decimal.sum(...getPercentages(values)).toString()).toBe('100');
      }),
    );
  });

  it('no percentage is zero', () => {
    fc.assert(
      fc.property(valuesArbitrary, (values) => {
        expect(getPercentages(values)).not.toContain('0');
      }),
    );
  });
});
