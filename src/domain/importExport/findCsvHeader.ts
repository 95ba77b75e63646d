import Papa from 'papaparse';
import {
  type ColumnIndexes,
  findColumnIndexes,
  getColumnName,
  getHeaderKey,
  REQUIRED_FIELDS,
} from './columns';
import type { FileError } from './importTypes';
import type { CsvDialect } from './splitCsvRows';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_ROW_COUNT = 50;
const SEARCHED_CHARACTER_COUNT = 64 * 1024;

export interface CsvHeader extends CsvDialect {
  rowIndex: number;
  cells: string[];
  columnIndexes: ColumnIndexes;
}

/** Returns the first row, with its delimiter, that names the most required columns. */
export function findCsvHeader(text: string): CsvHeader {
  const searchedText = text.slice(0, SEARCHED_CHARACTER_COUNT);
  // LF also splits CRLF and mixed line ends. papaparse's own detection is quadratic on Hermes.
  const newline = /\r*\n|\r/.exec(searchedText)?.[0] === '\r' ? '\r' : '\n';

  let header: CsvHeader = { delimiter: ',', newline, rowIndex: 0, cells: [], columnIndexes: {} };
  for (const delimiter of DELIMITERS) {
    const config = { delimiter, newline, preview: SEARCHED_ROW_COUNT } as const;
    for (const [rowIndex, cells] of Papa.parse<string[]>(searchedText, config).data.entries()) {
      const columnIndexes = findColumnIndexes(cells);
      const missingCount = getMissingColumnNames(columnIndexes).length;
      if (missingCount < getMissingColumnNames(header.columnIndexes).length) {
        header = { delimiter, newline, rowIndex, cells, columnIndexes };
      }
      if (missingCount === 0) return header;
    }
  }
  return header;
}

export function getHeaderError({ cells, columnIndexes }: CsvHeader): FileError | null {
  const columnNames = getMissingColumnNames(columnIndexes);
  if (columnNames.length > 0) return { cause: 'missingColumns', columnNames };

  const keys = cells.map(getHeaderKey);
  const usedIndexes = Object.values(columnIndexes);
  const columnName = cells.find(
    (cell, index) => usedIndexes.includes(index) && keys.lastIndexOf(getHeaderKey(cell)) !== index,
  );
  return columnName === undefined
    ? null
    : { cause: 'duplicateColumn', columnName: columnName.trim() };
}

export function getIgnoredColumnNames({ cells, columnIndexes }: CsvHeader): string[] {
  const usedIndexes = Object.values(columnIndexes);
  return cells
    .map((cell) => cell.trim())
    .filter((name, index) => name !== '' && !usedIndexes.includes(index));
}

function getMissingColumnNames(columnIndexes: ColumnIndexes): string[] {
  return REQUIRED_FIELDS.filter((field) => columnIndexes[field] === undefined).map(getColumnName);
}
