import type { ColumnIndexes } from './columns';
import type { ImportField } from './importTypes';

export type TableRow = readonly string[];

/** The purchases of a CSV or JSON file, as text. */
export interface Table {
  rows: TableRow[];
  firstRowNumber: number;
  /** Returns false for a row that is skipped without an error, such as a blank one. */
  isPurchaseRow: (row: TableRow) => boolean;
  columnIndexes: ColumnIndexes;
  columnCount: number;
  isLoneDotDecimal: boolean;
  /** Returns the user's text from a name or note cell. */
  decodeText: (cell: string) => string;
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row[columnIndex] ?? '');
}

export function getColumnCells({ rows, columnIndexes }: Table, field: ImportField): string[] {
  return rows.map((row) => getCell(row, columnIndexes[field]));
}

/**
 * Returns the cell that an unquoted delimiter, as in `1,5`, added to `row`, which is longer than
 * the header. Returns null if the surplus cells are blank and no number may have been split.
 */
export function findExtraCell(row: TableRow, table: Table): string | null {
  const cell = row.slice(table.columnCount).find((text) => text.trim() !== '');
  return cell ?? findSplitNumberTail(row, table.columnIndexes);
}

function findSplitNumberTail(row: TableRow, indexes: ColumnIndexes): string | null {
  // A split before a code or a date makes that cell invalid, so only later ones go unnoticed.
  const { assetCode = 0, priceCurrency = 0, date = 0 } = indexes;
  const lastCheckedIndex = Math.max(assetCode, priceCurrency, date);
  for (const index of [indexes.quantity, indexes.unitPrice, indexes.fee]) {
    if (index === undefined || index < lastCheckedIndex) continue;
    const nextCell = getCell(row, index + 1);
    if (/\d$/.test(getCell(row, index)) && /^\d/.test(nextCell)) return nextCell;
  }
  return null;
}
