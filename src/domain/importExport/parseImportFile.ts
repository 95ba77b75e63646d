import {
  createFailedFile,
  MAX_IMPORT_BYTE_COUNT,
  type ParsedFile,
  type ParseOptions,
} from './importTypes';
import { parsePortfoliosJson } from './parsePortfoliosJson';
import { parsePurchasesCsv } from './parsePurchasesCsv';

const UNSUPPORTED_FORMATS = [
  { cause: 'pdf', signature: '%PDF-' },
  // A ZIP archive: .xlsx, .ods or .numbers.
  { cause: 'workbook', signature: 'PK\x03\x04' },
  // A compound file: .xls.
  { cause: 'workbook', signature: '\xd0\xcf\x11\xe0' },
] as const;
const MAX_SIGNATURE_LENGTH = 5;

// An opening bracket, other than that of a CSV title such as `[Draft] Purchases`, or a `purchases`
// property after stray leading text.
const JSON_START_PATTERN = /^\s*(?:\{|\[\s*(?:[{[\]"]|$))|^[^]{0,1000}"purchases"\s*:/;

/** Parses a picked file by its content: pickers report unreliable names and MIME types. */
export function parseImportFile(bytes: Uint8Array, options: ParseOptions): ParsedFile {
  if (bytes.length > MAX_IMPORT_BYTE_COUNT) return createFailedFile({ cause: 'tooLarge' });

  const prefix = String.fromCharCode(...bytes.subarray(0, MAX_SIGNATURE_LENGTH));
  const format = UNSUPPORTED_FORMATS.find(({ signature }) => prefix.startsWith(signature));
  if (format) return createFailedFile({ cause: format.cause });

  let text: string;
  try {
    // On Hermes this is Expo's TextDecoder, which implements `fatal` and removes a BOM.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return createFailedFile({ cause: 'notUtf8' });
  }

  if (!/\S/.test(text)) return createFailedFile({ cause: 'empty' });
  return JSON_START_PATTERN.test(text)
    ? parsePortfoliosJson(text, options)
    : parsePurchasesCsv(text, options);
}
