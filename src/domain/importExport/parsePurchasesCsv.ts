import Papa from 'papaparse';
import { unescapeText } from './cells/spreadsheetText';
import {
  type CsvHeader,
  findCsvHeader,
  getHeaderError,
  getIgnoredColumnNames,
} from './findCsvHeader';
import {
  createFailedFile,
  MAX_IMPORT_ROW_COUNT,
  type ParsedFile,
  type ParseOptions,
} from './importTypes';
import { parseRows } from './parseRows';
import type { TableRow } from './table';

/** Bounds memory, while leaving room for titles and blank rows between the purchases. */
const MAX_PARSED_ROW_COUNT = 3 * MAX_IMPORT_ROW_COUNT;
/** Excel reads this line as the delimiter, and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^\ufeff?sep=.\r?\n/i;

/** Parses and validates the purchases of a CSV file. */
export function parsePurchasesCsv(text: string, options: ParseOptions): ParsedFile {
  const sheetText = text.slice(DELIMITER_HINT_PATTERN.exec(text)?.[0].length);
  const header = findCsvHeader(sheetText);
  const headerError = getHeaderError(header);
  if (headerError) return createFailedFile(headerError);

  const { delimiter, newline, columnIndexes } = header;
  const { data, errors, meta } = Papa.parse<string[]>(trimBlankRows(sheetText, header), {
    delimiter,
    newline,
    preview: MAX_PARSED_ROW_COUNT,
  });
  // With an explicit delimiter and no `header` option, papaparse reports only quote errors.
  const [quoteError] = errors;
  if (quoteError) {
    return createFailedFile({ cause: 'invalidQuote', rowNumber: (quoteError.row ?? 0) + 1 });
  }

  const rows = getPurchaseRows(data, header);
  if (meta.truncated || rows.length > MAX_IMPORT_ROW_COUNT) {
    return createFailedFile({ cause: 'tooManyRows' });
  }
  if (rows.length === 0) return createFailedFile({ cause: 'empty' });

  const table = {
    rows,
    columnIndexes,
    columnCount: header.cells.length,
    isLoneDotDecimal: delimiter === ',',
    decodeText: unescapeText,
  };
  const { validRows, rejectedRows } = parseRows(table, options);
  const portfolioNames = new Set(validRows.map((row) => row.portfolioName));
  return {
    format: 'csv',
    validRows,
    rejectedRows,
    portfolios: [...portfolioNames].map((name) => ({ name, isEmpty: false })),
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
  return newlineIndex === -1 ? text : text.slice(0, newlineIndex + 1);
}

/** Returns the rows after `header`, except blank rows and repetitions of `header`. */
function getPurchaseRows(sheetRows: string[][], header: CsvHeader): TableRow[] {
  const headerText = header.cells.join('').trim();
  const rows: TableRow[] = [];
  sheetRows.forEach((cells, rowIndex) => {
    if (rowIndex <= header.rowIndex || isBlankRow(cells)) return;
    if (cells[1] === header.cells[1] && cells.join('').trim() === headerText) return;
    rows.push({ rowNumber: rowIndex + 1, cells });
  });
  return rows;
}

function isBlankRow(cells: string[]): boolean {
  // The first cell decides almost every row.
  return cells[0]?.trim() === '' && cells.join('').trim() === '';
}
