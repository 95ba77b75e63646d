import type { TFunction } from 'i18next';
import { getColumnName, REQUIRED_FIELDS } from '../../domain/importExport/columns';
import {
  type FileError,
  type FileFormat,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type RejectedRow,
} from '../../domain/importExport/importTypes';
import { MAX_NOTE_LENGTH, MAX_PORTFOLIO_NAME_LENGTH } from '../../domain/portfolio/purchase';
import { MAX_PURCHASE_DECIMALS, MIN_PURCHASE_DATE } from '../../domain/portfolio/validatePurchase';
import type { Formatter } from '../../providers/formatter';
import { truncateText } from './truncateText';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_QUOTED_LENGTH = 40;

export interface ErrorText {
  title: string;
  message: string;
}

export function describeFileError(error: FileError, t: TFunction): ErrorText {
  return {
    title: t(`importExport.fileErrors.${error.cause}.title`),
    message: t(`importExport.fileErrors.${error.cause}.message`, {
      ...error,
      columnNames:
        error.cause === 'missingColumns' ? translateColumnNames(error.columnNames, t) : '',
      maxMegabytes: MAX_IMPORT_BYTE_COUNT / BYTES_PER_MEGABYTE,
      maxRowCount: MAX_IMPORT_ROW_COUNT,
    }),
  };
}

/** Each required field's label is also an accepted header. */
function translateColumnNames(columnNames: string[], t: TFunction): string {
  return REQUIRED_FIELDS.filter((field) => columnNames.includes(getColumnName(field)))
    .map((field) => t(`importExport.fields.${field}`))
    .join(', ');
}

export function describeRejectedRow(
  row: RejectedRow,
  format: FileFormat,
  t: TFunction,
  formatter: Formatter,
): ErrorText {
  const position = t(`importExport.rowPosition.${format}`, { number: row.rowNumber });
  return {
    title: 'field' in row ? `${position} · ${t(`importExport.fields.${row.field}`)}` : position,
    message: describeRowCause(row, t, formatter),
  };
}

function describeRowCause(row: RejectedRow, t: TFunction, formatter: Formatter): string {
  const value = truncateText(row.value, MAX_QUOTED_LENGTH);
  switch (row.cause) {
    case 'invalid':
    case 'ambiguous': {
      const valueType = row.field === 'date' ? 'Date' : 'Number';
      return t(`importExport.rowErrors.${row.cause}${valueType}`, { value });
    }
    case 'tooLong': {
      const maxLength = row.field === 'note' ? MAX_NOTE_LENGTH : MAX_PORTFOLIO_NAME_LENGTH;
      return t('importExport.rowErrors.tooLong', { maxLength });
    }
    case 'tooManyDecimals':
      return t('importExport.rowErrors.tooManyDecimals', { maxDecimals: MAX_PURCHASE_DECIMALS });
    case 'tooEarly':
      return t('importExport.rowErrors.tooEarly', {
        value,
        minDate: formatter.formatDate(MIN_PURCHASE_DATE),
      });
    case 'oversell':
      return t('importExport.rowErrors.oversell', {
        quantity: `${formatter.formatQuantity(row.availableQuantity)} ${row.assetCode}`,
        date: formatter.formatDate(row.date),
      });
    default:
      return t(`importExport.rowErrors.${row.cause}`, { value });
  }
}
