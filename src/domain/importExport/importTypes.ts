import type { Decimal } from '../money/decimal';
import type { Purchase } from '../portfolio/purchase';
import type {
  DateError,
  NoteError,
  PriceError,
  QuantityError,
} from '../portfolio/validatePurchase';
import type { CalendarDate } from '../time/calendarDate';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 50_000;

export type FileFormat = 'csv' | 'json';

export interface ExportFile {
  name: string;
  format: FileFormat;
  /** To be written as UTF-8. */
  text: string;
}

export interface ParseOptions {
  /** Every code of the catalogue, locked or not. */
  assetCodes: ReadonlySet<string>;
  /** The device's local date. */
  currentDate: CalendarDate;
}

export type PurchaseFields = Omit<Purchase, 'id' | 'portfolioId'>;

export interface ImportRow extends PurchaseFields {
  portfolioName: string;
  /** In CSV, the row number that a spreadsheet shows. In JSON, the purchase's number in the file. */
  rowNumber: number;
}

/** `side` and `feeCurrency` are not stored, but change the meaning of a quantity or a fee. */
export type ImportField = keyof PurchaseFields | 'portfolioName' | 'side' | 'feeCurrency';

export type CellCause =
  | QuantityError
  | PriceError
  | DateError
  | NoteError
  | 'missing'
  | 'unknownAsset'
  /** A number or date has two readings, and its column does not decide between them. */
  | 'ambiguous'
  /** An amount is written in another currency than the row names for it. */
  | 'currencyMismatch';

export type RejectedRow = { rowNumber: number; value: string } & (
  | { cause: CellCause; field: ImportField }
  /** The row has more cells than the header; `value` is the extra one. */
  | { cause: 'extraCell' }
  /** `availableQuantity` is the quantity held on `date`, less what later stored sales need. */
  | { cause: 'oversell'; assetCode: string; date: CalendarDate; availableQuantity: Decimal }
);

export type FileError =
  | { cause: 'tooLarge' | 'tooManyRows' | 'empty' | 'pdf' | 'workbook' | 'notUtf8' | 'invalidJson' }
  | { cause: 'missingColumns'; columnNames: string[] }
  | { cause: 'duplicateColumn'; columnName: string }
  /** A malformed quote makes the boundaries of all later rows unreliable. */
  | { cause: 'invalidQuote'; rowNumber: number }
  /** An element of the JSON array is not an object with a name and a list of purchases. */
  | { cause: 'invalidPortfolio'; portfolioNumber: number };

export interface FilePortfolio {
  name: string;
  displayCurrency?: string;
  createdAt?: Date;
  /** True if the file lists the portfolio with no purchases, valid or rejected. */
  isEmpty: boolean;
}

export interface ParsedRows {
  validRows: ImportRow[];
  rejectedRows: RejectedRow[];
}

export interface ParsedFile extends ParsedRows {
  /** Absent if `fileError` is set. */
  format?: FileFormat;
  /** In file order. Two entries may name the same portfolio. */
  portfolios: FilePortfolio[];
  /** The CSV headers that name no field. */
  ignoredColumnNames: string[];
  /** If set, nothing can be imported and every list is empty. */
  fileError: FileError | null;
}

export function createFailedFile(fileError: FileError): ParsedFile {
  return { validRows: [], rejectedRows: [], portfolios: [], ignoredColumnNames: [], fileError };
}

/** An empty portfolio counts as one row, so `MAX_IMPORT_ROW_COUNT` bounds portfolios too. */
export function countRows(portfolios: readonly { purchases: readonly unknown[] }[]): number {
  return portfolios.reduce((sum, { purchases }) => sum + (purchases.length || 1), 0);
}
