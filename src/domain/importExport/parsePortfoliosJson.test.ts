import { parsePortfoliosJson } from './parsePortfoliosJson';

const OPTIONS = { assetCodes: new Set(['BTC', 'USD']), currentDate: '2027-01-08' };
const PURCHASE = {
  assetCode: 'BTC',
  quantity: 7,
  unitPrice: 60000,
  priceCurrency: 'USD',
  date: '2025-01-06',
};
const PORTFOLIO = { name: 'Main', purchases: [PURCHASE] };

function parseValue(value) {
  return parsePortfoliosJson(JSON.stringify(value), OPTIONS);
}

describe('parsePortfoliosJson', () => {
  it.each([
    ['1.125', '1.125'],
    ['"1.125"', '1.125'],
    ['"0,5"', '0.5'],
    ['1e-8', '0.00000001'],
    ['1.123456789012345678', '1.123456789012345678'],
  ])('reads the quantity %s as %s', (literal, expected) => {
    const text = JSON.stringify([PORTFOLIO]).replace(':7', `: ${literal}`);

    expect(parsePortfoliosJson(text, OPTIONS).validRows[0].quantity.toFixed()).toBe(expected);
  });

  it.each([': 12345678901234567890', '"id": 12345678901234567890'])('keeps the note %j', (note) => {
    const file = parseValue([{ name: 'Main', purchases: [{ ...PURCHASE, note }] }]);

    expect(file.validRows[0].note).toBe(note);
  });

  it('removes null characters from the name in a portfolio and in its rows', () => {
    expect(parseValue([{ ...PORTFOLIO, name: 'Ma\0in' }])).toMatchObject({
      portfolios: [{ name: 'Main' }],
      validRows: [{ portfolioName: 'Main' }],
    });
  });

  it.each([
    ['one portfolio object', PORTFOLIO],
    ['a wrapper object', { portfolios: [PORTFOLIO] }],
    [
      'CSV column names',
      [
        {
          Name: 'Main',
          PURCHASES: [
            {
              asset: 'BTC',
              quantity: 7,
              unit_price: 60000,
              price_currency: 'USD',
              date: '2025-01-06',
            },
          ],
        },
      ],
    ],
  ])('gives the clean result for %s', (_, value) => {
    expect(parseValue(value)).toEqual(parseValue([PORTFOLIO]));
  });

  it('numbers rejected purchases across portfolios', () => {
    const file = parseValue([
      PORTFOLIO,
      { name: 'Trip', purchases: [{ ...PURCHASE, quantity: true }, null] },
    ]);

    expect(file.rejectedRows).toEqual([
      { rowNumber: 2, field: 'quantity', cause: 'invalid', value: 'true' },
      { rowNumber: 3, field: 'assetCode', cause: 'missing', value: '' },
    ]);
  });

  it('omits an unknown display currency and an invalid creation time', () => {
    const file = parseValue([{ ...PORTFOLIO, displayCurrency: 'XYZ', createdAt: 'soon' }]);

    expect(file.portfolios).toEqual([{ name: 'Main', isEmpty: false }]);
  });

  it.each([null, PURCHASE, { name: 'Trip' }, { purchases: [] }])(
    'refuses the portfolio %j',
    (value) => {
      expect(parseValue([PORTFOLIO, value]).fileError).toEqual({
        cause: 'invalidPortfolio',
        portfolioNumber: 2,
      });
    },
  );

  it('refuses more than 50,000 purchases', () => {
    const file = parseValue([PORTFOLIO, { name: 'Trip', purchases: Array(50_000).fill({}) }]);

    expect(file.fileError).toEqual({ cause: 'tooManyRows' });
  });
});
