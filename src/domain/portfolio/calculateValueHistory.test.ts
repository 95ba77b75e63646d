import fc from 'fast-check';
import { CURRENT_DAY, getDate } from '../history/__fixtures__/createMarketData';
import { Decimal, ZERO } from '../money/decimal';
import { createContext, createLedgers } from './__fixtures__/factories';
import { portfolioArbitrary } from './__fixtures__/portfolioArbitrary';
import { calculateValueHistory } from './calculateValueHistory';
import { buildLedgers } from './ledger';
import { calculateValueOnDate } from './valuation';

function getValueByDay(purchases, contextOptions, range = 'All') {
  const points = calculateValueHistory(
    createLedgers(purchases),
    range,
    createContext(contextOptions),
  );
  return Object.fromEntries(points.map(({ date, value }) => [Number(date.slice(-2)), value]));
}

it('multiplies the quantity held on each day by its close, and ends with the snapshot', () => {
  const purchases = [{ quantity: 1 }, { quantity: 2, day: 2 }, { quantity: -1, day: 3 }];
  const market = { currentDay: 4, rates: { BTC: 0.02 }, closes: { BTC: { 1: 10, 2: 20, 3: 30 } } };

  expect(getValueByDay(purchases, market)).toEqual({ 1: 10, 2: 60, 3: 60, 4: 100 });
});

it('starts on the date of the first purchase', () => {
  const market = { currentDay: 4, closes: { BTC: { 1: 10 } } };

  expect(getValueByDay([{ quantity: 1, day: 3 }], market, '1Y')).toEqual({ 3: 10, 4: 10 });
});

it('carries a close forward over a gap of any length', () => {
  expect(getValueByDay([{ quantity: 1 }], { closes: { BTC: { 1: 10, 19: 30 } } })[18]).toBe(10);
});

it("carries Friday's close into a range that starts on a Sunday", () => {
  const market = { currentDay: 12, closes: { MXN: { 2: 1, 3: 0.5, 6: 0.25 } } };

  const valueByDay = getValueByDay([{ assetCode: 'MXN', quantity: 100 }], market, '1W');

  expect(Object.entries(valueByDay)[0]).toEqual(['5', 50]);
});

it('has no point while an asset is held before its first close', () => {
  const purchases = [
    { assetCode: 'USD', quantity: 5 },
    { quantity: 1, day: 2 },
  ];
  const market = { currentDay: 4, closes: { BTC: { 3: 10 } } };

  expect(getValueByDay(purchases, market)).toEqual({ 1: 5, 3: 15, 4: 15 });
});

it("needs no close for a holding of the portfolio's own currency", () => {
  const market = { currentDay: 2, currencyCode: 'MXN' };

  expect(getValueByDay([{ assetCode: 'MXN', quantity: 7 }], market)).toEqual({ 1: 7, 2: 7 });
});

it('has one point when the first purchase is dated today', () => {
  const valueByDay = getValueByDay([{ quantity: 1, day: CURRENT_DAY }], { rates: { BTC: 0.02 } });

  expect(valueByDay).toEqual({ [CURRENT_DAY]: 50 });
});

it('has no point without purchases', () => {
  expect(getValueByDay([], {})).toEqual({});
});

describe('compared with a naive per-day sum', () => {
  /** Returns NaN if a required close is missing. */
  function sumNaively({ purchases, closesByAssetCode, currencyCode }, date) {
    const getClose = (code) =>
      code === 'USD'
        ? 1
        : (closesByAssetCode[code].findLast((item) => item.date <= date)?.close ?? NaN);
    const values = ['USD', 'MXN', 'BTC'].map((code) => {
      const quantity = purchases
        .filter((purchase) => purchase.assetCode === code && purchase.date <= date)
        .reduce((sum, purchase) => sum.plus(purchase.quantity), ZERO);
      if (quantity.isZero() || code === currencyCode) return quantity;
      return quantity.times(getClose(code)).div(getClose(currencyCode));
    });
    return Decimal.sum(...values);
  }

  function listExpectedPoints(input) {
    return Array.from({ length: CURRENT_DAY - 1 }, (_, index) => getDate(index + 1))
      .filter((date) => input.purchases.some((purchase) => purchase.date <= date))
      .map((date) => ({ date, value: sumNaively(input, date) }))
      .filter(({ value }) => !value.isNaN());
  }

  it('has the same points before the current date', () => {
    fc.assert(
      fc.property(portfolioArbitrary, (input) => {
        const points = calculateValueHistory(buildLedgers(input.purchases), 'All', input);

        expect(points.filter(({ date }) => date < input.currentDate)).toEqual(
          listExpectedPoints(input).map(({ date, value }) => ({
            date,
            value: expect.closeTo(value.toNumber(), 4),
          })),
        );
      }),
    );
  });

  it('has exactly the same decimal value on each date', () => {
    fc.assert(
      fc.property(portfolioArbitrary, (input) => {
        const ledgers = buildLedgers(input.purchases);

        for (const { date, value } of listExpectedPoints(input)) {
          expect(calculateValueOnDate(ledgers, date, input).toString()).toBe(value.toString());
        }
      }),
    );
  });
});
