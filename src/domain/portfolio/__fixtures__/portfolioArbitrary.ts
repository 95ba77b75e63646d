import fc from 'fast-check';
import { CURRENT_DAY } from '../../history/__fixtures__/createMarketData';
import type { HoldingsInput } from '../calculateHoldings';
import { findAllOversells } from '../findOversell';
import { createContext, createPurchase } from './factories';

const code = fc.constantFrom('USD', 'MXN', 'BTC');
const day = fc.integer({ min: 1, max: CURRENT_DAY });
const price = fc.integer({ min: 1, max: 1_000_000 }).map((thousandths) => thousandths / 1000);
const closeByDay = fc.dictionary(day.map(String), price);

const purchase = fc.record({
  quantity: fc.constantFrom(-3, -0.3, -0.1, 0.1, 0.2, 3, 1250.75),
  unitPrice: price,
  fee: fc.constantFrom(0, 1.5),
  assetCode: code,
  priceCurrency: code,
  day,
});

const context = fc.record({
  currencyCode: code,
  rates: fc.dictionary(fc.constantFrom('MXN', 'BTC'), price),
  closes: fc.record({ MXN: closeByDay, BTC: closeByDay }),
});

/** Valid purchases in any date order, with gaps in the closes and the snapshot. */
export const portfolioArbitrary: fc.Arbitrary<HoldingsInput> = fc
  .tuple(fc.array(purchase.map(createPurchase)), context.map(createContext))
  .map(([purchases, valuationContext]) => {
    const oversells = findAllOversells(purchases).map(({ record }) => record);
    return {
      ...valuationContext,
      purchases: purchases.filter((item) => !oversells.includes(item)),
    };
  });
