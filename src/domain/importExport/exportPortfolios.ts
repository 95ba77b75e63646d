import Papa from 'papaparse';
import type { Decimal } from '../money/decimal';
import { groupBy } from '../portfolio/groupBy';
import type { Portfolio, Purchase } from '../portfolio/purchase';
import { AMBIGUOUS_DIGITS_PATTERN } from './cells/numberColumn';
import { escapeText } from './cells/spreadsheetText';
import { getColumnName, REQUIRED_FIELDS } from './columns';
import type { FileFormat, ImportField } from './importTypes';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

export interface PortfolioWithPurchases extends Portfolio {
  /** In entry order. */
  purchases: readonly Purchase[];
}

/**
 * Returns the text of a file with `portfolios` and their purchases, to be written as UTF-8.
 * `purchases` are in entry order, locked ones included; those of other portfolios are ignored.
 */
export function exportPortfolios(
  format: FileFormat,
  portfolios: readonly Portfolio[],
  purchases: readonly Purchase[],
): string {
  const purchasesById = groupBy(purchases, (purchase) => purchase.portfolioId);
  const sortedPortfolios = portfolios
    .map((portfolio) => ({ ...portfolio, purchases: purchasesById.get(portfolio.id) ?? [] }))
    .sort((first, second) => first.sortOrder - second.sortOrder);
  return format === 'csv' ? formatCsv(sortedPortfolios) : formatJson(sortedPortfolios);
}

function formatCsv(portfolios: PortfolioWithPurchases[]): string {
  const hasFee = portfolios.some(({ purchases }) => purchases.some(({ fee }) => fee));
  const fields: ImportField[] = [...REQUIRED_FIELDS, 'note'];
  if (hasFee) fields.push('fee');

  const rows = portfolios.flatMap(({ name, purchases }) => {
    const nameCell = escapeText(name);
    return purchases.map((purchase) =>
      [
        nameCell,
        purchase.assetCode,
        formatAmountCell(purchase.quantity),
        formatAmountCell(purchase.unitPrice),
        purchase.priceCurrency,
        purchase.date,
        purchase.note && escapeText(purchase.note),
        purchase.fee && formatAmountCell(purchase.fee),
      ].slice(0, fields.length),
    );
  });
  return `${BYTE_ORDER_MARK}${Papa.unparse([fields.map(getColumnName), ...rows])}\r\n`;
}

/** Writes 1.125 as `1.1250`, because a spreadsheet set to Spain reads `1.125` as 1125. */
function formatAmountCell(amount: Decimal): string {
  const text = amount.toFixed();
  return AMBIGUOUS_DIGITS_PATTERN.test(text) ? `${text}0` : text;
}

/** Amounts are strings, because most JSON readers round a number to 15 digits. */
function formatJson(portfolios: PortfolioWithPurchases[]): string {
  const records = portfolios.map(({ name, displayCurrency, createdAt, purchases }) => ({
    name,
    displayCurrency,
    createdAt: createdAt.toISOString(),
    purchases: purchases.map((purchase) => ({
      assetCode: purchase.assetCode,
      quantity: purchase.quantity.toFixed(),
      unitPrice: purchase.unitPrice.toFixed(),
      priceCurrency: purchase.priceCurrency,
      date: purchase.date,
      note: purchase.note,
      fee: purchase.fee?.toFixed(),
    })),
  }));
  return `${JSON.stringify(records, null, 2)}\n`;
}
