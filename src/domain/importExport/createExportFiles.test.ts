import fc from 'fast-check';
import { createPurchase } from '../portfolio/__fixtures__/factories';
import { buildLedgers } from '../portfolio/ledger';
import { createExportFiles } from './createExportFiles';
import { MAX_IMPORT_ROW_COUNT } from './importTypes';
import { parseImportFile } from './parseImportFile';
import { planImport } from './planImport';

const currentDate = '2027-01-08';

function createPortfolio(name, purchases = []) {
  return {
    id: name,
    name,
    displayCurrency: 'USD',
    createdAt: new Date(0),
    sortOrder: 0,
    purchases: purchases.map((purchase) => ({ ...purchase, portfolioId: name })),
  };
}

function parseFile({ text }) {
  const assetCodes = new Set(['BTC', 'MXN', 'USD']);
  return parseImportFile(Buffer.from(text), { assetCodes, currentDate });
}

/** Returns the portfolios that appending `files` to an empty device creates. */
function appendFiles(files) {
  const portfoliosByName = new Map();
  for (const file of files.map(parseFile)) {
    const portfolios = [...portfoliosByName.values()];
    const purchases = portfolios.flatMap((portfolio) => portfolio.purchases);
    const plan = planImport({ file, mode: 'append', tier: 'premium', portfolios, purchases });
    for (const { target, insertedRows } of plan.changes) {
      const { name, purchases: storedPurchases = [] } = target.portfolio;
      portfoliosByName.set(name, createPortfolio(name, [...storedPurchases, ...insertedRows]));
    }
  }
  return [...portfoliosByName.values()];
}

function getAppliedPurchases(purchases) {
  return buildLedgers(purchases)
    .sort((first, second) => first.assetCode.localeCompare(second.assetCode))
    .flatMap(({ entries }) => entries.map(({ record }) => record));
}

function describeLedgers({ name, purchases }) {
  return getAppliedPurchases(purchases).map(({ assetCode, date, quantity, note }) =>
    [name, assetCode, date, quantity, note].join(),
  );
}

describe('the file name', () => {
  it.each([
    [['Long term'], 'kurso-Long-term-2027-01-08.json'],
    [['../Отпуск: 50%?'], 'kurso-Отпуск-50-2027-01-08.json'],
    [['🎉'], 'kurso-2027-01-08.json'],
    [['First', 'Second'], 'kurso-2027-01-08.json'],
  ])('of %j is %s', (names, expected) => {
    const portfolios = names.map((name) => createPortfolio(name));

    expect(createExportFiles({ format: 'json', portfolios, currentDate })).toMatchObject([
      { name: expected },
    ]);
  });
});

it('splits one row more than an import accepts into two numbered parts', () => {
  const purchases = Array(MAX_IMPORT_ROW_COUNT + 1).fill(createPurchase({ quantity: 1 }));
  const portfolios = [createPortfolio('Main', purchases)];

  const files = createExportFiles({ format: 'csv', portfolios, currentDate });

  expect(files.map((file) => [file.name, parseFile(file).validRows.length])).toEqual([
    ['kurso-Main-2027-01-08-part-1-of-2.csv', 25_000],
    ['kurso-Main-2027-01-08-part-2-of-2.csv', 25_001],
  ]);
});

describe.each(['csv', 'json'])('the parts of a %s export', (format) => {
  const limits = { rowCount: 12, byteCount: 3_000 };
  // Few distinct values, so that identical purchases and backdated buys are common.
  const purchases = fc
    .array(
      fc
        .record({
          assetCode: fc.constantFrom('BTC', 'MXN'),
          quantity: fc.constantFrom(2, 1, -1),
          day: fc.constantFrom(1, 2, 3, 4, 5, 6),
          note: fc.constantFrom(undefined, 'Note'),
        })
        .map(({ note, ...options }) => ({ ...createPurchase(options), note })),
      { minLength: 10, maxLength: 30 },
    )
    .map((items) => items.filter((item) => getAppliedPurchases(items).includes(item)));
  const portfolioLists = fc
    .array(purchases, { minLength: 1, maxLength: 3 })
    .map((lists) => lists.map((list, index) => createPortfolio(`Portfolio ${index}`, list)));

  it('restore every ledger when appended in order', () => {
    fc.assert(
      fc.property(portfolioLists, (portfolios) => {
        const files = createExportFiles({ format, portfolios, currentDate }, limits);

        expect(appendFiles(files).map(describeLedgers)).toEqual(portfolios.map(describeLedgers));
      }),
    );
  });

  it('are within the byte limit, counted in UTF-8', () => {
    const purchase = { ...createPurchase({ quantity: 1 }), note: 'Я'.repeat(400) };
    const portfolios = [createPortfolio('Main', Array(4).fill(purchase))];

    const files = createExportFiles({ format, portfolios, currentDate }, limits);

    expect(files.map(({ text }) => Buffer.byteLength(text) <= limits.byteCount)).toEqual([
      true,
      true,
    ]);
  });
});
