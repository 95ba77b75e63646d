export const PORTFOLIOS_MIGRATION = `
  CREATE TABLE portfolios (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    displayCurrency TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    sortOrder INTEGER NOT NULL,
    revision INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE purchases (
    entryOrder INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    portfolioId TEXT NOT NULL REFERENCES portfolios (id) ON DELETE CASCADE,
    assetCode TEXT NOT NULL,
    quantity TEXT NOT NULL,
    unitPrice TEXT NOT NULL,
    priceCurrency TEXT NOT NULL,
    date TEXT NOT NULL,
    fee TEXT,
    note TEXT
  ) STRICT;

  CREATE INDEX portfoliosBySortOrder ON portfolios (sortOrder);
  CREATE INDEX purchasesByPortfolio ON purchases (portfolioId);
`;
