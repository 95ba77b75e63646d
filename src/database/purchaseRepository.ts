import { type RawBuilder, sql } from 'kysely';
import { Decimal } from '../domain/money/decimal';
import type { Purchase } from '../domain/portfolio/purchase';
import { incrementRevision, type PurchaseRow } from './portfolioRepository';
import type { AppDatabase } from './schema';

const INSERT_BATCH_SIZE = 2000;
export const PURCHASE_COLUMN_NAMES = [
  'id',
  'portfolioId',
  'assetCode',
  'quantity',
  'unitPrice',
  'priceCurrency',
  'date',
  'fee',
  'note',
] as const satisfies (keyof PurchaseRow)[];

/** Returns the purchases of one portfolio in entry order. */
export async function loadPurchases(
  database: AppDatabase,
  portfolioId: string,
): Promise<Purchase[]> {
  const rows = await database
    .selectFrom('purchases')
    .select(PURCHASE_COLUMN_NAMES)
    .where('portfolioId', '=', portfolioId)
    .orderBy('entryOrder')
    .execute();
  return rows.map(deserializePurchase);
}

/** Appends `purchases` in their order, and increments the revisions of their portfolios. */
export async function insertPurchases(
  transaction: AppDatabase,
  purchases: readonly Purchase[],
): Promise<void> {
  const columnValues = sql.join(
    PURCHASE_COLUMN_NAMES.map((name) => sql`value ->> ${sql.lit(name)}`),
  );
  for (let start = 0; start < purchases.length; start += INSERT_BATCH_SIZE) {
    // One JSON parameter per batch avoids compiling and binding one parameter per cell.
    const rows = purchases.slice(start, start + INSERT_BATCH_SIZE).map(serializePurchase);
    await transaction
      .insertInto('purchases')
      .columns(PURCHASE_COLUMN_NAMES)
      .expression(sql`SELECT ${columnValues} FROM json_each(${JSON.stringify(rows)}) ORDER BY key`)
      .execute();
  }
  for (const portfolioId of new Set(purchases.map((purchase) => purchase.portfolioId))) {
    await incrementRevision(transaction, portfolioId);
  }
}

/**
 * Appends `purchase`, or updates the one with its id, which keeps its entry order. Increments the
 * revision of its portfolio.
 */
export async function upsertPurchase(transaction: AppDatabase, purchase: Purchase): Promise<void> {
  const row = serializePurchase(purchase);
  await transaction
    .insertInto('purchases')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();
  await incrementRevision(transaction, purchase.portfolioId);
}

/** Deletes any number of one portfolio's purchases, and increments its revision. */
export async function deletePurchases(
  transaction: AppDatabase,
  portfolioId: string,
  purchaseIds: readonly string[],
): Promise<void> {
  await transaction
    .deleteFrom('purchases')
    .where('portfolioId', '=', portfolioId)
    .where('id', 'in', selectJsonValues(purchaseIds))
    .execute();
  await incrementRevision(transaction, portfolioId);
}

/** Returns a subquery of `values`, whose count is not bound by SQLite's parameter limit. */
export function selectJsonValues(values: readonly string[]): RawBuilder<string> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

function serializePurchase(purchase: Purchase): PurchaseRow {
  return {
    id: purchase.id,
    portfolioId: purchase.portfolioId,
    assetCode: purchase.assetCode,
    quantity: purchase.quantity.toFixed(),
    unitPrice: purchase.unitPrice.toFixed(),
    priceCurrency: purchase.priceCurrency,
    date: purchase.date,
    fee: purchase.fee?.toFixed() ?? null,
    note: purchase.note ?? null,
  };
}

function deserializePurchase(row: PurchaseRow): Purchase {
  return {
    id: row.id,
    portfolioId: row.portfolioId,
    assetCode: row.assetCode,
    quantity: new Decimal(row.quantity),
    unitPrice: new Decimal(row.unitPrice),
    priceCurrency: row.priceCurrency,
    date: row.date,
    fee: row.fee === null ? undefined : new Decimal(row.fee),
    note: row.note ?? undefined,
  };
}
