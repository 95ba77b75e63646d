import { Decimal } from '../money/decimal';
import { parsePortfoliosJson } from './parsePortfoliosJson';
import { parsePurchasesCsv } from './parsePurchasesCsv';
import { planImport } from './planImport';

const OPTIONS = { assetCodes: new Set(['BTC', 'ETH', 'USD', 'RUB']), currentDate: '2027-01-08' };
const PORTFOLIOS = ['Main', 'Отпуск'].map((name, sortOrder) => ({
  id: name,
  name,
  displayCurrency: 'RUB',
  createdAt: new Date(0),
  sortOrder,
}));
const BUY = 'Main,BTC,2,2025-01-10';
const LOCKED_BUY = 'Main,ETH,5,2025-01-10';

/** A line is `portfolio,asset,quantity,date`, then an optional note and fee. */
function parseLines(lines) {
  const header = 'unit_price,price_currency,portfolio,asset,quantity,date,note,fee';
  return parsePurchasesCsv([header, ...lines.map((line) => `100,USD,${line}`)].join('\n'), OPTIONS);
}

/** The id of a stored purchase is its line. */
function createPlan(mode, { stored = [], lines = [], file = parseLines(lines), tier = 'free' }) {
  const purchases = parseLines(stored).validRows.map((row, index) => ({
    ...row,
    id: stored[index],
    portfolioId: row.portfolioName,
  }));
  return planImport({ file, mode, tier, portfolios: PORTFOLIOS, purchases });
}

function createEmptyPortfolioFile(name) {
  return parsePortfoliosJson(
    JSON.stringify([{ name, displayCurrency: 'USD', purchases: [] }]),
    OPTIONS,
  );
}

describe('an append', () => {
  it.each([
    [0, 2],
    [1, 1],
    [2, 0],
    [3, 0],
  ])('of two identical rows to %i stored copies inserts %i', (storedCount, readyCount) => {
    const plan = createPlan('append', { stored: Array(storedCount).fill(BUY), lines: [BUY, BUY] });

    expect(plan.readyRows).toHaveLength(readyCount);
    expect(plan.alreadySavedRows).toHaveLength(2 - readyCount);
  });

  it('writes nothing for a saved row in another spelling', () => {
    const plan = createPlan('append', {
      stored: [`${BUY},"a\nb"`],
      lines: ['MAIN,btc,2.00,10.01.2025,"a\r\nb",0'],
    });

    expect(plan).toMatchObject({ changes: [], alreadySavedRows: [{ rowNumber: 2 }] });
  });

  it.each([`${BUY},gift`, `${BUY},,1`, 'Отпуск,BTC,2,2025-01-10'])(
    'inserts the different row %j',
    (line) => {
      const plan = createPlan('append', { stored: [BUY], lines: [line] });

      expect(plan.changes).toMatchObject([
        { deletedPurchaseIds: [], insertedRows: [{ rowNumber: 2 }] },
      ]);
    },
  );

  it('matches portfolio names ignoring case', () => {
    const lines = ['ОТПУСК', 'Trip', 'TRIP'].map((name) => BUY.replace('Main', name));

    expect(createPlan('append', { lines }).changes).toMatchObject([
      { target: { kind: 'stored', portfolio: { id: 'Отпуск' } }, insertedRows: { length: 1 } },
      { target: { kind: 'new', portfolio: { name: 'Trip' } }, insertedRows: { length: 2 } },
    ]);
  });

  it('creates an empty JSON portfolio with its display currency', () => {
    const plan = createPlan('append', { file: createEmptyPortfolioFile('Trip') });

    expect(plan.changes).toMatchObject([
      { target: { kind: 'new', portfolio: { name: 'Trip', displayCurrency: 'USD' } } },
    ]);
  });

  it('creates no portfolio for rows that are all rejected', () => {
    expect(createPlan('append', { lines: ['Trip,BTC,-1,2025-01-10'] }).changes).toEqual([]);
  });

  it('inserts locked rows and lists them separately', () => {
    expect(createPlan('append', { lines: [LOCKED_BUY, BUY] })).toMatchObject({
      readyRows: [{ assetCode: 'BTC' }],
      lockedRows: [{ assetCode: 'ETH' }],
      changes: [{ insertedRows: [{ assetCode: 'ETH' }, { assetCode: 'BTC' }] }],
    });
  });
});

