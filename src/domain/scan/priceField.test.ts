import { Decimal } from '../money/decimal';
import { getLocaleNumberFormat } from '../money/numberFormat';
import { formatPriceField, parsePriceField } from './priceField';

it.each([
  ['1299', '1299'],
  ['189.9', '189,90'],
  ['1.235', '1,235'],
])('formats %s as %s and parses it back', (amount, expected) => {
  const text = formatPriceField(new Decimal(amount), getLocaleNumberFormat('ru-RU'));

  expect([text, parsePriceField(text).toFixed()]).toEqual([expected, amount]);
});

it.each(['', '0', '-5', '1.2.3', '1000000000000001'])('rejects %j', (text) => {
  expect(parsePriceField(text)).toBeNull();
});
