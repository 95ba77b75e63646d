import fc from 'fast-check';
import { Decimal } from '../money/decimal';
import { findAllOversells, findOversell } from '../portfolio/findOversell';
import { findOversoldRows } from './findOversoldRows';

const trades = fc.array(
  fc.record({
    assetCode: fc.constantFrom('BTC', 'USD'),
    quantity: fc.constantFrom(-3, -2, -1, 1, 2, 3).map((quantity) => new Decimal(quantity)),
    date: fc.integer({ min: 1, max: 5 }).map((day) => `2025-01-0${day}`),
  }),
  { maxLength: 20, size: 'max' },
);
const storedTrades = trades.map((records) => omitOversells(records, findAllOversells(records)));

function omitOversells(records, oversells) {
  return records.filter((record) => !oversells.some((oversell) => oversell.record === record));
}

describe('findOversoldRows', () => {
  it('leaves no holding negative on any date', () => {
    fc.assert(
      fc.property(trades, storedTrades, (rows, stored) => {
        const acceptedRows = omitOversells(rows, findOversoldRows(rows, stored));

        expect(findOversell([...stored, ...acceptedRows])).toBeNull();
      }),
      { numRuns: 500 },
    );
  });

  it('returns only rows that cannot be added to the accepted ones', () => {
    fc.assert(
      fc.property(trades, storedTrades, (rows, stored) => {
        const oversells = findOversoldRows(rows, stored);
        const records = [...stored, ...omitOversells(rows, oversells)];

        expect(oversells.filter(({ record }) => !findOversell([...records, record]))).toEqual([]);
      }),
      { numRuns: 500 },
    );
  });
});
