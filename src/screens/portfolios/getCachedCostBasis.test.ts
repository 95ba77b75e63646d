import { createCloses } from '../../domain/history/__fixtures__/createMarketData';
import { createContext, createLedgers } from '../../domain/portfolio/__fixtures__/factories';
import { getCachedCostBasis } from './getCachedCostBasis';

const context = createContext({ closes: { MXN: { 1: 0.05 } } });
const [ledger] = createLedgers([{ quantity: 1, unitPrice: 1000, priceCurrency: 'MXN' }]);

it('returns the same result for the same entries and market data', () => {
  const costBasis = getCachedCostBasis(ledger, context);

  expect(getCachedCostBasis({ ...ledger }, { ...context })).toBe(costBasis);
});

it('recalculates when the closes change', () => {
  getCachedCostBasis(ledger, context);
  const closesByAssetCode = { MXN: createCloses({ 1: 0.1 }) };

  const { cost } = getCachedCostBasis(ledger, { ...context, closesByAssetCode });

  expect(cost.toString()).toBe('100');
});
