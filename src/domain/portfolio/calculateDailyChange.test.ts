import { CURRENT_DAY, getDate } from '../history/__fixtures__/createMarketData';
import { createContext, createLedgers } from './__fixtures__/factories';
import { calculateDailyChange, getPreviousCloseDate } from './calculateDailyChange';

describe('calculateDailyChange', () => {
  // BTC rose from 100 to 125 USD.
  const rates = { BTC: 0.008, MXN: 24 };
  const closes = { BTC: { 19: 100 }, MXN: { 17: 0.05 }, LUNA: { 2: 50 } };
  const pastBuy = { quantity: 2 };

  /** Returns the change with its decimals as text. */
  function getDailyChange(purchases, contextOptions = {}) {
    const context = createContext({ rates, closes, ...contextOptions });
    const change = calculateDailyChange(createLedgers(purchases), getDate(19), context);
    return JSON.parse(JSON.stringify(change));
  }

  it.each([
    ['is the price move since the last close', [], '50', '25'],
    ['does not count a buy made today as a gain', [{ quantity: 5, day: CURRENT_DAY }], '50', '25'],
    [
      'does not count a sale made today as a loss',
      [{ quantity: -1, day: CURRENT_DAY }],
      '25',
      '25',
    ],
    ['counts a delisted asset as unchanged', [{ assetCode: 'LUNA', quantity: 1 }], '50', '20'],
    ['excludes an asset that the total excludes', [{ assetCode: 'RUB', quantity: 1 }], '50', '25'],
  ])('%s', (_, otherPurchases, amount, percentage) => {
    expect(getDailyChange([pastBuy, ...otherPurchases])).toEqual({ amount, percentage });
  });

  it('is zero when everything was bought today', () => {
    expect(getDailyChange([{ quantity: 1, day: CURRENT_DAY }])).toEqual({
      amount: '0',
      percentage: null,
    });
  });

  it("includes the move of the portfolio's currency", () => {
    expect(getDailyChange([pastBuy], { currencyCode: 'MXN' })).toEqual({
      amount: '2000',
      percentage: '50',
    });
  });

  it("ignores today's provisional close", () => {
    expect(getDailyChange([pastBuy], { closes: { BTC: { 19: 100, 20: 124 } } }).amount).toBe('50');
  });

  it('is unavailable when the last close is more than 7 days old', () => {
    expect(getDailyChange([pastBuy], { closes: { BTC: { 11: 100 } } })).toBeNull();
  });

  it('is unavailable when the total is', () => {
    expect(getDailyChange([{ assetCode: 'RUB', quantity: 1 }])).toBeNull();
  });
});

describe('getPreviousCloseDate', () => {
  it.each([
    ['2027-01-08T09:00:00Z', '2027-01-07'],
    ['2027-01-07T10:00:00Z', '2027-01-06'],
    ['2027-01-09T02:00:00Z', '2027-01-07'],
  ])('on 8 January with a snapshot of %s returns %s', (lastRefreshAt, expected) => {
    expect(getPreviousCloseDate('2027-01-08', new Date(lastRefreshAt))).toBe(expected);
  });
});
