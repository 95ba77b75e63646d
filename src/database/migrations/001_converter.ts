export const CONVERTER_MIGRATION = `
  CREATE TABLE documents (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE rates (
    assetCode TEXT PRIMARY KEY,
    unitsPerUsd TEXT NOT NULL,
    publishedAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE analyticsEvents (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    occurredAt TEXT NOT NULL
  ) STRICT;
`;
