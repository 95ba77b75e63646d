import { sql } from 'kysely';
import { type Close, type ClosesByAssetCode, mergeCloses } from '../domain/history/close';
import type { CloseCoverage } from '../domain/history/closeCoverage';
import type { CloseDates, CloseRange, CloseRequest } from '../domain/history/closeRequest';
import type { AppDatabase } from './schema';

export interface CloseTables {
  closes: { assetCode: string; date: string; close: string };
  closeCoverages: {
    assetCode: string;
    startDate: string;
    lastCloseDate: string | null;
    fetchedAt: string;
    expiresAt: string;
  };
}

/** Reads the cached closes that `request` selects, and no others. */
export async function loadCloses(
  database: AppDatabase,
  { ranges = [], dates = [] }: CloseRequest,
): Promise<ClosesByAssetCode> {
  const closesByAssetCode: ClosesByAssetCode = {};

  function addCloses(assetCode: string, closes: Close[]): void {
    closesByAssetCode[assetCode] = closesByAssetCode[assetCode]
      ? mergeCloses(closesByAssetCode, { [assetCode]: closes })[assetCode]!
      : closes;
  }

  for (const range of ranges) addCloses(range.assetCode, await loadRange(database, range));
  for (const item of dates) addCloses(item.assetCode, await loadDates(database, item));
  return closesByAssetCode;
}

async function loadRange(
  database: AppDatabase,
  { assetCode, startDate }: CloseRange,
): Promise<Close[]> {
  const { rows } = await sql<Close>`
    SELECT date, close FROM closes
    WHERE assetCode = ${assetCode} AND date >= (
      SELECT coalesce(max(date), ${startDate}) FROM closes
      WHERE assetCode = ${assetCode} AND date <= ${startDate}
    )
    ORDER BY date`.execute(database);
  return rows;
}

async function loadDates(
  database: AppDatabase,
  { assetCode, dates }: CloseDates,
): Promise<Close[]> {
  const { rows } = await sql<Close>`
    SELECT date, close FROM closes
    WHERE assetCode = ${assetCode} AND date IN (
      SELECT (SELECT max(date) FROM closes WHERE assetCode = ${assetCode} AND date <= requested.value)
      FROM json_each(${JSON.stringify(dates)}) AS requested
    )
    ORDER BY date`.execute(database);
  return rows;
}

/** One JSON parameter holds `closes`, so their count is not bound by SQLite's parameter limit. */
export async function saveCloses(
  database: AppDatabase,
  assetCode: string,
  closes: readonly Close[],
): Promise<void> {
  await sql`
    REPLACE INTO closes (assetCode, date, close)
    SELECT ${assetCode}, value ->> 'date', value ->> 'close'
    FROM json_each(${JSON.stringify(closes)})`.execute(database);
}

export async function loadCoverages(
  database: AppDatabase,
  assetCodes: string[],
): Promise<Map<string, CloseCoverage>> {
  const rows = await database
    .selectFrom('closeCoverages')
    .selectAll()
    .where('assetCode', 'in', assetCodes)
    .execute();
  return new Map(
    rows.map(({ assetCode, fetchedAt, expiresAt, ...dates }) => [
      assetCode,
      { ...dates, fetchedAt: new Date(fetchedAt), expiresAt: new Date(expiresAt) },
    ]),
  );
}

/** Stores downloaded `closes` and the `coverage` that results from them in one transaction. */
export async function saveDownload(
  database: AppDatabase,
  assetCode: string,
  closes: readonly Close[],
  { fetchedAt, expiresAt, ...dates }: CloseCoverage,
): Promise<void> {
  const times = { fetchedAt: fetchedAt.toISOString(), expiresAt: expiresAt.toISOString() };
  await database.transaction().execute(async (transaction) => {
    await saveCloses(transaction, assetCode, closes);
    await transaction
      .replaceInto('closeCoverages')
      .values({ assetCode, ...dates, ...times })
      .execute();
  });
}
