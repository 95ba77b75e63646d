import type { PortfolioChange } from '../domain/importExport/planImport';
import { deletePortfolio, incrementRevision, type PurchaseRow } from './portfolioRepository';
import { deletePurchases, PURCHASE_COLUMN_NAMES, selectJsonValues } from './purchaseRepository';
import type { AppDatabase } from './schema';

/** An import whose portfolios have not changed since. */
export interface UndoableImport {
  id: string;
  fileName: string;
  importedAt: Date;
  insertedCount: number;
  deletedCount: number;
}

interface ImportedPortfolio {
  importId: string;
  portfolioId: string;
  kind: PortfolioChange['target']['kind'];
}

export interface ImportTables {
  /** The purchases that an import inserted have an `entryOrder` above `previousEntryOrder`. */
  imports: Omit<UndoableImport, 'importedAt'> & { importedAt: string; previousEntryOrder: number };
  importedPortfolios: ImportedPortfolio;
  replacedPurchases: PurchaseRow & { entryOrder: number; importId: string };
}

const COPIED_COLUMN_NAMES = ['entryOrder', ...PURCHASE_COLUMN_NAMES] as const;

/** Returns the newest import first. */
export async function loadUndoableImports(database: AppDatabase): Promise<UndoableImport[]> {
  const rows = await database
    .selectFrom('imports')
    .select(['id', 'fileName', 'importedAt', 'insertedCount', 'deletedCount'])
    .orderBy('importedAt', 'desc')
    .execute();
  return rows.map((row) => ({ ...row, importedAt: new Date(row.importedAt) }));
}

/** Must precede the import's first purchase insert. */
export async function insertImport(
  transaction: AppDatabase,
  { importedAt, ...fields }: UndoableImport,
): Promise<void> {
  const previousEntryOrder = transaction
    .selectFrom('purchases')
    .select(({ fn, lit }) => fn.coalesce(fn.max('entryOrder'), lit(0)).as('entryOrder'));
  await transaction
    .insertInto('imports')
    .values({ ...fields, importedAt: importedAt.toISOString(), previousEntryOrder })
    .execute();
}

/** Must follow the import's last write to the portfolio, because the next one expires the undo. */
export async function insertImportedPortfolio(
  transaction: AppDatabase,
  importedPortfolio: ImportedPortfolio,
): Promise<void> {
  await transaction.insertInto('importedPortfolios').values(importedPortfolio).execute();
}

/** Moves purchases of one portfolio to `replacedPurchases`. */
export async function archivePurchases(
  transaction: AppDatabase,
  { importId, portfolioId }: ImportedPortfolio,
  purchaseIds: readonly string[],
): Promise<void> {
  const rows = transaction
    .selectFrom('purchases')
    .select(({ val }) => [val(importId).as('importId'), ...COPIED_COLUMN_NAMES])
    .where('id', 'in', selectJsonValues(purchaseIds));
  await transaction
    .insertInto('replacedPurchases')
    .columns(['importId', ...COPIED_COLUMN_NAMES])
    .expression(rows)
    .execute();
  await deletePurchases(transaction, portfolioId, purchaseIds);
}

/** Reverses an import in one transaction. Rejects if its undo has expired. */
export function undoImport(database: AppDatabase, importId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { previousEntryOrder } = await transaction
      .selectFrom('imports')
      .select('previousEntryOrder')
      .where('id', '=', importId)
      .executeTakeFirstOrThrow(() => new Error(`import is not undoable: importId=${importId}`));
    const portfolios = transaction
      .selectFrom('importedPortfolios')
      .where('importId', '=', importId);
    const replacedRows = transaction
      .selectFrom('replacedPurchases')
      .select(COPIED_COLUMN_NAMES)
      .where('importId', '=', importId);

    await transaction
      .deleteFrom('purchases')
      .where('portfolioId', 'in', portfolios.select('portfolioId'))
      .where('entryOrder', '>', previousEntryOrder)
      .execute();
    await transaction
      .insertInto('purchases')
      .columns(COPIED_COLUMN_NAMES)
      .expression(replacedRows)
      .execute();

    // The first of these writes fires the trigger that deletes the undo data.
    for (const { portfolioId, kind } of await portfolios.selectAll().execute()) {
      if (kind === 'new') await deletePortfolio(transaction, portfolioId);
      else await incrementRevision(transaction, portfolioId);
    }
  });
}
