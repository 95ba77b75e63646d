export const ALERTS_MIGRATION = `
  CREATE TABLE alerts (
    entryOrder INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    serverId TEXT,
    base TEXT NOT NULL,
    quote TEXT NOT NULL,
    type TEXT NOT NULL,
    targetRate TEXT,
    direction TEXT,
    thresholdPct TEXT,
    timeOfDay TEXT,
    state TEXT NOT NULL,
    pauseReason TEXT,
    refRate TEXT,
    lastFiredAt TEXT,
    isTargetPassed INTEGER NOT NULL DEFAULT 0,
    pendingChange TEXT,
    syncError TEXT
  ) STRICT;
`;
