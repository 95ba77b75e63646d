import { createRatesPerUsd } from '../../../test/factories';
import { createPriceTable } from './priceTable';

const RATES_PER_USD = createRatesPerUsd({ VND: 25000 });

it('converts each round amount', () => {
  const rows = createPriceTable(['USD', 'MXN'], RATES_PER_USD).slice(0, 3);

  expect(rows.map((row) => `${row.baseAmount} = ${row.quoteAmount}`)).toEqual([
    '1 = 17.1',
    '5 = 85.5',
    '10 = 171',
  ]);
});

it.each([
  ['EUR', '1'],
  ['MXN', '10'],
  ['RUB', '100'],
  ['VND', '100000'],
  ['BTC', '0.00001'],
])('starts the %s table at %s', (baseCode, expected) => {
  expect(createPriceTable([baseCode, 'USD'], RATES_PER_USD)[0].baseAmount.toFixed()).toBe(expected);
});

it('has no converted amount for a pair without a rate', () => {
  expect(createPriceTable(['KWD', 'USD'], RATES_PER_USD)[0].quoteAmount).toBeNull();
});
