import { buildLedgers, type LedgerEntry, type Trade } from './ledger';

/** A sale, `record`, that exceeds the `heldQuantity` available to it on `date`. */
export type Oversell<Item extends Trade> = LedgerEntry<Item>;

/**
 * Returns the earliest sale that would make a holding negative, or null. `records` are all the
 * records of one portfolio, in entry order, as they would be after an add, edit, delete or import.
 */
export function findOversell<Item extends Trade>(records: readonly Item[]): Oversell<Item> | null {
  return findAllOversells(records).reduce<Oversell<Item> | null>(
    (earliest, oversell) => (earliest && earliest.date <= oversell.date ? earliest : oversell),
    null,
  );
}

/** Returns, in one pass, the sales to omit from `records` so that no holding is ever negative. */
export function findAllOversells<Item extends Trade>(records: readonly Item[]): Oversell<Item>[] {
  return buildLedgers(records).flatMap((ledger) => ledger.oversells);
}
