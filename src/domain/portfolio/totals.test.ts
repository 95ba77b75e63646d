import fc from 'fast-check';
import { CURRENT_DAY, getDate } from '../history/__fixtures__/createMarketData';
import { calculateChange } from '../history/change';
import { Decimal } from '../money/decimal';
import { createContext, createLedgers } from './__fixtures__/factories';
import { calculateLedgerHoldings } from './calculateHoldings';
import { findMarketPrice } from './findMarketPrice';
import { calculateTotalProfit, calculateTotalValue, isBreakEven, partitionLedgers } from './totals';

const context = createContext({ rates: { BTC: 0.008, EUR: 0.5 } });
const bitcoinBuy = { quantity: 2 };
const euroBuy = { assetCode: 'EUR', quantity: 50, unitPrice: 1 };
const unpricedBuy = { assetCode: 'RUB', quantity: 10 };

describe('partitionLedgers', () => {
  const allLedgers = createLedgers([bitcoinBuy, euroBuy]);

  it.each([
    ['premium', '350'],
    ['free', '250'],
  ])('on the %s tier gives a total of %s', (tier, expected) => {
    const { ledgers } = partitionLedgers(allLedgers, tier);

    expect(calculateTotalValue(ledgers, context).value.toString()).toBe(expected);
  });

  it('keeps the quantity of a locked asset', () => {
    expect(partitionLedgers(allLedgers, 'free').lockedLedgers).toMatchObject([
      { assetCode: 'EUR', quantity: new Decimal(50) },
    ]);
  });
});

describe('calculateTotalValue', () => {
  it('is zero for an empty portfolio', () => {
    expect(calculateTotalValue([], context).value.toString()).toBe('0');
  });

  it('names an asset that it excludes for lack of a rate', () => {
    expect(calculateTotalValue(createLedgers([bitcoinBuy, unpricedBuy]), context)).toEqual({
      value: new Decimal(250),
      unpricedAssetCodes: ['RUB'],
    });
  });

  it('is unavailable, not zero, when no held asset has a rate', () => {
    const ledgers = createLedgers([bitcoinBuy, { quantity: -2 }, unpricedBuy]);

    expect(calculateTotalValue(ledgers, context).value).toBeNull();
  });

  it('combines portfolios that hold the same asset', () => {
    const ledgers = [...createLedgers([bitcoinBuy]), ...createLedgers([bitcoinBuy])];

    expect(calculateTotalValue(ledgers, context).value.toString()).toBe('500');
  });
});

describe('calculateTotalProfit', () => {
  function getTotalProfit(purchases) {
    return calculateTotalProfit(calculateLedgerHoldings(createLedgers(purchases), context));
  }

  it('measures unrealized profit against the cost of all holdings', () => {
    expect(getTotalProfit([bitcoinBuy, euroBuy]).unrealized).toEqual({
      amount: new Decimal(100),
      percentage: new Decimal(40),
    });
  });

  it('has no percentage at a zero cost', () => {
    expect(getTotalProfit([{ quantity: 1, unitPrice: 0 }]).unrealized.percentage).toBeNull();
  });

  it('has no unrealized profit when one cost is unavailable', () => {
    expect(
      getTotalProfit([bitcoinBuy, { ...euroBuy, priceCurrency: 'MXN' }]).unrealized,
    ).toBeNull();
  });

  it('includes the realized profit of an asset sold in full', () => {
    const purchases = [bitcoinBuy, euroBuy, { quantity: -2, unitPrice: 110 }];

    expect(getTotalProfit(purchases).realized.toString()).toBe('20');
  });
});

describe('isBreakEven', () => {
  it('is true for any quantity bought at the suggested price', () => {
    const query = { assetCode: 'BTC', priceCurrency: 'USD', date: getDate(CURRENT_DAY) };
    const numberArbitrary = fc.double({ min: 1e-8, max: 1e8, noNaN: true });

    fc.assert(
      fc.property(numberArbitrary, numberArbitrary, (rate, quantity) => {
        const market = createContext({ rates: { BTC: rate } });
        const { unitPrice } = findMarketPrice(query, market);
        const ledgers = createLedgers([{ quantity, unitPrice, day: CURRENT_DAY }]);

        const { unrealized } = calculateTotalProfit(calculateLedgerHoldings(ledgers, market));

        expect(isBreakEven(unrealized)).toBe(true);
      }),
    );
  });

  it.each([
    [10000, 9999.99],
    [0, 0.01],
  ])('is false for a cost of %d and a value of %d', (cost, value) => {
    expect(isBreakEven(calculateChange(new Decimal(cost), new Decimal(value)))).toBe(false);
  });
});
