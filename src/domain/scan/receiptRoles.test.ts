import { getReceiptRole } from './receiptRoles';

describe.each([
  ['amountDue', ['grand total', 'balance due', 'total a pagar', 'итого к оплате', 'k onnate']],
  [
    'total',
    [
      't0tal',
      'total incl. vat',
      'items 3 total',
      'importe total',
      'total (iva incluido)',
      'итого с ндс',
      'ntoro',
      'utofo',
      'bcero',
    ],
  ],
  ['subtotal', ['sub-total', 'total before tax', 'importe', 'сумма без ндс']],
  [
    'adjustment',
    [
      'total tax',
      'total savings',
      'vat included in total',
      'total de artículos',
      'итого скидка',
      'cymma hac',
    ],
  ],
  ['rounding', ['cash rounding', 'redondeo', 'округление']],
  ['payment', ['cash', 'total tendered', 'su pago', 'безналичными']],
  ['change', ['change due', 'su cambio', 'сдача', 'cda4a']],
  ['item', ['cashew nuts', 'aceite de oliva', 'картофель', 'taxi', '']],
])('the role %s', (expected, labels) => {
  it.each(labels)('is returned for %j', (label) => {
    expect(getReceiptRole(label)).toBe(expected);
  });
});
