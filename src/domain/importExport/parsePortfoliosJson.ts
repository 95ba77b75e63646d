import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { getPortfolioNameError, normalizePortfolioName } from '../portfolio/portfolioName';
import { removeNullCharacters } from './cells/removeNullCharacters';
import { findColumnIndexes, getHeaderKey, IMPORT_FIELDS } from './columns';
import {
  countRows,
  createFailedFile,
  type FilePortfolio,
  MAX_IMPORT_ROW_COUNT,
  type ParsedFile,
  type ParseOptions,
} from './importTypes';
import { memoizeByText } from './memoizeByText';
import { parseRows } from './parseRows';
import type { Table, TableRow } from './table';

type JsonObject = Record<string, unknown>;

interface JsonPortfolio {
  portfolio: FilePortfolio;
  purchases: unknown[];
}

// A property whose number has more digits than a double holds. The first character class excludes
// what precedes an opening or an escaped quote, so text inside a string never matches.
const LONG_NUMBER_PATTERN = /([^\s\\:,[{]"\s*:\s*)(-?[\d.]{16,}(?:[eE][-+]?\d+)?)/g;

/** Parses and validates a JSON array of portfolios. */
export function parsePortfoliosJson(text: string, options: ParseOptions): ParsedFile {
  let root: unknown;
  try {
    root = JSON.parse(text.replace(LONG_NUMBER_PATTERN, '$1"$2"'));
  } catch {
    return createFailedFile({ cause: 'invalidJson' });
  }

  const entries: JsonPortfolio[] = [];
  for (const value of [getProperty(root, 'portfolios') ?? root].flat()) {
    const entry = readPortfolio(value, options.assetCodes);
    if (entry === null) {
      return createFailedFile({ cause: 'invalidPortfolio', portfolioNumber: entries.length + 1 });
    }
    entries.push(entry);
  }

  const rowCount = countRows(entries);
  if (rowCount > MAX_IMPORT_ROW_COUNT) return createFailedFile({ cause: 'tooManyRows' });
  if (rowCount === 0) return createFailedFile({ cause: 'empty' });

  return {
    format: 'json',
    ...parseRows(createTable(entries), options),
    portfolios: entries.map((entry) => entry.portfolio),
    ignoredColumnNames: [],
    fileError: null,
  };
}

/** A portfolio without a `purchases` array is invalid, not empty: a replace would clear it. */
function readPortfolio(value: unknown, assetCodes: ReadonlySet<string>): JsonPortfolio | null {
  const purchases = getProperty(value, 'purchases');
  if (!Array.isArray(purchases)) return null;

  const name = normalizePortfolioName(removeNullCharacters(formatCell(getProperty(value, 'name'))));
  const isEmpty = purchases.length === 0;
  // Otherwise the rejected purchases report an invalid name.
  if (isEmpty && getPortfolioNameError(name) !== null) return null;

  const currencyCode = formatCell(getProperty(value, 'displaycurrency')).trim().toUpperCase();
  const createdAt = parseISO(formatCell(getProperty(value, 'createdat')));
  const portfolio = {
    name,
    displayCurrency: assetCodes.has(currencyCode) ? currencyCode : undefined,
    createdAt: isValid(createdAt) ? createdAt : undefined,
    isEmpty,
  };
  return { portfolio, purchases };
}

/** Returns one row per purchase, with its cells in the order of `IMPORT_FIELDS`. */
function createTable(entries: JsonPortfolio[]): Table {
  const getFieldKeys = memoizeByText((joinedKeys) => {
    const keys = joinedKeys.split('\0');
    const columnIndexes = findColumnIndexes(keys);
    return IMPORT_FIELDS.map((field) => keys[columnIndexes[field] ?? -1]);
  });

  const nameIndex = IMPORT_FIELDS.indexOf('portfolioName');
  const rows: TableRow[] = [];
  for (const { portfolio, purchases } of entries) {
    for (const value of purchases) {
      const purchase = isJsonObject(value) ? value : {};
      const cells = getFieldKeys(Object.keys(purchase).join('\0')).map((key) =>
        key === undefined ? '' : formatCell(purchase[key]),
      );
      cells[nameIndex] = portfolio.name;
      rows.push(cells);
    }
  }

  return {
    rows,
    firstRowNumber: 1,
    isPurchaseRow: () => true,
    columnIndexes: Object.fromEntries(IMPORT_FIELDS.map((field, index) => [field, index])),
    columnCount: IMPORT_FIELDS.length,
    isLoneDotDecimal: true,
    decodeText: (cell) => cell,
  };
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Returns the property of `value` for whose name `getHeaderKey` returns `headerKey`. */
function getProperty(value: unknown, headerKey: string): unknown {
  if (!isJsonObject(value)) return undefined;
  return Object.entries(value).find(([key]) => getHeaderKey(key) === headerKey)?.[1];
}

function formatCell(value: unknown): string {
  if (typeof value === 'string') return value;
  return value === undefined || value === null ? '' : JSON.stringify(value);
}
