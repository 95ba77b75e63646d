import type { PortfolioChange } from './planImport';

export interface ChangeSummary {
  insertedCount: number;
  deletedCount: number;
}

/** Counts the purchases that `changes` insert and delete. */
export function summarizeChanges(changes: readonly PortfolioChange[]): ChangeSummary {
  return {
    insertedCount: changes.reduce((sum, change) => sum + change.insertedRows.length, 0),
    deletedCount: changes.reduce((sum, change) => sum + change.deletedPurchaseIds.length, 0),
  };
}
