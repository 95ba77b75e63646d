import fc from 'fast-check';
import { getDate } from '../history/__fixtures__/createMarketData';
import { Decimal, ZERO } from '../money/decimal';
import { createContext, createPurchase } from './__fixtures__/factories';
import { portfolioArbitrary } from './__fixtures__/portfolioArbitrary';
import { calculateHoldings } from './calculateHoldings';

/** Returns the holdings with their decimals as text. */
function getHoldings(purchases, contextOptions = {}) {
  const input = { ...createContext(contextOptions), purchases: purchases.map(createPurchase) };
  return JSON.parse(JSON.stringify(calculateHoldings(input)));
}

it('holds 2 BTC at 50,000 after buys at 60,000 and 40,000', () => {
  const purchases = [
    { quantity: 1, unitPrice: 60_000 },
    { quantity: 1, unitPrice: 40_000 },
  ];

  expect(getHoldings(purchases)).toMatchObject([
    { assetCode: 'BTC', quantity: '2', avgPrice: '50000' },
  ]);
});

it('holds 1 after -1 and then +2 on one date', () => {
  expect(getHoldings([{ quantity: -1 }, { quantity: 2 }])).toMatchObject([{ quantity: '1' }]);
});

it('values a holding at the snapshot rate', () => {
  const holdings = getHoldings([{ quantity: 2 }], {
    rates: { BTC: 0.008 },
    closes: { BTC: { 19: 7 } },
  });

  expect(holdings).toMatchObject([{ value: '250', lastCloseDate: null }]);
});

it('separates unrealized from realized profit', () => {
  const purchases = [{ quantity: 2 }, { quantity: -1, unitPrice: 110 }];

  expect(getHoldings(purchases, { rates: { BTC: 0.008 } })).toMatchObject([
    { pnl: '25', realizedPnl: '10' },
  ]);
});

it('has a value but no profit when the cost is unavailable', () => {
  const holdings = getHoldings([{ quantity: 1, priceCurrency: 'MXN' }], {
    rates: { BTC: 0.008, MXN: 20 },
  });

  expect(holdings).toMatchObject([{ value: '125', avgPrice: null, pnl: null }]);
});

it('values a delisted asset at its last close', () => {
  const holdings = getHoldings([{ quantity: 3 }], { closes: { BTC: { 1: 80, 2: 5 } } });

  expect(holdings).toMatchObject([{ value: '15', lastCloseDate: getDate(2) }]);
});

it('has no value or profit without a rate or a close', () => {
  expect(getHoldings([{ quantity: 1 }])).toMatchObject([{ value: null, pnl: null }]);
});

it('keeps an asset that was sold in full, at zero', () => {
  expect(getHoldings([{ quantity: 1 }, { quantity: -1, unitPrice: 130 }])).toMatchObject([
    { quantity: '0', value: '0', pnl: '0', realizedPnl: '30' },
  ]);
});

it('sorts holdings by descending value, with unpriced assets last', () => {
  const purchases = ['RUB', 'MXN', 'BTC'].map((assetCode) => ({ assetCode, quantity: 1 }));

  const holdings = getHoldings(purchases, { rates: { BTC: 0.008, MXN: 20 } });

  expect(holdings.map((holding) => holding.assetCode)).toEqual(['BTC', 'MXN', 'RUB']);
});

it('holds the sum of the quantities of valid purchases', () => {
  fc.assert(
    fc.property(portfolioArbitrary, (input) => {
      for (const { assetCode, quantity } of calculateHoldings(input)) {
        const purchases = input.purchases.filter((purchase) => purchase.assetCode === assetCode);
        const expected = Decimal.sum(...purchases.map((purchase) => purchase.quantity));

        expect(quantity.toString()).toBe(expected.toString());
      }
    }),
  );
});

it('never holds a negative quantity, even when a buy is missing', () => {
  fc.assert(
    fc.property(portfolioArbitrary, (input) => {
      const holdings = calculateHoldings({ ...input, purchases: input.purchases.slice(1) });
      const entries = holdings.flatMap((holding) => holding.entries);

      expect(entries.filter((entry) => entry.heldQuantity.isLessThan(ZERO))).toEqual([]);
    }),
  );
});
