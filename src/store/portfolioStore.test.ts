import { createTestServices } from '../../test/createTestServices';
import { createTestStores } from '../../test/createTestStores';
import { createPortfolioSql } from '../../test/portfolioSql';
import { Decimal } from '../domain/money/decimal';

const PORTFOLIOS = [
  { name: 'Savings', purchases: [{ quantity: 2 }, { quantity: -1, date: '2026-12-10' }] },
  { name: 'Trip', purchases: [{ assetCode: 'MXN' }] },
  { name: 'Empty' },
];
const FAIL_REVISION_UPDATES_SQL = `
  CREATE TRIGGER failRevisionUpdates BEFORE UPDATE ON portfolios
  BEGIN SELECT RAISE(ABORT, 'disk I/O error'); END;`;

async function loadStore(services) {
  const { portfolios } = await createTestStores(services);
  await portfolios.getState().loadPortfolios();
  return portfolios;
}

async function createFixture(options) {
  const services = await createTestServices({
    setupSql: createPortfolioSql(PORTFOLIOS),
    ...options,
  });
  const store = await loadStore(services);
  const [buy, sale] = store.getState().portfolios[0].purchases;
  return {
    ...store.getState(),
    store,
    buy,
    sale,
    sqlite: services.database.sqlite,
    readAfterRestart: async () => (await loadStore(services)).getState().portfolios,
  };
}

describe('loading', () => {
  it('reads no purchases at launch', async () => {
    const services = await createTestServices({ setupSql: createPortfolioSql(PORTFOLIOS) });
    const prepare = jest.spyOn(services.database.sqlite, 'prepare');

    await createTestStores(services);

    expect(prepare).not.toHaveBeenCalledWith(expect.stringContaining('purchases'));
  });

  it('reads again only the portfolios whose revision changed', async () => {
    const { store, portfolios, sqlite, loadPortfolios } = await createFixture();
    sqlite.exec("UPDATE portfolios SET name = 'Oaxaca', revision = 1 WHERE name = 'Trip'");

    await loadPortfolios();

    expect(store.getState().portfolios[0]).toBe(portfolios[0]);
    expect(store.getState().portfolios[1].name).toBe('Oaxaca');
  });
});

describe('portfolios', () => {
  it('adds a new portfolio last, with its name stored as text', async () => {
    const { createPortfolio, readAfterRestart } = await createFixture();
    const name = "Ana's'); DROP TABLE purchases; --";

    const id = await createPortfolio({ name, displayCurrency: 'MXN' });

    expect((await readAfterRestart())[3]).toMatchObject({ id, name, displayCurrency: 'MXN' });
  });

  it('keeps a new order after a restart, and changes no revision', async () => {
    const { movePortfolio, readAfterRestart } = await createFixture();

    await movePortfolio('portfolio-3', 0);

    expect(await readAfterRestart()).toMatchObject(
      ['Empty', 'Savings', 'Trip'].map((name) => ({ name, revision: 0 })),
    );
  });

  it('increments the revision on a rename', async () => {
    const { store, updatePortfolio } = await createFixture();

    await updatePortfolio('portfolio-1', { name: 'Pension' });

    expect(store.getState().portfolios[0]).toMatchObject({ name: 'Pension', revision: 1 });
  });

  it("deletes a portfolio's purchases with it, and no others", async () => {
    const { deletePortfolio, sqlite } = await createFixture();

    await deletePortfolio('portfolio-1');

    expect(sqlite.prepare('SELECT portfolioId FROM purchases').pluck().all()).toEqual([
      'portfolio-2',
    ]);
  });
});

describe('purchases', () => {
  it('stores every field of a purchase exactly', async () => {
    const { buy, savePurchase, readAfterRestart } = await createFixture();
    const purchase = {
      ...buy,
      id: 'new',
      quantity: new Decimal('123456789.000000000000000001'),
      fee: new Decimal('1e-12'),
      note: 'Подарок "от Аны" 🎁\n50%',
    };

    await savePurchase(purchase);

    expect((await readAfterRestart())[0].purchases[2]).toEqual(purchase);
  });

  it('keeps the entry order of an edited purchase', async () => {
    const { buy, sale, savePurchase, readAfterRestart } = await createFixture();
    const editedBuy = { ...buy, note: 'edited' };

    await savePurchase(editedBuy);

    expect((await readAfterRestart())[0].purchases).toEqual([editedBuy, sale]);
  });

  it('holds the stored state after an add, an edit and a deletion', async () => {
    const { store, buy, sale, savePurchase, deletePurchase, readAfterRestart } =
      await createFixture();

    await savePurchase({ ...buy, id: 'new' });
    await savePurchase({ ...buy, quantity: new Decimal(5) });
    await deletePurchase(sale);

    expect(store.getState().portfolios).toEqual(await readAfterRestart());
  });

  it('rejects the deletion of a buy that a later sale needs', async () => {
    const { portfolios, buy, deletePurchase, readAfterRestart } = await createFixture();

    expect(await deletePurchase(buy)).toMatchObject({
      date: '2026-12-10',
      heldQuantity: new Decimal(0),
    });
    expect(await readAfterRestart()).toEqual(portfolios);
  });

  it('accepts only the first of two concurrent sales of the last unit', async () => {
    const { sale, savePurchase } = await createFixture();

    const results = await Promise.all(['a', 'b'].map((id) => savePurchase({ ...sale, id })));

    expect(results).toMatchObject([null, { record: { id: 'b' } }]);
  });

  it('rolls back a purchase when a later statement of its transaction fails', async () => {
    const { store, portfolios, buy, sqlite, savePurchase, readAfterRestart } =
      await createFixture();
    sqlite.exec(FAIL_REVISION_UPDATES_SQL);

    await expect(savePurchase({ ...buy, id: 'new' })).rejects.toMatchObject({
      message: 'disk I/O error',
    });

    expect(store.getState().portfolios).toBe(portfolios);
    expect(await readAfterRestart()).toEqual(portfolios);
  });

  it('queues an analytics event for a saved purchase, but not for a rejected one', async () => {
    const { sale, sqlite, savePurchase } = await createFixture({
      settings: { analyticsConsent: 'granted' },
    });

    await savePurchase({ ...sale, id: 'saved' });
    await savePurchase({ ...sale, id: 'rejected' });

    expect(sqlite.prepare('SELECT name FROM analyticsEvents').pluck().all()).toEqual([
      'purchase_saved',
    ]);
  });
});