describe('a sale', () => {
  it('is rejected with the date and the quantity held if it oversells', () => {
    const plan = createPlan('append', { stored: [BUY], lines: ['Main,BTC,-3,2025-01-11'] });

    expect(plan.rejectedRows).toEqual([
      {
        rowNumber: 2,
        cause: 'oversell',
        value: '-3',
        assetCode: 'BTC',
        date: '2025-01-11',
        availableQuantity: new Decimal(2),
      },
    ]);
  });

  it('is rejected if a later stored sale needs its quantity', () => {
    const plan = createPlan('append', {
      stored: [BUY, 'Main,BTC,-1.5,2025-03-01'],
      lines: ['Main,BTC,-1,2025-02-01'],
    });

    expect(plan.rejectedRows).toMatchObject([{ availableQuantity: new Decimal('0.5') }]);
  });

  it('is accepted above its buy in a file sorted newest first', () => {
    const lines = ['Main,BTC,-1,2025-02-01', 'Main,BTC,-1,2025-01-10', BUY];

    expect(createPlan('append', { lines }).readyRows).toHaveLength(3);
  });

  it('is listed among the other rejected rows in file order', () => {
    const plan = createPlan('append', {
      lines: ['Main,BTC,-1,2025-02-01', 'Main,BTX,1,2025-01-01'],
    });

    expect(plan.rejectedRows.map((row) => row.cause)).toEqual(['oversell', 'unknownAsset']);
  });
});

describe('a replace', () => {
  it('deletes only the purchases of portfolios that the file names', () => {
    const plan = createPlan('replace', { stored: [BUY, 'Отпуск,BTC,1,2025-01-01'], lines: [BUY] });

    expect(plan.changes).toMatchObject([
      { deletedPurchaseIds: [BUY], insertedRows: [{ rowNumber: 2 }] },
    ]);
  });

  it('lists the stored purchases that valid rows do not restore', () => {
    const sale = 'Main,BTC,-3,2025-02-01';

    const plan = createPlan('replace', { stored: [BUY, BUY, sale], lines: [BUY, sale] });

    expect(plan.unrestoredPurchases.map((purchase) => purchase.id)).toEqual([BUY, sale]);
  });

  it.each([
    ['free', [BUY]],
    ['premium', [BUY, LOCKED_BUY]],
  ])('on the %s tier deletes %j', (tier, expected) => {
    const plan = createPlan('replace', { stored: [BUY, LOCKED_BUY], lines: [BUY], tier });

    expect(plan.changes[0].deletedPurchaseIds).toEqual(expected);
  });

  it('does not duplicate a locked purchase', () => {
    const plan = createPlan('replace', { stored: [LOCKED_BUY], lines: [LOCKED_BUY] });

    expect(plan).toMatchObject({ changes: [], alreadySavedRows: [{ assetCode: 'ETH' }] });
  });

  it.each(['Main,BTX,1,2025-02-01', 'Main,BTC,-1,2025-02-01'])(
    'leaves a portfolio unchanged if its only row, %j, is rejected',
    (line) => {
      const plan = createPlan('replace', { stored: [BUY], lines: [line] });

      expect(plan).toMatchObject({ changes: [], unrestoredPurchases: [] });
    },
  );

  it('clears a portfolio that is empty in JSON, and keeps its display currency', () => {
    const plan = createPlan('replace', { stored: [BUY], file: createEmptyPortfolioFile('Main') });

    expect(plan.changes).toEqual([
      {
        target: { kind: 'stored', portfolio: PORTFOLIOS[0] },
        deletedPurchaseIds: [BUY],
        insertedRows: [],
      },
    ]);
  });
});
