import { Decimal } from '../money/decimal';
import { parsePurchasesCsv } from './parsePurchasesCsv';

const HEADER = 'portfolio,asset,quantity,unit_price,price_currency,date,note';
const ROW = 'Отпуск,BTC,0.5,60000,USD,2025-01-06,';
const PURCHASE = {
  portfolioName: 'Отпуск',
  assetCode: 'BTC',
  quantity: new Decimal('0.5'),
  unitPrice: new Decimal(60000),
  priceCurrency: 'USD',
  date: '2025-01-06',
};

function parseLines(...lines) {
  const options = { assetCodes: new Set(['BTC', 'USD']), currentDate: '2027-01-08' };
  return parsePurchasesCsv(lines.join('\n'), options);
}

describe('a file as a spreadsheet saves it', () => {
  it.each([
    ['no changes', `${HEADER}\n${ROW}`],
    ['a BOM and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['CR', `${HEADER}\r${ROW}\r`],
    ['mixed line ends', `${HEADER}\n${ROW}""\r\n\n`],
    ['semicolons', `${HEADER.replaceAll(',', ';')}\nОтпуск;BTC;0,5;60000;USD;2025-01-06;`],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['padded cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
    ['a title and blank rows', `My purchases; 2025\n\n${HEADER}\n,,,,,,\n${ROW}`],
    ['trailing delimiters', `${HEADER}\n${ROW},,\n${HEADER}`],
    ['a repeated header', `${HEADER}\n${HEADER}\n${ROW}`],
    ['200,000 trailing blank rows', `${HEADER}\n${ROW}${'\n,,,,,,'.repeat(200_000)}`],
    [
      'reordered headers',
      'DATE,Price Currency,Unit price,Qty,Asset,Portfolio\n6 Jan 2025,usd,"$60,000.00",.5,btc,Отпуск',
    ],
    [
      'Spanish headers',
      'Cartera;Activo;Cantidad;Precio unitario;Moneda;Fecha\nОтпуск;BTC;0,5;60.000,00;USD;6-ene-25',
    ],
    [
      'Russian headers',
      'Портфель;Актив;Кол-во;Цена;Валюта;Дата\nОтпуск;BTC;0,5;60 000;USD;06.01.2025',
    ],
  ])('gives the clean result with %s', (_, text) => {
    const { validRows, rejectedRows } = parseLines(text);

    expect(validRows).toEqual([{ ...PURCHASE, rowNumber: expect.any(Number) }]);
    expect(rejectedRows).toEqual([]);
  });

  it('reads a lone dot as decimal between commas', () => {
    const { validRows } = parseLines(HEADER, ROW.replace('0.5', '1.125'));

    expect(validRows[0].quantity.toFixed()).toBe('1.125');
  });

  it('rejects an undecided lone dot between semicolons', () => {
    const text = `${HEADER}\n${ROW.replace('0.5', '1.125')}`.replaceAll(',', ';');

    expect(parseLines(text).rejectedRows).toMatchObject([{ cause: 'ambiguous', value: '1.125' }]);
  });

  it.each([
    ['Buy', '0.5'],
    ['Stablecoin', '0.5'],
    ['SELL', '-0.5'],
    ['Venta', '-0.5'],
    ['V', '-0.5'],
    ['Продажа', '-0.5'],
    ['Withdrawal', '-0.5'],
    ['Retiro', '-0.5'],
    ['Вывод', '-0.5'],
  ])('reads the quantity of a row of type %s as %s', (type, expected) => {
    const { validRows } = parseLines(`${HEADER},type`, `${ROW},${type}`);

    expect(validRows[0].quantity.toFixed()).toBe(expected);
  });

  it('removes null characters from a name and a note', () => {
    const { validRows } = parseLines(HEADER, 'Tr\0ip,BTC,1,2,USD,2025-01-06,Gi\0ft');

    expect(validRows).toMatchObject([{ portfolioName: 'Trip', note: 'Gift' }]);
  });

  it('lists the columns that it ignores', () => {
    const file = parseLines(`Price,${HEADER},Fee %`, `30000,${ROW},1`);

    expect(file.ignoredColumnNames).toEqual(['Price', 'Fee %']);
    expect(file.validRows).toEqual([{ ...PURCHASE, rowNumber: 2 }]);
  });
});

describe('a rejected row', () => {
  it.each([
    ['portfolioName', 'missing', 0, ''],
    ['portfolioName', 'tooLong', 0, 'n'.repeat(41)],
    ['assetCode', 'unknownAsset', 1, 'BTX'],
    ['quantity', 'invalid', 2, 'ten'],
    ['quantity', 'zero', 2, '0.00'],
    ['quantity', 'tooLarge', 2, '1e16'],
    ['quantity', 'tooManyDecimals', 2, '1e-99'],
    ['unitPrice', 'negative', 3, '-1'],
    ['unitPrice', 'missing', 3, ''],
    ['priceCurrency', 'unknownAsset', 4, 'dollars'],
    ['date', 'ambiguous', 5, '03/04/2025'],
    ['date', 'future', 5, '2027-01-09'],
    ['date', 'tooEarly', 5, '1925-01-06'],
    ['note', 'tooLong', 6, 'n'.repeat(501)],
    ['fee', 'negative', 7, '-1'],
    ['feeCurrency', 'currencyMismatch', 8, 'BTC'],
  ])('reports %s as %s and keeps the valid row', (field, cause, columnIndex, value) => {
    const cells = `${ROW},1,USD`.split(',');
    cells[columnIndex] = value;

    const file = parseLines(`${HEADER},fee,fee_currency`, cells.join(','), ROW);

    expect(file.rejectedRows).toEqual([{ rowNumber: 2, field, cause, value }]);
    expect(file.validRows).toHaveLength(1);
  });

  it('reports a cell beyond the last column', () => {
    expect(parseLines(HEADER, `${ROW}first, second`).rejectedRows).toEqual([
      { rowNumber: 2, cause: 'extraCell', value: 'second' },
    ]);
  });

  it('reports a number that an unquoted comma splits before a blank last cell', () => {
    const header = 'date,portfolio,asset,price_currency,quantity,unit_price,note';

    expect(parseLines(header, '2025-01-06,Main,BTC,USD,1,5,60000,').rejectedRows).toEqual([
      { rowNumber: 2, cause: 'extraCell', value: '5' },
    ]);
  });

  it('has the row number that a spreadsheet shows', () => {
    const file = parseLines('sep=,', 'Title', HEADER, `${ROW}"two\nlines"`, '', 'Total');

    expect(file.rejectedRows).toMatchObject([{ rowNumber: 5 }]);
  });
});

describe('a refused file', () => {
  it.each([
    [
      'portfolio;asset;quantity;date\nA;BTC;1;2025-01-06',
      { cause: 'missingColumns', columnNames: ['unit_price', 'price_currency'] },
    ],
    [`${HEADER},Date\n${ROW},2025-02-01`, { cause: 'duplicateColumn', columnName: 'date' }],
    [`${HEADER}\n${ROW}\n${ROW}"unclosed\n${ROW}`, { cause: 'invalidQuote', rowNumber: 3 }],
    [HEADER, { cause: 'empty' }],
  ])('names the cause for %j', (text, expected) => {
    expect(parseLines(text)).toMatchObject({ fileError: expected, validRows: [] });
  });

  it.each([
    [50_000, null],
    [50_001, { cause: 'tooManyRows' }],
  ])('with %i rows has the error %j', (rowCount, expected) => {
    expect(parseLines(HEADER + `\n${ROW}`.repeat(rowCount)).fileError).toEqual(expected);
  });
});
