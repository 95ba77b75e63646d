import type { Generated } from 'kysely';
import type { Portfolio } from '../domain/portfolio/purchase';
import type { AppDatabase } from './schema';

export interface PurchaseRow {
  id: string;
  portfolioId: string;
  assetCode: string;
  quantity: string;
  unitPrice: string;
  priceCurrency: string;
  date: string;
  fee: string | null;
  note: string | null;
}

export interface PortfolioTables {
  portfolios: Omit<Portfolio, 'createdAt'> & { createdAt: string; revision: Generated<number> };
  /** `entryOrder` increases with each insert, survives an edit and is never reused. */
  purchases: PurchaseRow & { entryOrder: Generated<number> };
}

export interface StoredPortfolio extends Portfolio {
  /** Increases with each change to the name, the currency or the purchases. */
  revision: number;
}

export type PortfolioFields = Pick<Portfolio, 'name' | 'displayCurrency'>;

/** Returns the portfolios in the user's order. */
export async function loadPortfolios(database: AppDatabase): Promise<StoredPortfolio[]> {
  const rows = await database.selectFrom('portfolios').selectAll().orderBy('sortOrder').execute();
  return rows.map((row) => ({ ...row, createdAt: new Date(row.createdAt) }));
}

/** Adds `portfolio` at the end of the order. */
export async function insertPortfolio(
  database: AppDatabase,
  { id, name, displayCurrency, createdAt }: Omit<Portfolio, 'sortOrder'>,
): Promise<void> {
  const sortOrder = database
    .selectFrom('portfolios')
    .select(({ eb, fn, lit }) =>
      eb(fn.coalesce(fn.max('sortOrder'), lit(-1)), '+', lit(1)).as('next'),
    );
  await database
    .insertInto('portfolios')
    .values({ id, name, displayCurrency, createdAt: createdAt.toISOString(), sortOrder })
    .execute();
}

/** Applies `changes` and increments the revision. */
export async function updatePortfolio(
  database: AppDatabase,
  portfolioId: string,
  changes: Partial<PortfolioFields>,
): Promise<void> {
  await database
    .updateTable('portfolios')
    .set((eb) => ({ ...changes, revision: eb('revision', '+', 1) }))
    .where('id', '=', portfolioId)
    .execute();
}

export function incrementRevision(database: AppDatabase, portfolioId: string): Promise<void> {
  return updatePortfolio(database, portfolioId, {});
}

/** Changes no revision: the order belongs to the list, not to a portfolio. */
export async function movePortfolio(
  transaction: AppDatabase,
  portfolioId: string,
  targetIndex: number,
): Promise<void> {
  const portfolios = await loadPortfolios(transaction);
  const portfolioIds = portfolios.map(({ id }) => id).filter((id) => id !== portfolioId);
  portfolioIds.splice(targetIndex, 0, portfolioId);
  for (const [sortOrder, id] of portfolioIds.entries()) {
    await transaction.updateTable('portfolios').set({ sortOrder }).where('id', '=', id).execute();
  }
}

/** Also deletes the portfolio's purchases. */
export async function deletePortfolio(database: AppDatabase, portfolioId: string): Promise<void> {
  await database.deleteFrom('portfolios').where('id', '=', portfolioId).execute();
}
