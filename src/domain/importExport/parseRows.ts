import { createRowParser } from './createRowParser';
import type { ImportRow, ParsedRows, ParseOptions, RejectedRow } from './importTypes';
import { findExtraCell, getCell, type Table } from './table';

/** Validates each row of `table`. A rejected row reports its first invalid cell. */
export function parseRows(table: Table, options: ParseOptions): ParsedRows {
  const { rows, firstRowNumber, columnIndexes, columnCount, isPurchaseRow } = table;
  const parseRow = createRowParser(table, options);
  const validRows: ImportRow[] = [];
  const rejectedRows: RejectedRow[] = [];

  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    const row = rows[rowIndex]!;
    const rowNumber = firstRowNumber + rowIndex;
    const extraCell = row.length > columnCount ? findExtraCell(row, table) : null;
    if (extraCell !== null) {
      rejectedRows.push({ rowNumber, cause: 'extraCell', value: extraCell.trim() });
      continue;
    }

    const result = parseRow(row, rowNumber);
    if ('rowNumber' in result) {
      validRows.push(result);
    } else if (isPurchaseRow(row)) {
      const { field, cause } = result;
      const value = getCell(row, columnIndexes[field]).trim();
      rejectedRows.push({ rowNumber, cause: value === '' ? 'missing' : cause, field, value });
    }
  }
  return { validRows, rejectedRows };
}
