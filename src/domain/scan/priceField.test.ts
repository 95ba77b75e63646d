import { Decimal } from '../money/decimal';
import { getLocaleNumberFormat } from '../money/numberFormat';
import { parseTypedAmount } from '../money/parseAmount';
import { formatPriceField } from './priceField';

it.each([
  ['1299', '1299'],
  ['189.9', '189,90'],
  ['1.235', '1,235'],
])('formats %s as %s and parses it back', (amount, expected) => {
  const text = formatPriceField(new Decimal(amount), getLocaleNumberFormat('ru-RU'));

  expect([text, parseTypedAmount(text).toFixed()]).toEqual([expected, amount]);
});
