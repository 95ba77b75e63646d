import type { ColumnIndexes } from './columns';

export interface TableRow {
  rowNumber: number;
  cells: string[];
}

/** The purchases of a CSV or JSON file, as text. */
export interface Table {
  rows: TableRow[];
  columnIndexes: ColumnIndexes;
  columnCount: number;
  isLoneDotDecimal: boolean;
  /** Returns the user's text from a name or note cell. */
  decodeText: (cell: string) => string;
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

/**
 * Returns the cell that an unquoted delimiter, as in `1,5`, added to `row`, or null. Blank cells
 * beyond the header are allowed unless the row has what may be a split number.
 */
export function findExtraCell(row: TableRow, table: Table): string | null {
  if (row.cells.length <= table.columnCount) return null;
  const cell = row.cells.slice(table.columnCount).find((text) => text.trim() !== '');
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
