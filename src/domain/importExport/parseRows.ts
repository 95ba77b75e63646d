import type { Decimal } from '../money/decimal';
import { getPortfolioNameError, normalizePortfolioName } from '../portfolio/portfolioName';
import { getNoteError, getPriceError, getQuantityError } from '../portfolio/validatePurchase';
import { createDateParser } from './cells/dateColumn';
import { createNumberParser, type NumberColumn, type NumberParser } from './cells/numberColumn';
import type {
  CellCause,
  ImportField,
  ImportRow,
  ParsedRows,
  ParseOptions,
  RejectedRow,
} from './importTypes';
import { memoizeByText } from './memoizeByText';
import { findExtraCell, getCell, type Table, type TableRow } from './table';

const SALE_SIDE_PATTERN = /^\s*(?:s\s*$|sell|sale|sold|venta|vend|прода)/i;

/** Validates each row of `table`. A rejected row reports its first invalid cell. */
export function parseRows(table: Table, options: ParseOptions): ParsedRows {
  const parseRow = createRowParser(table, options);
  const validRows: ImportRow[] = [];
  const rejectedRows: RejectedRow[] = [];
  for (const row of table.rows) {
    const extraCell = findExtraCell(row, table);
    if (extraCell !== null) {
      rejectedRows.push({ rowNumber: row.rowNumber, cause: 'extraCell', value: extraCell.trim() });
      continue;
    }
    const result = parseRow(row);
    if ('cause' in result) rejectedRows.push(result);
    else validRows.push(result);
  }
  return { validRows, rejectedRows };
}

function createRowParser(
  { rows, columnIndexes: indexes, isLoneDotDecimal, decodeText }: Table,
  { assetCodes, currentDate }: ParseOptions,
): (row: TableRow) => ImportRow | RejectedRow {
  function getColumnCells(field: ImportField): string[] {
    return rows.map((row) => getCell(row, indexes[field]));
  }

  function createParser(
    field: ImportField,
    getRangeError: NumberColumn['getRangeError'],
  ): NumberParser {
    return createNumberParser({
      getCells: () => getColumnCells(field),
      isLoneDotDecimal,
      getRangeError,
    });
  }

  function rejectRow(row: TableRow, field: ImportField, cause: CellCause): RejectedRow {
    const value = getCell(row, indexes[field]).trim();
    return { rowNumber: row.rowNumber, cause: value === '' ? 'missing' : cause, field, value };
  }

  const parseQuantity = createParser('quantity', getQuantityError);
  const parseUnitPrice = createParser('unitPrice', getPriceError);
  const parseFee = createParser('fee', getPriceError);
  const parseDate = createDateParser(() => getColumnCells('date'), currentDate);
  const parseName = memoizeByText((cell) => {
    const name = normalizePortfolioName(decodeText(cell));
    return getPortfolioNameError(name) === null ? name : null;
  });
  const parseCode = memoizeByText((cell) => {
    const code = cell.trim().toUpperCase();
    return assetCodes.has(code) ? code : null;
  });

  return (row) => {
    const portfolioName = parseName(getCell(row, indexes.portfolioName));
    if (portfolioName === null) return rejectRow(row, 'portfolioName', 'tooLong');

    const assetCode = parseCode(getCell(row, indexes.assetCode));
    if (assetCode === null) return rejectRow(row, 'assetCode', 'unknownAsset');

    let quantity = parseQuantity(getCell(row, indexes.quantity), assetCode);
    if (typeof quantity === 'string') return rejectRow(row, 'quantity', quantity);
    if (indexes.side !== undefined) quantity = applySide(quantity, getCell(row, indexes.side));

    const priceCurrency = parseCode(getCell(row, indexes.priceCurrency));
    if (priceCurrency === null) return rejectRow(row, 'priceCurrency', 'unknownAsset');

    const unitPrice = parseUnitPrice(getCell(row, indexes.unitPrice), priceCurrency);
    if (typeof unitPrice === 'string') return rejectRow(row, 'unitPrice', unitPrice);

    const parsedDate = parseDate(getCell(row, indexes.date));
    if (typeof parsedDate === 'string') return rejectRow(row, 'date', parsedDate);

    const noteCell = getCell(row, indexes.note);
    const note = (noteCell && decodeText(noteCell)) || undefined;
    const noteError = note && getNoteError(note);
    if (noteError) return rejectRow(row, 'note', noteError);

    const feeCell = getCell(row, indexes.fee).trim();
    const fee = isBlankFee(feeCell) ? undefined : parseFee(feeCell, priceCurrency);
    if (typeof fee === 'string') return rejectRow(row, 'fee', fee);

    const feeCurrencyCell = fee && !fee.isZero() ? getCell(row, indexes.feeCurrency).trim() : '';
    if (feeCurrencyCell !== '' && parseCode(feeCurrencyCell) !== priceCurrency) {
      return rejectRow(row, 'feeCurrency', 'currencyMismatch');
    }

    const { rowNumber } = row;
    const { date } = parsedDate;
    return {
      rowNumber,
      portfolioName,
      assetCode,
      quantity,
      unitPrice,
      priceCurrency,
      date,
      note,
      fee,
    };
  };
}

function applySide(quantity: Decimal, sideCell: string): Decimal {
  return SALE_SIDE_PATTERN.test(sideCell) ? quantity.abs().negated() : quantity;
}

function isBlankFee(cell: string): boolean {
  return cell === '' || cell === '-' || cell === '—';
}
