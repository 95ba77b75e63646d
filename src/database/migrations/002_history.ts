export const HISTORY_MIGRATION = `
  CREATE TABLE closes (
    assetCode TEXT NOT NULL,
    date TEXT NOT NULL,
    close TEXT NOT NULL,
    PRIMARY KEY (assetCode, date)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE closeCoverages (
    assetCode TEXT PRIMARY KEY,
    startDate TEXT NOT NULL,
    lastCloseDate TEXT,
    fetchedAt TEXT NOT NULL,
    expiresAt TEXT NOT NULL
  ) STRICT;
`;
