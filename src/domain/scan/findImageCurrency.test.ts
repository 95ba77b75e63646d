import { findImageCurrency } from './findImageCurrency';
import { findPrices } from './findPrices';

const ITEM_PRICES = ['1.10', '2.20', '3.30', '4.40', '5.50'];

it.each([
  ['the most frequent currency', ['£4.10', '€2.00', '€3.00'], 'EUR'],
  ['a sign in the row after a price', ['79', 'P'], 'RUB'],
  ['no currency for a code far from every price', ['EUR', 'Main Street', '4.00'], undefined],
  ['no currency for a tax flag', [...ITEM_PRICES, 'P'], undefined],
  ['no currency for an advertisement', [...ITEM_PRICES, 'Win €1000'], undefined],
  ['no currency for the Spanish word for weight', ['PESO', '45.00'], undefined],
])('returns %s', (_, texts, expectedCode) => {
  const rows = texts.map((text) => [{ text, x: 0, y: 0, width: 100, height: 20 }]);

  expect(findImageCurrency(findPrices(rows), rows)?.code).toBe(expectedCode);
});
