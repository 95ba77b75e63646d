/** The triggers delete an import's undo data as soon as one of its portfolios changes. */
export const IMPORT_UNDO_MIGRATION = `
  CREATE TABLE imports (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    importedAt TEXT NOT NULL,
    insertedCount INTEGER NOT NULL,
    deletedCount INTEGER NOT NULL,
    previousEntryOrder INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE importedPortfolios (
    portfolioId TEXT PRIMARY KEY,
    importId TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('new', 'stored'))
  ) STRICT;

  CREATE TABLE replacedPurchases (
    entryOrder INTEGER PRIMARY KEY,
    importId TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
    id TEXT NOT NULL,
    portfolioId TEXT NOT NULL,
    assetCode TEXT NOT NULL,
    quantity TEXT NOT NULL,
    unitPrice TEXT NOT NULL,
    priceCurrency TEXT NOT NULL,
    date TEXT NOT NULL,
    fee TEXT,
    note TEXT
  ) STRICT;

  CREATE TRIGGER expireImportOnPortfolioUpdate AFTER UPDATE OF revision ON portfolios BEGIN
    DELETE FROM imports
    WHERE id = (SELECT importId FROM importedPortfolios WHERE portfolioId = OLD.id);
  END;

  CREATE TRIGGER expireImportOnPortfolioDelete AFTER DELETE ON portfolios BEGIN
    DELETE FROM imports
    WHERE id = (SELECT importId FROM importedPortfolios WHERE portfolioId = OLD.id);
  END;
`;
