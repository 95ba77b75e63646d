import fc from 'fast-check';
import { Decimal } from '../money/decimal';
import {
  getPortfolioNameError,
  getPortfolioNameKey,
  normalizePortfolioName,
} from '../portfolio/portfolioName';
import { addCalendarDays } from '../time/calendarDate';
import { exportPortfolios } from './exportPortfolios';
import { parseImportFile } from './parseImportFile';
import { planImport } from './planImport';

const ASSET_CODES = ['BTC', 'USD', 'RUB', '1INCH'];
const PORTFOLIO = {
  id: 'main',
  name: 'Отпуск',
  displayCurrency: 'RUB',
  createdAt: new Date('2025-01-01T10:00:00Z'),
  sortOrder: 1,
};
const PURCHASE = {
  id: 'first',
  portfolioId: 'main',
  assetCode: 'BTC',
  quantity: new Decimal('1.125'),
  unitPrice: new Decimal(60000),
  priceCurrency: 'USD',
  date: '2025-01-06',
};

function importExport(format, portfolios, purchases) {
  const bytes = Buffer.from(exportPortfolios(format, portfolios, purchases));
  return parseImportFile(bytes, { assetCodes: new Set(ASSET_CODES), currentDate: '2027-01-08' });
}

describe('a CSV export', () => {
  it('has a BOM, CRLF and seven columns', () => {
    expect(exportPortfolios('csv', [PORTFOLIO], [PURCHASE])).toBe(
      '\ufeffportfolio,asset,quantity,unit_price,price_currency,date,note\r\n' +
        'Отпуск,BTC,1.1250,60000,USD,2025-01-06,\r\n',
    );
  });

  it('adds the fee column when a purchase has a fee', () => {
    const csv = exportPortfolios('csv', [PORTFOLIO], [{ ...PURCHASE, fee: new Decimal('1.5') }]);

    expect(csv).toMatch(/,note,fee\r\n.*,,1\.5\r\n$/);
  });

  it.each([
    '=1+1',
    '+52 55',
    '-5%',
    '@home',
    '\t=1',
    '007',
    '1/2',
    '$5',
    '(5)',
    '5 ₽',
    '5 PM',
    'March 2025',
    '5 янв',
    'true',
  ])('marks %j as text', (text) => {
    const csv = exportPortfolios(
      'csv',
      [{ ...PORTFOLIO, name: text }],
      [{ ...PURCHASE, note: text }],
    );

    expect(csv).toContain(`\n'${text},BTC,1.1250,60000,USD,2025-01-06,'${text}\r`);
  });

  it.each(['Order 12', 'March', 'Отпуск 2025'])('leaves %j unmarked', (note) => {
    expect(exportPortfolios('csv', [PORTFOLIO], [{ ...PURCHASE, note }])).toContain(`,${note}\r`);
  });
});

describe('a JSON export', () => {
  it('keeps empty portfolios, display currencies, creation times and order', () => {
    const emptyPortfolio = {
      ...PORTFOLIO,
      id: 'empty',
      name: 'Empty',
      displayCurrency: 'BTC',
      sortOrder: 0,
    };
    const { createdAt } = PORTFOLIO;

    expect(importExport('json', [PORTFOLIO, emptyPortfolio], [PURCHASE]).portfolios).toEqual([
      { name: 'Empty', displayCurrency: 'BTC', createdAt, isEmpty: true },
      { name: 'Отпуск', displayCurrency: 'RUB', createdAt, isEmpty: false },
    ]);
  });
});

describe.each(['csv', 'json'])('a %s round trip', (format) => {
  const texts = fc.string({
    unit: fc.constantFrom(...'"\',;|\t\n =+-@\\:[{0.1añЯ🎉\u00a0\ufeff', '\r\n', '"purchases":'),
    minLength: 1,
  });
  const names = texts.map(normalizePortfolioName).filter((name) => !getPortfolioNameError(name));
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 999_999 }).map((digits) => new Decimal(digits).shiftedBy(-3)),
    fc.bigInt(1n, 10n ** 24n).map((digits) => new Decimal(digits).shiftedBy(-18)),
  );
  const purchaseFields = fc.record({
    assetCode: fc.constantFrom(...ASSET_CODES),
    quantity: fc.oneof(
      amounts,
      amounts.map((amount) => amount.negated()),
    ),
    unitPrice: fc.oneof(amounts, fc.constant(new Decimal(0))),
    priceCurrency: fc.constantFrom(...ASSET_CODES),
    date: fc.nat(9000).map((dayCount) => addCalendarDays('2027-01-08', -dayCount)),
    note: fc.option(texts, { nil: undefined }),
    fee: fc.option(amounts, { nil: undefined, freq: 2 }),
  });
  const portfolioContents = fc.uniqueArray(
    fc.record({ name: names, rows: fc.array(purchaseFields, { minLength: 1, maxLength: 3 }) }),
    { minLength: 1, maxLength: 3, selector: ({ name }) => getPortfolioNameKey(name) },
  );

  it('returns every field of every purchase unchanged', () => {
    fc.assert(
      fc.property(portfolioContents, (contents) => {
        const portfolios = contents.map(({ name }) => ({ ...PORTFOLIO, id: name, name }));
        const purchases = contents.flatMap(({ name, rows }) =>
          rows.map((row) => ({ ...row, portfolioId: name })),
        );

        expect(importExport(format, portfolios, purchases).validRows).toEqual(
          purchases.map(({ portfolioId, ...fields }) => ({
            ...fields,
            portfolioName: portfolioId,
            rowNumber: expect.any(Number),
          })),
        );
      }),
      { numRuns: 500 },
    );
  });

  it('omits the purchases of portfolios that are not exported', () => {
    const purchases = [PURCHASE, { ...PURCHASE, portfolioId: 'other' }];

    expect(importExport(format, [PORTFOLIO], purchases).validRows).toHaveLength(1);
  });

  it('restores the same three purchases on a replace', () => {
    const purchases = ['1.125', '-0.5', '2'].map((id) => ({
      ...PURCHASE,
      id,
      quantity: new Decimal(id),
    }));
    const file = importExport(format, [PORTFOLIO], purchases);

    const plan = planImport({
      file,
      mode: 'replace',
      tier: 'free',
      portfolios: [PORTFOLIO],
      purchases,
    });

    expect(plan.changes[0].insertedRows).toMatchObject(
      purchases.map(({ id, portfolioId, ...fields }) => fields),
    );
    expect(plan.unrestoredPurchases).toEqual([]);
  });
});
