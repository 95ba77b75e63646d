import type { CalendarDate } from '../time/calendarDate';
import { exportPortfolios, type PortfolioWithPurchases } from './exportPortfolios';
import {
  countRows,
  type ExportFile,
  type FileFormat,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from './importTypes';
import { splitPortfolios } from './splitPortfolios';

const IMPORT_LIMITS = { rowCount: MAX_IMPORT_ROW_COUNT, byteCount: MAX_IMPORT_BYTE_COUNT };
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

export interface ExportRequest {
  format: FileFormat;
  /** In display order. */
  portfolios: readonly PortfolioWithPurchases[];
  currentDate: CalendarDate;
}

/**
 * Returns one file or, beyond `limits`, several numbered parts. Appending the parts in order
 * restores every purchase.
 */
export function createExportFiles(
  { format, portfolios, currentDate }: ExportRequest,
  limits = IMPORT_LIMITS,
): ExportFile[] {
  function formatParts(part: readonly PortfolioWithPurchases[]): string[] {
    if (countRows(part) <= limits.rowCount) {
      const purchases = part.flatMap((portfolio) => portfolio.purchases);
      const text = exportPortfolios(format, part, purchases);
      if (new TextEncoder().encode(text).length <= limits.byteCount) return [text];
    }
    return splitPortfolios(part).flatMap(formatParts);
  }

  const texts = formatParts(getExportablePortfolios(format, portfolios));
  // Only letters and digits of a portfolio's name are valid in a file name on every system.
  const nameWords = portfolios.length === 1 ? portfolios[0]!.name.match(WORD_PATTERN) : null;
  const baseName = ['kurso', ...(nameWords ?? []), currentDate].join('-');
  return texts.map((text, index) => {
    const partSuffix = texts.length > 1 ? `-part-${index + 1}-of-${texts.length}` : '';
    return { name: `${baseName}${partSuffix}.${format}`, format, text };
  });
}

/** CSV has one row per purchase, so it cannot hold an empty portfolio. */
export function getExportablePortfolios<Item extends Pick<PortfolioWithPurchases, 'purchases'>>(
  format: FileFormat,
  portfolios: readonly Item[],
): Item[] {
  return portfolios.filter(({ purchases }) => format === 'json' || purchases.length > 0);
}
