import fc from 'fast-check';
import { getLocaleNumberFormat } from '../money/numberFormat';
import { createPurchase } from './__fixtures__/factories';
import { portfolioArbitrary } from './__fixtures__/portfolioArbitrary';
import { createNewPurchaseForm, formatPurchaseForm } from './purchaseForm';
import { createPurchaseSchema } from './purchaseSchema';

const currentDate = '2025-03-01';

describe('createNewPurchaseForm', () => {
  const purchases = [
    { assetCode: 'RUB', priceCurrency: 'EUR' },
    { assetCode: 'BTC', priceCurrency: 'MXN' },
    { assetCode: 'ETH', priceCurrency: 'EUR' },
  ].map((fields) => createPurchase({ quantity: 1, ...fields }));

  it("starts an empty portfolio with BTC in the portfolio's currency, dated today", () => {
    expect(
      createNewPurchaseForm(
        { purchases: [], displayCurrency: 'RUB' },
        { currentDate, tier: 'free' },
      ),
    ).toMatchObject({ assetCode: 'BTC', priceCurrency: 'RUB', date: currentDate });
  });

  it.each([
    ['repeats the last purchase', { tier: 'premium' }, 'ETH', 'EUR'],
    ['skips a locked asset', { tier: 'free' }, 'BTC', 'MXN'],
    ['replaces a locked price currency', { tier: 'free', assetCode: 'RUB' }, 'RUB', 'USD'],
  ])('%s', (_title, options, assetCode, priceCurrency) => {
    expect(
      createNewPurchaseForm({ purchases, displayCurrency: 'USD' }, { currentDate, ...options }),
    ).toMatchObject({ assetCode, priceCurrency });
  });
});

it.each(['en-US', 'ru-RU'])('an untouched form in %s parses to the same purchase', (localeTag) => {
  const schema = createPurchaseSchema(currentDate);
  const numberFormat = getLocaleNumberFormat(localeTag);

  fc.assert(
    fc.property(portfolioArbitrary, ({ purchases }) => {
      const parsed = purchases.map((item) => schema.parse(formatPurchaseForm(item, numberFormat)));

      expect(parsed).toEqual(purchases.map(({ id, portfolioId, ...fields }) => fields));
    }),
  );
});
