import { Decimal } from '../domain/money/decimal';
import type { PublishedRate, RateSnapshot } from '../domain/rates/rateSnapshot';
import { saveDocument } from './documentRepository';
import type { AppDatabase } from './schema';

export const REFRESH_TIME_KEY = 'lastRefreshAt';

export interface RateRow {
  assetCode: string;
  unitsPerUsd: string;
  publishedAt: string;
}

export interface RateTables {
  rates: RateRow;
}

export function deserializeSnapshot(rows: RateRow[], lastRefreshAt: Date): RateSnapshot {
  const snapshot: RateSnapshot = { ratesPerUsd: {}, publishedAtByCode: {}, lastRefreshAt };
  for (const row of rows) {
    snapshot.ratesPerUsd[row.assetCode] = new Decimal(row.unitsPerUsd);
    snapshot.publishedAtByCode[row.assetCode] = new Date(row.publishedAt);
  }
  return snapshot;
}

/**
 * Stores `rates` and returns the resulting snapshot, in which an asset missing from `rates` keeps
 * its previous rate and publication time.
 */
export function saveRates(
  database: AppDatabase,
  rates: PublishedRate[],
  refreshTime: Date,
): Promise<RateSnapshot> {
  const rows = rates.map(({ assetCode, unitsPerUsd, publishedAt }) => ({
    assetCode,
    unitsPerUsd: unitsPerUsd.toFixed(),
    publishedAt: publishedAt.toISOString(),
  }));
  return database.transaction().execute(async (transaction) => {
    await transaction.replaceInto('rates').values(rows).execute();
    await saveDocument(transaction, REFRESH_TIME_KEY, refreshTime);
    const storedRows = await transaction.selectFrom('rates').selectAll().execute();
    return deserializeSnapshot(storedRows, refreshTime);
  });
}
