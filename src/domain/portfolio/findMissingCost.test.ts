import { createContext, createLedgers } from './__fixtures__/factories';
import { calculateLedgerHoldings } from './calculateHoldings';
import { findMissingCost } from './findMissingCost';

function createHoldings(purchases) {
  return calculateLedgerHoldings(createLedgers(purchases), createContext());
}

it('returns the latest purchase that has no rate', () => {
  const holdings = createHoldings([
    { quantity: 1, priceCurrency: 'MXN', day: 1 },
    { quantity: 1, priceCurrency: 'MXN', day: 2, assetCode: 'ETH' },
    { quantity: 1, priceCurrency: 'USD', day: 3 },
  ]);

  expect(findMissingCost(holdings)).toEqual({ assetCode: 'ETH', date: '2025-01-02' });
});

it('returns null when every cost is known', () => {
  expect(findMissingCost(createHoldings([{ quantity: 1 }]))).toBeNull();
});
