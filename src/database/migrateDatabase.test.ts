import { readFileSync } from 'node:fs';
import { createNodeDatabase } from '../../dev/fakes/createNodeDatabase';
import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { Decimal } from '../domain/money/decimal';
import { loadCloses } from './closeRepository';
import { undoImport } from './importRepository';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { loadPortfolios } from './portfolioRepository';
import { loadPurchases } from './purchaseRepository';

const VERSIONS = MIGRATIONS.map((_migration, index) => index + 1);

function getVersionsFrom(firstVersion) {
  return VERSIONS.filter((version) => version >= firstVersion);
}

function loadFixture(version) {
  const service = createNodeDatabase();
  service.sqlite.exec(readFileSync(`${__dirname}/fixtures/version${version}.sql`, 'utf8'));
  return service;
}

async function openFixture(version) {
  const service = loadFixture(version);
  const stores = await createTestStores({ ...(await createTestServices()), database: service });
  return { service, stores, database: (await openDatabase(service)).getDatabase() };
}

async function loadFirstPortfolioPurchases(database) {
  const [portfolio] = await loadPortfolios(database);
  return loadPurchases(database, portfolio.id);
}

function listColumns({ sqlite }) {
  return sqlite
    .prepare('SELECT s.name, c.* FROM sqlite_schema s, pragma_table_info(s.name) c ORDER BY 1, 2')
    .raw()
    .all();
}

describe('a stored database', () => {
  it.each(VERSIONS)('of version %i gets the columns of a new one', async (version) => {
    const { service } = await openFixture(version);

    expect(listColumns(service)).toEqual(listColumns((await createTestServices()).database));
  });

  it.each(VERSIONS)('of version %i keeps its settings, converter and rates', async (version) => {
    const { stores } = await openFixture(version);

    expect(stores.settings.getState().settings).toMatchObject({
      language: 'ru',
      displayCurrency: 'MXN',
    });
    expect(stores.converter.getState().converter.input).toEqual({
      carriedValue: '1710.5',
      typedText: '×2',
    });
    expect(stores.rates.getState().snapshot.ratesPerUsd.MXN).toEqual(new Decimal('17.1'));
  });

  it.each(getVersionsFrom(2))('of version %i keeps its closes', async (version) => {
    const { database } = await openFixture(version);

    const closes = await loadCloses(database, {
      ranges: [{ assetCode: 'BTC', startDate: '2027-01-01' }],
    });

    expect(closes.BTC).toEqual([{ date: '2027-01-07', close: '65000.12' }]);
  });

  it.each(getVersionsFrom(3))('of version %i keeps its purchases', async (version) => {
    const { database } = await openFixture(version);

    expect(await loadFirstPortfolioPurchases(database)).toMatchObject([
      {
        quantity: new Decimal('0.123456789012345678'),
        fee: new Decimal('1.5'),
        note: 'Первая покупка',
      },
    ]);
  });

  it.each(getVersionsFrom(4))('of version %i can still undo its import', async (version) => {
    const { database } = await openFixture(version);

    await undoImport(database, '9c1f2e3d-4b5a-4697-8877-665544332203');

    expect(await loadFirstPortfolioPurchases(database)).toMatchObject([{ assetCode: 'MXN' }]);
  });

  it.each(getVersionsFrom(5))('of version %i keeps its unsynced alert', async (version) => {
    const { stores } = await openFixture(version);

    expect(stores.alerts.getState().alerts).toMatchObject([
      { rule: { targetRate: new Decimal('18.25') }, pendingChange: 'save' },
    ]);
  });
});

describe('migrateDatabase', () => {
  it('leaves the stored data unchanged when a migration fails', async () => {
    const service = loadFixture(1);
    const storedBytes = service.sqlite.serialize();
    const migrations = [MIGRATIONS[0], 'DELETE FROM rates; INVALID;'];

    await expect(migrateDatabase(await service.openConnection(), migrations)).rejects.toMatchObject(
      { code: 'SQLITE_ERROR' },
    );

    expect(service.sqlite.serialize().equals(storedBytes)).toBe(true);
  });

  it('rejects with the original error when SQLite has already rolled back', async () => {
    const connection = await createNodeDatabase().openConnection();
    const migration =
      'CREATE TABLE items (id NOT NULL); INSERT OR ROLLBACK INTO items VALUES (NULL);';

    await expect(migrateDatabase(connection, [migration])).rejects.toMatchObject({
      code: 'SQLITE_CONSTRAINT_NOTNULL',
    });
  });

  it('refuses a database from a later release', async () => {
    const connection = await loadFixture(2).openConnection();

    await expect(migrateDatabase(connection, [MIGRATIONS[0]])).rejects.toThrow('later release');
  });
});
