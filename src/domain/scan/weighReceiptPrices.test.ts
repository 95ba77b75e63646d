import { parseScanCandidates } from './parseScanCandidates';

/** Lays out `rows` with a line for each cell between `|`, and returns the best candidate. */
function parseReceipt(rows, slope = 0) {
  const lines = rows.flatMap((row, rowIndex) =>
    row.split('|').map((text, columnIndex) => {
      const x = columnIndex * 400;
      return { text, x, y: rowIndex * 40 + x * slope, width: 200, height: 28 };
    }),
  );
  const [{ amount, currencyCode }] = parseScanCandidates(lines);
  return { amount: amount.toFixed(), currencyCode };
}

const MEXICAN_RECEIPT = [
  'ABARROTES LA ESQUINA',
  'TEL 55 5550 0142',
  '08/01/2027|14:32',
  'DESCRIPCION|IMPORTE',
  'TEQUILA 750 ML|$920.00',
  'QUESO OAXACA|$180.00',
  'SUBTOTAL|$1,100.00',
  'IVA 16%|$147.20',
  'TOTAL|$1,247.20',
  'EFECTIVO|$1,500.00',
  'CAMBIO|$252.80',
  'TOTAL DE ARTICULOS|2',
  'USTED AHORRO|$35.00',
];

describe('complete receipts', () => {
  it.each([0, 0.04, -0.04])('reads the total of a Mexican receipt at slope %d', (slope) => {
    expect(parseReceipt(MEXICAN_RECEIPT, slope).amount).toBe('1247.2');
  });

  it('reads IMPORTE on a card voucher', () => {
    expect(parseReceipt(['AFILIACION|7712045', 'COMISION|$4.00', 'IMPORTE|$356.00']).amount).toBe(
      '356',
    );
  });

  it('reads the total of a Russian receipt', () => {
    const rows = [
      'КАССОВЫЙ ЧЕК №148',
      'Сыр 0,350 кг|=1190.00',
      'Хлеб 2 x 45.00|=90.00',
      'ПОДЫТОГ|=1280.00',
      'СКИДКА|=64.00',
      'ИТОГ|=1216.00',
      'СУММА НДС 10%|=110.55',
      'НАЛИЧНЫМИ|=5000.00',
      'СДАЧА|=3784.00',
      'ИНН 7700000000',
    ];

    expect(parseReceipt(rows).amount).toBe('1216');
  });

  it('reads a Russian receipt in Latin look-alikes', () => {
    const rows = [
      'Cbip|1 190,00 py6',
      'BCEFO|1 280,00',
      'CKNAKA|64,00',
      'K OnJIATE|1 216,00',
      'HANNYHbIMN|5 000,00',
    ];

    expect(parseReceipt(rows)).toEqual({ amount: '1216', currencyCode: 'RUB' });
  });
});

describe('the choice of the total', () => {
  it.each([
    ['the total after a tip', ['TOTAL|40.00', 'TIP|8.00', 'TOTAL|48.00'], '48'],
    ['the total before a suggested tip', ['TOTAL|400.00', 'PROPINA SUGERIDA|40.00'], '400'],
    ['the total before a tax summary', ['TOTAL|24.00', 'VAT SUMMARY', 'TOTAL|20.00|4.00'], '24'],
    ['the total before the payment', ['TOTAL|24.00', 'VISA|24.00', 'TOTAL|310.00'], '24'],
    ['the amount under its label', ['SOUP|90.00', 'TOTAL', '72.00'], '72'],
    ['the amount and not the count', ['TOTAL|3|18.40'], '18.4'],
    ['an integer total', ['Чай|150', 'Суп|420', 'ИТОГО|570', 'НАЛИЧНЫМИ|1000'], '570'],
    ['the payment less the change', ['SOUP|9.00', '???|14.00', 'CASH|20.00', 'CHANGE|6.00'], '14'],
    ['the subtotal plus the tax', ['SUBTOTAL|50.00', 'TAX|4.00', '???|54.00'], '54'],
    ['the rounded total', ['TOTAL|19.98', 'ROUNDING|0.02', '20.00'], '20'],
  ])('selects %s', (_, rows, expected) => {
    expect(parseReceipt(rows).amount).toBe(expected);
  });
});
