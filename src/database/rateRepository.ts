import { Decimal } from '../domain/money/decimal';
import type { PublishedRate, RateSnapshot } from '../domain/rates/rateSnapshot';
import { loadDocument, saveDocument } from './documentRepository';
import type { AppDatabase } from './schema';

const REFRESH_TIME_KEY = 'lastRefreshAt';

export interface RateTables {
  rates: { assetCode: string; unitsPerUsd: string; publishedAt: string };
}

export async function loadSnapshot(database: AppDatabase): Promise<RateSnapshot | null> {
  const refreshTime = await loadDocument<string>(database, REFRESH_TIME_KEY);
  if (refreshTime === undefined) return null;

  const snapshot: RateSnapshot = {
    ratesPerUsd: {},
    publishedAtByCode: {},
    lastRefreshAt: new Date(refreshTime),
  };
  for (const row of await database.selectFrom('rates').selectAll().execute()) {
    snapshot.ratesPerUsd[row.assetCode] = new Decimal(row.unitsPerUsd);
    snapshot.publishedAtByCode[row.assetCode] = new Date(row.publishedAt);
  }
  return snapshot;
}

/** Stores `rates`. An asset missing from them keeps its previous rate and publication time. */
export async function saveRates(
  database: AppDatabase,
  rates: PublishedRate[],
  refreshTime: Date,
): Promise<void> {
  const rows = rates.map(({ assetCode, unitsPerUsd, publishedAt }) => ({
    assetCode,
    unitsPerUsd: unitsPerUsd.toFixed(),
    publishedAt: publishedAt.toISOString(),
  }));
  await database.transaction().execute(async (transaction) => {
    await transaction.replaceInto('rates').values(rows).execute();
    await saveDocument(transaction, REFRESH_TIME_KEY, refreshTime);
  });
}
