import { createContext, createLedgers } from './__fixtures__/factories';
import { listTradeMarkers } from './listTradeMarkers';

const context = createContext({ rates: { MXN: 10 }, closes: { MXN: { 1: 0.05 } } });

it('converts each unit price at the rate of its date', () => {
  const [ledger] = createLedgers([
    { quantity: 2, unitPrice: 2000, priceCurrency: 'MXN' },
    { quantity: -1, unitPrice: 130, day: 2 },
  ]);

  expect(listTradeMarkers(ledger, context)).toEqual([
    { date: '2025-01-01', value: 100, kind: 'buy' },
    { date: '2025-01-02', value: 130, kind: 'sell' },
  ]);
});

it('omits a trade that has no rate for its date', () => {
  const [ledger] = createLedgers([{ quantity: 1, priceCurrency: 'MXN', day: 12 }]);

  expect(listTradeMarkers(ledger, context)).toEqual([]);
});
