import fc from 'fast-check';
import { createNumberParser } from './numberColumn';

function parseColumn(cells, { isLoneDotDecimal = false, assetCode = 'USD' } = {}) {
  const parseCell = createNumberParser({
    getCells: () => cells,
    isLoneDotDecimal,
    getRangeError: () => null,
  });
  return cells.map((cell) => String(parseCell(cell, assetCode)));
}

describe('createNumberParser', () => {
  it.each([
    ['0,5', '0.5'],
    ['0,125', '0.125'],
    [' 1,234,567.89 ', '1234567.89'],
    ['1.234.567,89', '1234567.89'],
    ['60\u00a0000,5', '60000.5'],
    ['1E-08', '0.00000001'],
    ['1,125E+03', '1125'],
    ['0.123456789012345678', '0.123456789012345678'],
    ['+2', '2'],
    ["'2", '2'],
    ['−0.5', '-0.5'],
    ['0.5-', '-0.5'],
    ['(0.5)', '-0.5'],
    ['($1,200.50)', '-1200.5'],
    ['-$5', '-5'],
    [' $ -   ', '0'],
  ])('reads %j as %s', (cell, expected) => {
    expect(parseColumn([cell])).toEqual([expected]);
  });

  it.each([
    'ten',
    'NaN',
    'Infinity',
    '0x10',
    '#DIV/0!',
    '5%',
    '1.5k',
    '$1.5k',
    '5 (USD)',
    '100,-',
    '100.-',
    '2 mil',
    '1-2',
    '--1',
    '1.2.3',
    '<0.01',
  ])('rejects %j', (cell) => {
    expect(parseColumn([cell])).toEqual(['invalid']);
  });

  it.each([
    ['$17.10', 'MXN', '17.1'],
    ['$17.10 MXN', 'MXN', '17.1'],
    ['92,40 ₽', 'RUB', '92.4'],
    ['92,40 руб.', 'RUB', '92.4'],
    ['0.5 btc', 'BTC', '0.5'],
    ['$500', 'BTC', 'currencyMismatch'],
    ['60 EUR', 'USD', 'currencyMismatch'],
  ])('reads %j in %s as %s', (cell, assetCode, expected) => {
    expect(parseColumn([cell], { assetCode })).toEqual([expected]);
  });

  it.each([
    ['1,125', ['0,5'], '1.125'],
    ['1,125', ['0.5'], '1125'],
    ['1.125', ['0,5'], '1125'],
    ['1.125', ['0.5'], '1.125'],
    ['1.125', ['2.000.000'], '1125'],
    ['-1,125', ['2,000.50'], '-1125'],
    ['1,125', [], 'ambiguous'],
    ['-1.125', [], 'ambiguous'],
    ['1.125', ['2', '3.500', '1.2.3'], 'ambiguous'],
    ['1,125', ['0,5', '0.5'], 'ambiguous'],
  ])('reads %j beside %j as %s', (cell, otherCells, expected) => {
    expect(parseColumn([cell, ...otherCells])[0]).toBe(expected);
  });

  it('reads a comma as grouping beside a lone decimal dot', () => {
    expect(parseColumn(['1.125', '90,000'], { isLoneDotDecimal: true })).toEqual([
      '1.125',
      '90000',
    ]);
  });

  it('returns a finite number or a cause for any cell', () => {
    const cells = fc.array(fc.string({ unit: fc.constantFrom(..."0123456789.,-+eE ()$'") }));

    fc.assert(
      fc.property(cells, (column) => {
        for (const result of parseColumn(column)) {
          expect(result).toMatch(/^(-?[\d.]+|invalid|ambiguous|currencyMismatch)$/);
        }
      }),
    );
  });
});
