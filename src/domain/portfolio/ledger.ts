import { findLatestItem } from '../history/timeSeries';
import { Decimal, ZERO } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import { groupBy } from './groupBy';
import type { Purchase } from './purchase';

/** The fields of a purchase that determine the quantity held. */
export type Trade = Pick<Purchase, 'assetCode' | 'quantity' | 'date'>;

export const TRADE_SIDES = ['buy', 'sell'] as const;

export type TradeSide = (typeof TRADE_SIDES)[number];

export interface LedgerEntry<Item extends Trade = Purchase> {
  record: Item;
  date: CalendarDate;
  /** The quantity held after this entry. An oversell leaves it unchanged. */
  heldQuantity: Decimal;
}

/** The records of one asset, in the order in which they apply. */
export interface Ledger<Item extends Trade = Purchase> {
  assetCode: string;
  entries: LedgerEntry<Item>[];
  /** The sales omitted from `entries` because they exceed the quantity held. */
  oversells: LedgerEntry<Item>[];
  /** The quantity held after the last entry. */
  quantity: Decimal;
}

/**
 * Returns one ledger per asset. `records` belong to one portfolio and are in entry order. They
 * apply by date, then in entry order, except that a sale larger than the holding at its index
 * applies after the buys of its date.
 */
export function buildLedgers<Item extends Trade>(records: readonly Item[]): Ledger<Item>[] {
  const recordsByAssetCode = groupBy(records, (record) => record.assetCode);
  return [...recordsByAssetCode].map(([assetCode, assetRecords]) => {
    const ledger: Ledger<Item> = { assetCode, entries: [], oversells: [], quantity: ZERO };
    const recordsByDate = groupBy(assetRecords, (record) => record.date);
    for (const date of [...recordsByDate.keys()].sort()) {
      appendDateRecords(ledger, recordsByDate.get(date) ?? []);
    }
    return ledger;
  });
}

export function isSale(record: Trade): boolean {
  return record.quantity.isNegative();
}

export function getTradeSide(record: Trade): TradeSide {
  return isSale(record) ? 'sell' : 'buy';
}

/** False for an asset that is sold in full. */
export function isHeld(ledger: Ledger): boolean {
  return !ledger.quantity.isZero();
}

export function hasSales(ledger: Ledger): boolean {
  return ledger.entries.some((entry) => isSale(entry.record));
}

/** Returns each code once, even if `ledgers` belong to several portfolios. */
export function getHeldAssetCodes(ledgers: readonly Ledger[]): string[] {
  return [...new Set(ledgers.filter(isHeld).map((ledger) => ledger.assetCode))];
}

/** Returns the quantity held at the end of `date`. */
export function getQuantityOnDate(ledger: Ledger, date: CalendarDate): Decimal {
  return findLatestItem(ledger.entries, date)?.heldQuantity ?? ZERO;
}

/** Returns the largest new sale on `date` that leaves enough for every later sale. */
export function getSellableQuantity(ledger: Ledger, date: CalendarDate): Decimal {
  const { entries } = ledger;
  const laterClosingEntries = entries.filter(
    (entry, index) => entry.date > date && entry.date !== entries[index + 1]?.date,
  );
  return laterClosingEntries.reduce(
    (quantity, entry) => Decimal.min(quantity, entry.heldQuantity),
    getQuantityOnDate(ledger, date),
  );
}

function appendDateRecords<Item extends Trade>(ledger: Ledger<Item>, records: Item[]): void {
  // Most dates have one record, which needs no reordering.
  if (records.length === 1 && tryAppendRecord(ledger, records[0]!)) return;

  const lastBuyIndex = records.map(isSale).lastIndexOf(false);
  const deferredSales: Item[] = [];
  records.forEach((record, index) => {
    if (index > lastBuyIndex || !tryAppendRecord(ledger, record)) deferredSales.push(record);
  });
  for (const record of deferredSales) {
    if (tryAppendRecord(ledger, record)) continue;
    ledger.oversells.push({ record, date: record.date, heldQuantity: ledger.quantity });
  }
}

/** Returns false, leaving `ledger` unchanged, if `record` would make the quantity negative. */
function tryAppendRecord<Item extends Trade>(ledger: Ledger<Item>, record: Item): boolean {
  const heldQuantity = ledger.quantity.plus(record.quantity);
  if (heldQuantity.isNegative()) return false;
  ledger.entries.push({ record, date: record.date, heldQuantity });
  ledger.quantity = heldQuantity;
  return true;
}
