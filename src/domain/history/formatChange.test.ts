import { getAsset } from '../../../test/factories';
import { Decimal } from '../money/decimal';
import { PLAIN_NUMBER_FORMAT } from '../money/numberFormat';
import { calculateChange } from './change';
import { formatMoneyChange, formatPercentageChange } from './formatChange';

function createChange(startValue, endValue) {
  return calculateChange(new Decimal(startValue), new Decimal(endValue));
}

describe('formatMoneyChange', () => {
  it.each([
    [200, 210, 'USD', 'up', '$10.00 (5.00%)'],
    [200, 190, 'USD', 'down', '$10.00 (5.00%)'],
    [200, 200, 'USD', 'none', '$0.00'],
    [0, 10, 'USD', 'up', '$10.00'],
    [20000, 20000.004, 'USD', 'none', '<$0.01'],
    [20000, 19999.96, 'USD', 'down', '$0.04'],
    [0.01, 0.012, 'USD', 'up', '<$0.01 (20.00%)'],
    [200, 200.004, 'BTC', 'up', '₿0.004'],
  ])('formats %d to %d %s as %s "%s"', (startValue, endValue, code, direction, text) => {
    expect(
      formatMoneyChange(createChange(startValue, endValue), getAsset(code), PLAIN_NUMBER_FORMAT),
    ).toEqual({ direction, text });
  });
});

describe('formatPercentageChange', () => {
  it.each([
    [200, 190, { direction: 'down', text: '5.00%' }],
    [0, 0, { direction: 'none', text: '0.00%' }],
    [200, 199.999, { direction: 'none', text: '<0.01%' }],
    [0, 10, null],
  ])('formats %d to %d as %j', (startValue, endValue, expected) => {
    expect(formatPercentageChange(createChange(startValue, endValue), PLAIN_NUMBER_FORMAT)).toEqual(
      expected,
    );
  });
});
