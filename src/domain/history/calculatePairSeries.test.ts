import { Decimal } from '../money/decimal';
import { createMarketData, getDate } from './__fixtures__/createMarketData';
import { calculatePairSeries } from './calculatePairSeries';

const market = createMarketData({
  currentDay: 7,
  rates: { BTC: 0.008, MXN: 20 },
  closes: {
    BTC: { 1: 500, 2: 100, 3: 150, 4: 75, 5: 100, 6: 100 },
    MXN: { 2: 0.05, 3: 0.04, 6: 0.05 },
  },
});

it('has a point for each day since both assets have a close, ending with the snapshot', () => {
  const expectedValues = [2000, 3750, 1875, 2500, 2000, 2500];

  expect(calculatePairSeries('BTC', 'MXN', 'All', market).points).toEqual(
    expectedValues.map((value, index) => ({ date: getDate(2 + index), value })),
  );
});

it('returns the high and the low as decimals', () => {
  expect(calculatePairSeries('BTC', 'MXN', 'All', market)).toMatchObject({
    high: new Decimal(3750),
    low: new Decimal(1875),
  });
});

it('measures the change from the first point to the last', () => {
  expect(calculatePairSeries('BTC', 'MXN', 'All', market).change).toEqual({
    amount: new Decimal(500),
    percentage: new Decimal(25),
  });
});

it("carries Friday's close into a range that starts on a Sunday", () => {
  const sundayMarket = createMarketData({ currentDay: 12, closes: { MXN: { 3: 0.05, 6: 0.04 } } });

  const { points } = calculatePairSeries('USD', 'MXN', '1W', sundayMarket);

  expect(points[0]).toEqual({ date: getDate(5), value: 20 });
});

it('ends 7 days after the last close of a delisted asset', () => {
  const delistedMarket = createMarketData({ closes: { LUNA: { 1: 80, 2: 1 } } });

  const { points } = calculatePairSeries('LUNA', 'USD', 'All', delistedMarket);

  expect(points.at(-1).date).toBe(getDate(9));
});

it('returns null when the snapshot is the only point', () => {
  const snapshotMarket = createMarketData({ rates: { MXN: 20 } });

  expect(calculatePairSeries('USD', 'MXN', '1M', snapshotMarket)).toBeNull();
});
