import fc from 'fast-check';
import { CURRENT_DAY, getDate } from '../history/__fixtures__/createMarketData';
import { createLedgers } from './__fixtures__/factories';
import { portfolioArbitrary } from './__fixtures__/portfolioArbitrary';
import { findOversell } from './findOversell';
import { buildLedgers, getSellableQuantity } from './ledger';

describe('getSellableQuantity', () => {
  it.each([
    ['is zero before the first buy', 1, '0'],
    ['excludes what a later sale needs', 3, '2'],
    ['is the whole holding after the last purchase', 7, '12'],
  ])('%s', (_, day, expected) => {
    const [ledger] = createLedgers([
      { quantity: 5, day: 2 },
      { quantity: -3, day: 4 },
      { quantity: 10, day: 6 },
    ]);

    expect(getSellableQuantity(ledger, getDate(day)).toString()).toBe(expected);
  });

  it('is the largest sale that causes no oversell', () => {
    const dateArbitrary = fc.integer({ min: 1, max: CURRENT_DAY }).map(getDate);

    fc.assert(
      fc.property(portfolioArbitrary, dateArbitrary, ({ purchases }, date) => {
        for (const ledger of buildLedgers(purchases)) {
          const quantity = getSellableQuantity(ledger, date).negated();
          const sale = { assetCode: ledger.assetCode, date, quantity };
          const largerSale = { ...sale, quantity: quantity.minus('1e-8') };

          expect(findOversell([...purchases, sale])).toBeNull();
          expect(findOversell([...purchases, largerSale])).not.toBeNull();
        }
      }),
    );
  });
});
