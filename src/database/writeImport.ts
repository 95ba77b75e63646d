import type { ImportRow } from '../domain/importExport/importTypes';
import type { PortfolioChange } from '../domain/importExport/planImport';
import { summarizeChanges } from '../domain/importExport/summarizeChanges';
import type { Purchase } from '../domain/portfolio/purchase';
import { archivePurchases, insertImport, insertImportedPortfolio } from './importRepository';
import { insertPortfolio } from './portfolioRepository';
import { insertPurchases } from './purchaseRepository';
import type { AppDatabase } from './schema';

export const IMPORT_BATCH_SIZE = 1000;
const ROW_NUMBER_DIGIT_COUNT = 6;

export interface ImportWrite {
  changes: readonly PortfolioChange[];
  fileName: string;
  importedAt: Date;
  /** For a new portfolio whose file names no display currency. */
  defaultCurrency: string;
  createUuid(): string;
  /** Checked after each batch. Aborting has no effect once the progress is 1. */
  signal: AbortSignal;
  /** `progress` is the completed fraction, from 0 to 1. */
  onProgress(progress: number): void;
}

/** Writes `changes` and their undo data in one transaction. A failure or an abort rolls it back. */
export function writeImport(database: AppDatabase, write: ImportWrite): Promise<void> {
  const { changes, fileName, importedAt, createUuid } = write;
  const { insertedCount, deletedCount } = summarizeChanges(changes);
  const totalRowCount = insertedCount + changes.length;
  const importId = createUuid();
  let writtenRowCount = 0;

  function advanceProgress(rowCount: number): void {
    if (write.signal.aborted) throw new Error(`import aborted: writtenRowCount=${writtenRowCount}`);
    writtenRowCount += rowCount;
    write.onProgress(writtenRowCount / totalRowCount);
  }

  return database.transaction().execute(async (transaction) => {
    await insertImport(transaction, {
      id: importId,
      fileName,
      importedAt,
      insertedCount,
      deletedCount,
    });

    for (const { target, deletedPurchaseIds, insertedRows } of changes) {
      const portfolioId = await ensurePortfolio(transaction, target, write);
      const importedPortfolio = { importId, portfolioId, kind: target.kind };
      if (deletedPurchaseIds.length > 0) {
        await archivePurchases(transaction, importedPortfolio, deletedPurchaseIds);
      }
      for (let startIndex = 0; startIndex < insertedRows.length; startIndex += IMPORT_BATCH_SIZE) {
        const purchases = insertedRows
          .slice(startIndex, startIndex + IMPORT_BATCH_SIZE)
          .map((row) => createPurchase(row, importId, portfolioId));
        await insertPurchases(transaction, purchases);
        advanceProgress(purchases.length);
      }
      await insertImportedPortfolio(transaction, importedPortfolio);
      advanceProgress(1);
    }
  });
}

/** Inserts the portfolio of `target` if it is new, and returns its id. */
async function ensurePortfolio(
  transaction: AppDatabase,
  target: PortfolioChange['target'],
  { createUuid, defaultCurrency, importedAt }: ImportWrite,
): Promise<string> {
  if (target.kind === 'stored') return target.portfolio.id;

  const id = createUuid();
  const { name, displayCurrency = defaultCurrency, createdAt = importedAt } = target.portfolio;
  await insertPortfolio(transaction, { id, name, displayCurrency, createdAt });
  return id;
}

function createPurchase(row: ImportRow, importId: string, portfolioId: string): Purchase {
  // Sequential UUIDs append to the id index. With random ones, each batch rewrites most of it.
  const idSuffix = String(row.rowNumber).padStart(ROW_NUMBER_DIGIT_COUNT, '0');
  const id = importId.slice(0, -ROW_NUMBER_DIGIT_COUNT) + idSuffix;
  const { assetCode, quantity, unitPrice, priceCurrency, date, note, fee } = row;
  return { id, portfolioId, assetCode, quantity, unitPrice, priceCurrency, date, note, fee };
}
