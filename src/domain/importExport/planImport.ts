import { canUseAsset, type Tier } from '../entitlement/tier';
import type { Oversell } from '../portfolio/findOversell';
import { groupBy } from '../portfolio/groupBy';
import { getPortfolioNameKey } from '../portfolio/portfolioName';
import type { Portfolio, Purchase } from '../portfolio/purchase';
import { findOversoldRows } from './findOversoldRows';
import type { FilePortfolio, ImportRow, ParsedFile, RejectedRow } from './importTypes';
import { matchPurchases } from './matchPurchases';
import { memoizeByText } from './memoizeByText';

export type ImportMode = 'append' | 'replace';

export interface ImportPlanInput {
  file: ParsedFile;
  mode: ImportMode;
  tier: Tier;
  portfolios: readonly Portfolio[];
  /** Every stored purchase, locked ones included, in entry order. */
  purchases: readonly Purchase[];
}

/** The writes to one portfolio. */
export interface PortfolioChange {
  /** The writer gives a new portfolio its id, the next sort order and any field the file lacks. */
  target: { kind: 'stored'; portfolio: Portfolio } | { kind: 'new'; portfolio: FilePortfolio };
  deletedPurchaseIds: string[];
  /** In entry order, after the purchases that remain. */
  insertedRows: ImportRow[];
}

/** Each row of the file is in exactly one of the four row lists, which are in file order. */
export interface ImportPlan {
  /** Rows to insert whose asset the tier may use. */
  readyRows: ImportRow[];
  /** Rows to insert whose asset the tier locks. A user who never had Premium sees only a count. */
  lockedRows: ImportRow[];
  alreadySavedRows: ImportRow[];
  rejectedRows: RejectedRow[];
  /** The stored purchases that a replace deletes and no inserted row equals. */
  unrestoredPurchases: Purchase[];
  /** In file order. Empty if the import would write nothing. */
  changes: PortfolioChange[];
}

interface PortfolioPlan {
  insertedRows: ImportRow[];
  alreadySavedRows: ImportRow[];
  rejectedRows: RejectedRow[];
  deletedPurchases: Purchase[];
}

export function planImport(input: ImportPlanInput): ImportPlan {
  const { file, tier } = input;
  const getNameKey = memoizeByText(getPortfolioNameKey);
  const rowsByKey = groupBy(file.validRows, (row) => getNameKey(row.portfolioName));
  const storedPortfoliosByKey = groupBy(input.portfolios, ({ name }) => getNameKey(name));
  const purchasesByPortfolioId = groupBy(input.purchases, (purchase) => purchase.portfolioId);

  const plans: PortfolioPlan[] = [];
  const changes: PortfolioChange[] = [];
  for (const [key, entries] of groupBy(file.portfolios, ({ name }) => getNameKey(name))) {
    const [storedPortfolio] = storedPortfoliosByKey.get(key) ?? [];
    const storedPurchases = storedPortfolio && purchasesByPortfolioId.get(storedPortfolio.id);
    const isEmpty = entries.every((entry) => entry.isEmpty);
    const plan = planPortfolio(rowsByKey.get(key) ?? [], storedPurchases ?? [], isEmpty, input);
    plans.push(plan);

    const hasPurchaseWrites = plan.insertedRows.length > 0 || plan.deletedPurchases.length > 0;
    if (hasPurchaseWrites || (isEmpty && !storedPortfolio)) {
      changes.push({
        target: storedPortfolio
          ? { kind: 'stored', portfolio: storedPortfolio }
          : { kind: 'new', portfolio: entries[0]! },
        deletedPurchaseIds: plan.deletedPurchases.map((purchase) => purchase.id),
        insertedRows: plan.insertedRows,
      });
    }
  }

  const insertedRows = mergeRows(plans.map((plan) => plan.insertedRows));
  return {
    readyRows: insertedRows.filter((row) => canUseAsset(tier, row.assetCode)),
    lockedRows: insertedRows.filter((row) => !canUseAsset(tier, row.assetCode)),
    alreadySavedRows: mergeRows(plans.map((plan) => plan.alreadySavedRows)),
    rejectedRows: mergeRows([file.rejectedRows, ...plans.map((plan) => plan.rejectedRows)]),
    unrestoredPurchases: plans.flatMap(
      (plan) => matchPurchases(plan.deletedPurchases, plan.insertedRows).unmatched,
    ),
    changes,
  };
}

/** Appends `rows` to the purchases that remain: all of them, or on a replace the locked ones. */
function planPortfolio(
  rows: ImportRow[],
  storedPurchases: Purchase[],
  isEmptyInFile: boolean,
  { mode, tier }: ImportPlanInput,
): PortfolioPlan {
  function isReplaced(purchase: Purchase): boolean {
    return mode === 'replace' && canUseAsset(tier, purchase.assetCode);
  }

  const remainingPurchases = storedPurchases.filter((purchase) => !isReplaced(purchase));
  const { matched, unmatched } = matchPurchases(rows, remainingPurchases);
  const oversells = findOversoldRows(unmatched, remainingPurchases);
  const oversoldRowNumbers = new Set(oversells.map(({ record }) => record.rowNumber));
  const areAllRowsRejected = !isEmptyInFile && oversells.length === rows.length;
  return {
    insertedRows: unmatched.filter((row) => !oversoldRowNumbers.has(row.rowNumber)),
    alreadySavedRows: matched,
    rejectedRows: oversells.map(rejectOversell),
    deletedPurchases: areAllRowsRejected ? [] : storedPurchases.filter(isReplaced),
  };
}

function rejectOversell({ record, date, heldQuantity }: Oversell<ImportRow>): RejectedRow {
  return {
    rowNumber: record.rowNumber,
    cause: 'oversell',
    value: record.quantity.toFixed(),
    assetCode: record.assetCode,
    date,
    availableQuantity: heldQuantity,
  };
}

function mergeRows<Row extends { rowNumber: number }>(rowLists: Row[][]): Row[] {
  return rowLists.flat().sort((first, second) => first.rowNumber - second.rowNumber);
}
