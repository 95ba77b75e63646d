import type { Decimal } from '../money/decimal';
import { getPortfolioNameError, normalizePortfolioName } from '../portfolio/portfolioName';
import { getNoteError, getPriceError, getQuantityError } from '../portfolio/validatePurchase';
import { createDateParser } from './cells/dateColumn';
import { createNumberParser, type NumberColumn, type NumberParser } from './cells/numberColumn';
import { removeNullCharacters } from './cells/removeNullCharacters';
import { IMPORT_FIELDS } from './columns';
import type { CellCause, ImportField, ImportRow, ParseOptions } from './importTypes';
import { memoizeByText } from './memoizeByText';
import { getColumnCells, type Table, type TableRow } from './table';

/** A withdrawal reduces a holding as a sale does. */
const SALE_SIDE_PATTERN = /^\s*(?:[sv]\s*$|sell|sale|sold|withdr|venta|vend|retir|прода|вывод)/i;

interface CellError {
  field: ImportField;
  cause: CellCause;
}

/** Returns a function that parses one row of `table`, or names its first invalid cell. */
export function createRowParser(
  table: Table,
  { assetCodes, currentDate }: ParseOptions,
): (row: TableRow, rowNumber: number) => ImportRow | CellError {
  const { decodeText } = table;
  const indexes = getCellIndexes(table);
  const hasSideColumn = table.columnIndexes.side !== undefined;
  const parseQuantity = createAmountParser(table, 'quantity', getQuantityError);
  const parseUnitPrice = createAmountParser(table, 'unitPrice', getPriceError);
  const parseFee = createAmountParser(table, 'fee', getPriceError);
  // Unlike quantities and prices, fees repeat.
  const getFeeParser = memoizeByText((code) => memoizeByText((cell) => parseFee(cell, code)));
  const parseDate = createDateParser(() => getColumnCells(table, 'date'), currentDate);
  const parseName = memoizeByText((cell) => {
    const name = normalizePortfolioName(decodeText(removeNullCharacters(cell)));
    return getPortfolioNameError(name) === null ? name : null;
  });
  const parseCode = memoizeByText((cell) => {
    const code = cell.trim().toUpperCase();
    return assetCodes.has(code) ? code : null;
  });

  return (row, rowNumber) => {
    const portfolioName = parseName(row[indexes.portfolioName] ?? '');
    if (portfolioName === null) return { field: 'portfolioName', cause: 'tooLong' };

    const assetCode = parseCode(row[indexes.assetCode] ?? '');
    if (assetCode === null) return { field: 'assetCode', cause: 'unknownAsset' };

    let quantity = parseQuantity(row[indexes.quantity] ?? '', assetCode);
    if (typeof quantity === 'string') return { field: 'quantity', cause: quantity };
    if (hasSideColumn) quantity = applySide(quantity, row[indexes.side] ?? '');

    const priceCurrency = parseCode(row[indexes.priceCurrency] ?? '');
    if (priceCurrency === null) return { field: 'priceCurrency', cause: 'unknownAsset' };

    const unitPrice = parseUnitPrice(row[indexes.unitPrice] ?? '', priceCurrency);
    if (typeof unitPrice === 'string') return { field: 'unitPrice', cause: unitPrice };

    const parsedDate = parseDate(row[indexes.date] ?? '');
    if (typeof parsedDate === 'string') return { field: 'date', cause: parsedDate };

    const noteCell = row[indexes.note];
    const note = (noteCell && decodeText(removeNullCharacters(noteCell))) || undefined;
    const noteError = note && getNoteError(note);
    if (noteError) return { field: 'note', cause: noteError };

    const feeCell = row[indexes.fee]?.trim();
    const fee = feeCell && !isDash(feeCell) ? getFeeParser(priceCurrency)(feeCell) : undefined;
    if (typeof fee === 'string') return { field: 'fee', cause: fee };

    const feeCurrencyCell = fee && !fee.isZero() && row[indexes.feeCurrency]?.trim();
    if (feeCurrencyCell && parseCode(feeCurrencyCell) !== priceCurrency) {
      return { field: 'feeCurrency', cause: 'currencyMismatch' };
    }

    return {
      rowNumber,
      portfolioName,
      assetCode,
      quantity,
      unitPrice,
      priceCurrency,
      date: parsedDate.date,
      note,
      fee,
    };
  };
}

/** A field without a column gets the index after the last column, where a cell is at most blank. */
function getCellIndexes({ columnIndexes, columnCount }: Table): Record<ImportField, number> {
  const entries = IMPORT_FIELDS.map((field) => [field, columnIndexes[field] ?? columnCount]);
  return Object.fromEntries(entries) as Record<ImportField, number>;
}

function createAmountParser(
  table: Table,
  field: ImportField,
  getRangeError: NumberColumn['getRangeError'],
): NumberParser {
  return createNumberParser({
    getCells: () => getColumnCells(table, field),
    isLoneDotDecimal: table.isLoneDotDecimal,
    getRangeError,
  });
}

function applySide(quantity: Decimal, sideCell: string): Decimal {
  return SALE_SIDE_PATTERN.test(sideCell) ? quantity.abs().negated() : quantity;
}

function isDash(cell: string): boolean {
  return cell === '-' || cell === '—';
}
