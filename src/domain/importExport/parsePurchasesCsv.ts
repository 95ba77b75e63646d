import { unescapeText } from './cells/spreadsheetText';
import {
  type CsvHeader,
  findCsvHeader,
  getHeaderError,
  getIgnoredColumnNames,
} from './findCsvHeader';
import {
  createFailedFile,
  type ImportRow,
  MAX_IMPORT_ROW_COUNT,
  type ParsedFile,
  type ParseOptions,
} from './importTypes';
import { parseRows } from './parseRows';
import { splitCsvRows } from './splitCsvRows';
import type { Table, TableRow } from './table';

/** Bounds memory, while leaving room for titles and blank rows between the purchases. */
const MAX_PARSED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
/** Excel reads this line as the delimiter, and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^\ufeff?sep=.\r?\n/i;

/** Parses and validates the purchases of a CSV file. */
export function parsePurchasesCsv(text: string, options: ParseOptions): ParsedFile {
  const delimiterHint = DELIMITER_HINT_PATTERN.exec(text)?.[0];
  const sheetText = delimiterHint ? text.slice(delimiterHint.length) : text;
  const header = findCsvHeader(sheetText);
  const headerError = getHeaderError(header);
  if (headerError) return createFailedFile(headerError);

  const sheet = splitCsvRows(trimBlankRows(sheetText, header), header, MAX_PARSED_ROW_COUNT);
  if (sheet.invalidRowIndex !== undefined) {
    return createFailedFile({ cause: 'invalidQuote', rowNumber: sheet.invalidRowIndex + 1 });
  }

  const table: Table = {
    rows: sheet.rows.slice(header.rowIndex + 1),
    firstRowNumber: header.rowIndex + 2,
    isPurchaseRow: (row) => !isBlankRow(row) && !isHeaderRow(row, header),
    columnIndexes: header.columnIndexes,
    columnCount: header.cells.length,
    isLoneDotDecimal: header.delimiter === ',',
    decodeText: unescapeText,
  };
  if (sheet.isTruncated || hasTooManyRows(table)) return createFailedFile({ cause: 'tooManyRows' });
  if (!table.rows.some(table.isPurchaseRow)) return createFailedFile({ cause: 'empty' });

  const { validRows, rejectedRows } = parseRows(table, options);
  return {
    format: 'csv',
    validRows,
    rejectedRows,
    portfolios: getPortfolioNames(validRows).map((name) => ({ name, isEmpty: false })),
    ignoredColumnNames: getIgnoredColumnNames(header),
    fileError: null,
  };
}

/** Removes trailing blank rows. A spreadsheet saves a million of them for a formatted column. */
function trimBlankRows(text: string, { delimiter, newline }: CsvHeader): string {
  const blankCharacters = `${delimiter} \r\n`;
  let endIndex = text.length;
  while (endIndex > 0 && blankCharacters.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  const newlineIndex = text.indexOf(newline, endIndex);
  const hasBlankRows = newlineIndex !== -1 && newlineIndex < text.length - 1;
  return hasBlankRows ? text.slice(0, newlineIndex + 1) : text;
}

function hasTooManyRows({ rows, isPurchaseRow }: Table): boolean {
  // The first condition avoids a full pass over a file that is within the limit.
  return (
    rows.slice(MAX_IMPORT_ROW_COUNT).some(isPurchaseRow) &&
    rows.filter(isPurchaseRow).length > MAX_IMPORT_ROW_COUNT
  );
}

function getPortfolioNames(rows: ImportRow[]): string[] {
  const names = new Set<string>();
  for (const row of rows) names.add(row.portfolioName);
  return [...names];
}

function isBlankRow(row: TableRow): boolean {
  return row.every((cell) => cell.trim() === '');
}

function isHeaderRow(row: TableRow, { cells }: CsvHeader): boolean {
  return row[1] === cells[1] && row.join('').trim() === cells.join('').trim();
}
