import fc from 'fast-check';
import { createPurchase } from './__fixtures__/factories';
import { applyPurchaseChange } from './applyPurchaseChange';
import { findOversell } from './findOversell';
import { buildLedgers } from './ledger';

const changeArbitrary = fc
  .record({
    kind: fc.constantFrom('save', 'save', 'delete'),
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e'),
    assetCode: fc.constantFrom('BTC', 'MXN'),
    quantity: fc.constantFrom(-2, -1, 1, 3),
    day: fc.integer({ min: 1, max: 3 }),
  })
  .map(({ kind, id, ...options }) => ({ kind, purchase: { ...createPurchase(options), id } }));

const recordsArbitrary = fc.array(changeArbitrary, { minLength: 15 }).map((changes) =>
  changes.reduce(
    (records, change) => {
      const result = applyPurchaseChange(records, change);
      return 'oversell' in result ? records : result;
    },
    { purchases: [], ledgers: [] },
  ),
);

it('leaves no negative holding after any sequence of changes', () => {
  fc.assert(
    fc.property(recordsArbitrary, ({ purchases }) => {
      expect(findOversell(purchases)).toBeNull();
    }),
  );
});

it('yields the ledgers of a full rebuild after any sequence of changes', () => {
  fc.assert(
    fc.property(recordsArbitrary, ({ purchases, ledgers }) => {
      expect(new Set(ledgers)).toEqual(new Set(buildLedgers(purchases)));
    }),
  );
});

it('rejects moving a buy to another asset when a sale needs it', () => {
  const buy = { ...createPurchase({ quantity: 1 }), id: 'buy' };
  const sale = { ...createPurchase({ quantity: -1, day: 2 }), id: 'sale' };
  const records = { purchases: [buy, sale], ledgers: buildLedgers([buy, sale]) };
  const purchase = { ...buy, assetCode: 'MXN' };

  expect(applyPurchaseChange(records, { kind: 'save', purchase }).oversell.record).toBe(sale);
});
