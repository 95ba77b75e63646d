import { Decimal } from '../money/decimal';
import { createMarketData, CURRENT_DAY, getDate } from './__fixtures__/createMarketData';
import { convertOnDate, getPairRateOnDate } from './marketData';

describe('getPairRateOnDate', () => {
  const market = createMarketData({
    rates: { MXN: 25, RUB: 100 },
    closes: { MXN: { 3: 0.05, 20: 0.0625 }, RUB: { 3: 0.01 }, EUR: { 19: 1.25 } },
  });

  it.each([
    ['the ratio of both closes on a past date', 'MXN', 'RUB', 3, '5'],
    ['the inverse of the close for a USD base', 'USD', 'MXN', 3, '20'],
    ['the snapshot rate on the current date', 'USD', 'MXN', CURRENT_DAY, '25'],
    ['the snapshot rate after the current date', 'USD', 'MXN', CURRENT_DAY + 1, '25'],
    ['a recent close for an asset that the snapshot lacks', 'EUR', 'RUB', CURRENT_DAY, '125'],
    ['1 for a pair of one asset without closes', 'JPY', 'JPY', 3, '1'],
  ])('returns %s', (_, baseCode, quoteCode, day, expected) => {
    expect(getPairRateOnDate(baseCode, quoteCode, getDate(day), market).toString()).toBe(expected);
  });

  it('returns null, not the snapshot rate, for a past date without a close', () => {
    expect(getPairRateOnDate('USD', 'MXN', getDate(15), market)).toBeNull();
  });
});

describe('convertOnDate', () => {
  it('is exact when the pair rate is a repeating decimal', () => {
    const market = createMarketData({ closes: { MXN: { 1: 0.03 }, RUB: { 1: 0.01 } } });
    const conversion = { sourceCode: 'RUB', targetCode: 'MXN', date: getDate(1) };

    expect(convertOnDate(new Decimal('3.015'), conversion, market).toString()).toBe('1.005');
  });
});
