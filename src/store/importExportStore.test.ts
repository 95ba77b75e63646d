import { BACKUP_FILE, createCsvFile, createLargeFile } from '../../dev/fakes/sampleImportFiles';
import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { createPortfolioSql } from '../../test/portfolioSql';
import { IMPORT_BATCH_SIZE } from '../database/writeImport';

const STORED_PORTFOLIOS = [
  {
    name: 'Trading',
    displayCurrency: 'MXN',
    purchases: [
      { quantity: '2', fee: '1.5' },
      { assetCode: 'EUR' },
      { quantity: '-1', note: 'Sale' },
    ],
  },
  { name: 'Other', purchases: [{}] },
];
const SMALL_FILE = createCsvFile([
  'trading,BTC,5,100,USD,2026-01-01,',
  'New,BTC,7,100,USD,2026-01-01,',
]);
const THREE_BATCH_FILE = createLargeFile(2 * IMPORT_BATCH_SIZE + 1);

let services;
let stores;

beforeEach(async () => {
  services = await createTestServices({
    settings: { displayCurrency: 'RUB' },
    setupSql: createPortfolioSql(STORED_PORTFOLIOS),
  });
  stores = await createTestStores(services);
});

const getState = () => stores.importExport.getState();
const selectRows = (sql) => services.database.sqlite.prepare(sql).all();

function readStoredData() {
  return {
    portfolios: selectRows(
      'SELECT id, name, displayCurrency, createdAt, sortOrder FROM portfolios',
    ),
    purchases: selectRows('SELECT * FROM purchases ORDER BY entryOrder'),
  };
}

function describePortfolios() {
  return stores.portfolios
    .getState()
    .portfolios.map(({ name, displayCurrency, purchases }) => [
      `${name} ${displayCurrency}`,
      ...purchases.map(({ quantity, assetCode }) => `${quantity} ${assetCode}`),
    ]);
}

async function pickFile(pickedFile) {
  services.fileTransfer.controls.setState({ pickedFile });
  await getState().pickImportFile();
  return getState().step.preview;
}

async function importFile(file, mode) {
  return getState().runImport(await pickFile(file), mode);
}

async function loadUndoableImports() {
  await getState().loadUndoableImports();
  return getState().undoableImports;
}

function recordValues(selectValue) {
  const values = new Set();
  stores.importExport.subscribe((state) => values.add(selectValue(state)));
  return values;
}

describe('pickImportFile', () => {
  it('sets a busy step before the preview', async () => {
    const stepKinds = recordValues(({ step }) => step.kind);

    await pickFile(SMALL_FILE);

    expect([...stepKinds]).toEqual(['idle', 'parsing', 'preview']);
  });

  it('keeps the current preview if the picker is cancelled', async () => {
    const preview = await pickFile(SMALL_FILE);

    expect(await pickFile(null)).toBe(preview);
  });

  it('opens no preview if the import was closed before the file arrived', async () => {
    const pendingPick = pickFile(SMALL_FILE);

    getState().closeImport();
    await pendingPick;

    expect(getState()).toMatchObject({ step: { kind: 'idle' }, isPickingFile: false });
  });

  it('opens no preview if the import was closed during parsing', async () => {
    stores.importExport.subscribe(
      ({ step, closeImport }) => step.kind === 'parsing' && closeImport(),
    );

    await pickFile(SMALL_FILE);

    expect(getState().step).toEqual({ kind: 'idle' });
  });

  it('opens no preview if the stored purchases are unreadable', async () => {
    services.database.sqlite.exec('DROP TABLE purchases');

    await pickFile(SMALL_FILE);

    expect(getState().step).toEqual({ kind: 'readFailed' });
  });
});

