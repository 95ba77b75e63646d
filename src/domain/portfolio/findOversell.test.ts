import fc from 'fast-check';
import { Decimal } from '../money/decimal';
import { findAllOversells, findOversell } from './findOversell';

function createTrade(quantity, day, assetCode = 'BTC') {
  return { assetCode, quantity: new Decimal(quantity), date: `2025-01-0${day}` };
}

function hasNegativeHolding(trades) {
  return trades.some(({ assetCode, date }) => {
    const applied = trades.filter((trade) => trade.assetCode === assetCode && trade.date <= date);
    return Decimal.sum(...applied.map((trade) => trade.quantity)).isLessThan(0);
  });
}

const tradesArbitrary = fc.array(
  fc
    .tuple(
      fc.constantFrom(-3, -1, -0.1, 0.1, 1, 2, 5),
      fc.integer({ min: 1, max: 3 }),
      fc.constantFrom('BTC', 'MXN'),
    )
    .map((fields) => createTrade(...fields)),
);

describe('findOversell', () => {
  it('reports the sale, its date and the quantity held', () => {
    const sale = createTrade(-3, 2);

    expect(findOversell([createTrade(2, 1), sale])).toEqual({
      record: sale,
      date: '2025-01-02',
      heldQuantity: new Decimal(2),
    });
  });

  it('accepts a sale of the whole holding', () => {
    expect(
      findOversell([createTrade(0.1, 1), createTrade(0.7, 1), createTrade(-0.8, 2)]),
    ).toBeNull();
  });

  it('applies records by date before entry order', () => {
    expect(findOversell([createTrade(-1, 2), createTrade(1, 1)])).toBeNull();
  });

  it('applies a sale larger than the holding after the buys of its date', () => {
    expect(findOversell([createTrade(-1, 1), createTrade(2, 1)])).toBeNull();
  });

  it('rejects a sale that only a later buy covers', () => {
    expect(findOversell([createTrade(5, 3), createTrade(-1, 2)]).date).toBe('2025-01-02');
  });

  it('rejects the deletion of a buy that a later sale needs', () => {
    const trades = [createTrade(2, 1), createTrade(0.5, 2), createTrade(-1, 3)];

    expect(findOversell(trades.slice(1))).toMatchObject({
      date: '2025-01-03',
      heldQuantity: new Decimal(0.5),
    });
  });

  it('reports the sale entered last when the sales of one date exceed its buys', () => {
    const lastSale = createTrade(-2, 1);

    expect(findOversell([createTrade(-1, 1), createTrade(2, 1), lastSale]).record).toBe(lastSale);
  });

  it('reports the earliest oversell among all assets', () => {
    const trades = [createTrade(1, 1), createTrade(-2, 3), createTrade(-1, 2, 'MXN')];

    expect(findOversell(trades).record.assetCode).toBe('MXN');
  });

  it('finds an oversell exactly when a holding is negative at the end of a date', () => {
    fc.assert(
      fc.property(tradesArbitrary, (trades) => {
        expect(findOversell(trades) !== null).toBe(hasNegativeHolding(trades));
      }),
    );
  });
});

describe('findAllOversells', () => {
  it('accepts a covered sale that follows an omitted one', () => {
    const trades = [createTrade(2, 1), createTrade(-3, 2), createTrade(-2, 3), createTrade(-1, 4)];

    expect(findAllOversells(trades).map(({ record }) => record)).toEqual([trades[1], trades[3]]);
  });

  it('leaves no negative holding once its sales are omitted', () => {
    fc.assert(
      fc.property(tradesArbitrary, (trades) => {
        const omitted = findAllOversells(trades).map(({ record }) => record);

        expect(hasNegativeHolding(trades.filter((trade) => !omitted.includes(trade)))).toBe(false);
      }),
    );
  });
});
