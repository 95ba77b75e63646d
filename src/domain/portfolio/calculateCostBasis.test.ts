import { CURRENT_DAY } from '../history/__fixtures__/createMarketData';
import { createContext, createLedgers } from './__fixtures__/factories';
import { calculateCostBasis } from './calculateCostBasis';

function createBuy(quantity, unitPrice, options = {}) {
  return { quantity, unitPrice, ...options };
}

function createSale(quantity, unitPrice, options = {}) {
  return { quantity: -quantity, unitPrice, ...options };
}

/** Returns the cost basis with its decimals as text. */
function getCostBasis(purchases, contextOptions = {}) {
  const [ledger] = createLedgers(purchases);
  return JSON.parse(JSON.stringify(calculateCostBasis(ledger, createContext(contextOptions))));
}

describe('the average price', () => {
  it.each([
    ['moves with each buy', [createBuy(2, 100), createSale(1, 900), createBuy(1, 400)], '250'],
    ['resets after a full sale', [createBuy(1, 100), createSale(1, 900), createBuy(1, 300)], '300'],
    ['includes the fee of a buy', [createBuy(2, 100, { fee: 5 })], '102.5'],
    ['includes a buy at a zero price', [createBuy(1, 100), createBuy(1, 0)], '50'],
    ['is unavailable after a full sale', [createBuy(1, 100), createSale(1, 900)], null],
  ])('%s', (_, purchases, expected) => {
    expect(getCostBasis(purchases).avgPrice).toBe(expected);
  });

  it('keeps every digit after a sale', () => {
    const buys = [createBuy(1, 10), createBuy(2, 11)];

    expect(getCostBasis([...buys, createSale(2.999, 5)]).avgPrice).toBe(
      getCostBasis(buys).avgPrice,
    );
  });

  it('applies purchases by date before entry order', () => {
    const purchases = [
      createBuy(1, 400, { day: 3 }),
      createBuy(2, 100),
      createSale(1, 9, { day: 2 }),
    ];

    expect(getCostBasis(purchases).avgPrice).toBe('250');
  });

  it('applies a sale larger than the holding after all buys of its date', () => {
    expect(getCostBasis([createSale(1, 9), createBuy(1, 100), createBuy(1, 300)]).avgPrice).toBe(
      '200',
    );
  });
});

describe('the cost', () => {
  it('is exactly zero after a full sale at a repeating average', () => {
    expect(getCostBasis([createBuy(1, 10), createBuy(2, 11), createSale(3, 12)]).cost).toBe('0');
  });

  it('uses a small unit price unrounded', () => {
    expect(getCostBasis([createBuy(5_000_000, 0.000012)]).cost).toBe('60');
  });
});

describe('realized profit', () => {
  it.each([
    ['is zero without a sale', [createBuy(2, 100)], '0'],
    ['is the proceeds less the average cost', [createBuy(2, 100), createSale(1, 150)], '50'],
    ['is reduced by the fee of a sale', [createBuy(2, 100), createSale(1, 150, { fee: 4 })], '46'],
    ['ignores a later buy', [createBuy(2, 100), createSale(1, 80), createBuy(1, 400)], '-20'],
    [
      'accumulates across full sales',
      [createBuy(1, 100), createSale(1, 150), createBuy(1, 300), createSale(1, 320)],
      '70',
    ],
  ])('%s', (_, purchases, expected) => {
    expect(getCostBasis(purchases).realizedPnl).toBe(expected);
  });
});

describe('a purchase in another currency', () => {
  const market = { rates: { MXN: 10 }, closes: { MXN: { 3: 0.05 }, RUB: { 3: 0.01 } } };
  const withoutRate = { priceCurrency: 'MXN', day: 11 };

  it.each([
    ['the close of its date', 3, '50'],
    ["Friday's close on a Sunday", 5, '50'],
    ['a close that is 7 days old', 10, '50'],
    ['the snapshot on the current date', CURRENT_DAY, '100'],
  ])('converts at %s', (_, day, expected) => {
    expect(getCostBasis([createBuy(1, 1000, { priceCurrency: 'MXN', day })], market).cost).toBe(
      expected,
    );
  });

  it('converts with its fee between two currencies other than USD', () => {
    const buy = createBuy(1, 1000, { priceCurrency: 'MXN', day: 3, fee: 10 });

    expect(getCostBasis([buy], { ...market, currencyCode: 'RUB' }).cost).toBe('5050');
  });

  it("needs no rate in the portfolio's own currency", () => {
    expect(getCostBasis([createBuy(1, 1000, withoutRate)], { currencyCode: 'MXN' }).cost).toBe(
      '1000',
    );
  });

  it('needs no rate at a zero price', () => {
    expect(getCostBasis([createBuy(1, 0, withoutRate)], market).cost).toBe('0');
  });

  it('makes the average unavailable without a close within 7 days', () => {
    const purchases = [createBuy(1, 100), createBuy(1, 1000, withoutRate)];

    expect(getCostBasis(purchases, market)).toMatchObject({ avgPrice: null, cost: null });
  });

  it('affects only realized profit once a buy without a rate is sold in full', () => {
    const purchases = [
      createBuy(1, 1000, withoutRate),
      createSale(1, 60, { day: 12 }),
      createBuy(1, 300, { day: 13 }),
    ];

    expect(getCostBasis(purchases, market)).toMatchObject({ avgPrice: '300', realizedPnl: null });
  });

  it('affects only realized profit when a sale has no rate', () => {
    const purchases = [createBuy(2, 100), createSale(1, 1000, withoutRate)];

    expect(getCostBasis(purchases, market)).toMatchObject({ avgPrice: '100', realizedPnl: null });
  });

  it('keeps the profit realized before a buy without a rate', () => {
    const purchases = [createBuy(2, 100), createSale(1, 150), createBuy(1, 1000, withoutRate)];

    expect(getCostBasis(purchases, market).realizedPnl).toBe('50');
  });
});