describe('runImport', () => {
  it('appends to a stored portfolio, and creates a new one in the display currency', async () => {
    await importFile(SMALL_FILE, 'append');

    expect(describePortfolios()).toEqual([
      ['Trading MXN', '2 BTC', '1 EUR', '-1 BTC', '5 BTC'],
      ['Other USD', '1 BTC'],
      ['New RUB', '7 BTC'],
    ]);
  });

  it('replaces only the unlocked purchases of the portfolios that the file names', async () => {
    await importFile(SMALL_FILE, 'replace');

    expect(describePortfolios()).toEqual([
      ['Trading MXN', '1 EUR', '5 BTC'],
      ['Other USD', '1 BTC'],
      ['New RUB', '7 BTC'],
    ]);
  });

  it('restores the empty portfolios, display currencies and order of a JSON file', async () => {
    await importFile(BACKUP_FILE, 'append');

    expect(describePortfolios().slice(2)).toEqual([
      ['Rainy day MXN', '2500 USD'],
      ['Next year USD'],
    ]);
  });

  it('stores a note with SQL, JSON and control characters unchanged', async () => {
    const note = `'); DROP TABLE purchases; -- "\\u0041" \x01 {"a":1}\n🎉`;

    await importFile(
      createCsvFile([`New,BTC,1,1,USD,2026-01-01,"${note.replaceAll('"', '""')}"`]),
      'append',
    );

    expect(readStoredData().purchases.at(-1).note).toBe(note);
  });

  it('reports its progress after each batch', async () => {
    const progressValues = recordValues((state) => state.writeProgress);

    await importFile(THREE_BATCH_FILE, 'append');

    expect([...progressValues]).toEqual([null, 0, 1000 / 2002, 2000 / 2002, 2001 / 2002, 1]);
  });

  it('writes once if it is started twice', async () => {
    const preview = await pickFile(SMALL_FILE);

    await Promise.all([
      getState().runImport(preview, 'append'),
      getState().runImport(preview, 'append'),
    ]);

    expect(readStoredData().purchases).toHaveLength(6);
  });

  it('leaves the stored data unchanged after a failure in the middle of a replace', async () => {
    const expectedData = readStoredData();
    // The row priced 41500 is in the second batch, after the deletions and 1,000 inserts.
    services.database.sqlite.exec(`
      CREATE TRIGGER failInsert BEFORE INSERT ON purchases WHEN NEW.unitPrice = '41500'
      BEGIN SELECT RAISE(FAIL, 'disk is full'); END`);

    expect(await importFile(THREE_BATCH_FILE, 'replace')).toBe('failed');
    expect(readStoredData()).toEqual(expectedData);
    expect(await loadUndoableImports()).toEqual([]);
  });

  it('leaves the stored data unchanged if a replace is cancelled after its first batch', async () => {
    const expectedData = readStoredData();
    stores.importExport.subscribe((state) => state.writeProgress > 0 && state.cancelWrite());

    expect(await importFile(THREE_BATCH_FILE, 'replace')).toBe('cancelled');
    expect(readStoredData()).toEqual(expectedData);
  });
});

describe('undoImport', () => {
  it.each(['append', 'replace'])(
    'restores every stored row after a restart, in %s mode',
    async (mode) => {
      const expectedData = readStoredData();
      await importFile(SMALL_FILE, mode);
      stores = await createTestStores(services);

      const [{ id }] = await loadUndoableImports();
      await getState().undoImport(id);

      expect(readStoredData()).toEqual(expectedData);
      expect(getState().undoableImports).toEqual([]);
    },
  );

  it.each([
    ['renamed', (state) => state.updatePortfolio('portfolio-1', { name: 'Renamed' })],
    ['deleted', (state) => state.deletePortfolio('portfolio-1')],
    [
      'edited',
      (state) => state.savePurchase({ ...state.portfolios[0].purchases[1], note: 'Edit' }),
    ],
    ['emptied', (state) => state.deletePurchase(state.portfolios[2].purchases[0])],
  ])(
    'expires, with its copied rows, when an imported portfolio is %s',
    async (_title, changePortfolio) => {
      await importFile(SMALL_FILE, 'replace');
      const [{ id }] = getState().undoableImports;

      await changePortfolio(stores.portfolios.getState());

      await expect(getState().undoImport(id)).rejects.toThrow('import is not undoable');
      expect(selectRows('SELECT * FROM replacedPurchases')).toEqual([]);
    },
  );

  it('stays available after a reordering and an import into another portfolio', async () => {
    await importFile(SMALL_FILE, 'replace');
    const [{ id }] = getState().undoableImports;
    await stores.portfolios.getState().movePortfolio('portfolio-2', 0);
    await importFile(createCsvFile(['Other,BTC,9,100,USD,2026-01-01,']), 'append');

    await getState().undoImport(id);

    expect(describePortfolios()).toEqual([
      ['Other USD', '1 BTC', '9 BTC'],
      ['Trading MXN', '2 BTC', '1 EUR', '-1 BTC'],
    ]);
  });

  it('is offered only for the latest import into a portfolio', async () => {
    await importFile(SMALL_FILE, 'append');

    await importFile(createLargeFile(1), 'append');

    expect(getState().undoableImports).toMatchObject([{ fileName: 'trades.csv' }]);
  });
});

describe('createExport', () => {
  it('exports one portfolio, locked assets included', async () => {
    const [file] = await getState().createExport('json', 'portfolio-1');

    expect(JSON.parse(file.text)).toMatchObject([
      {
        name: 'Trading',
        purchases: [{ assetCode: 'BTC' }, { assetCode: 'EUR' }, { assetCode: 'BTC' }],
      },
    ]);
  });

  it("exports every portfolio in the user's order", async () => {
    await stores.portfolios.getState().loadPortfolios();
    await stores.portfolios.getState().movePortfolio('portfolio-2', 0);

    const [file] = await getState().createExport('json');

    expect(JSON.parse(file.text)).toMatchObject([{ name: 'Other' }, { name: 'Trading' }]);
  });
});
