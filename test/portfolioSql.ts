const DEFAULT_PURCHASE = {
  assetCode: 'BTC',
  quantity: '1',
  unitPrice: '60000',
  priceCurrency: 'USD',
  date: '2026-12-01',
};

function createInsertSql(tableName, row) {
  const entries = Object.entries(row).filter(([, value]) => value !== undefined);
  const names = entries.map(([name]) => name);
  const values = entries.map(([, value]) => `'${String(value).replaceAll("'", "''")}'`);
  return `INSERT INTO ${tableName} (${names}) VALUES (${values});`;
}

/**
 * Returns the `setupSql` that stores `portfolios`, each `{ name, displayCurrency, purchases }`.
 * The ids are `portfolio-1` and `portfolio-1-purchase-1` onward. A purchase overrides fields of
 * `DEFAULT_PURCHASE`.
 */
export function createPortfolioSql(portfolios) {
  return portfolios
    .flatMap(({ purchases = [], ...fields }, sortOrder) => {
      const portfolio = {
        id: `portfolio-${sortOrder + 1}`,
        name: 'Savings',
        displayCurrency: 'USD',
        createdAt: '2026-01-01T00:00:00.000Z',
        sortOrder,
        ...fields,
      };
      const purchaseRows = purchases.map((purchase, index) => ({
        id: `${portfolio.id}-purchase-${index + 1}`,
        portfolioId: portfolio.id,
        ...DEFAULT_PURCHASE,
        ...purchase,
      }));
      return [
        createInsertSql('portfolios', portfolio),
        ...purchaseRows.map((row) => createInsertSql('purchases', row)),
      ];
    })
    .join('');
}

/** Makes every later insert of a purchase fail, as on a full disk. */
export const FAIL_PURCHASE_INSERTS_SQL = `
  CREATE TRIGGER failPurchaseInserts BEFORE INSERT ON purchases
  BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END;`;
