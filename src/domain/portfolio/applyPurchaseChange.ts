import { findOversell, type Oversell } from './findOversell';
import { buildLedgers, type Ledger } from './ledger';
import type { Purchase } from './purchase';

export interface PortfolioRecords {
  /** In entry order. */
  purchases: readonly Purchase[];
  /** One per asset, locked or not, in no particular order. */
  ledgers: readonly Ledger[];
}

/** `save` replaces the purchase that has the same id, or appends a new one. */
export interface PurchaseChange {
  kind: 'save' | 'delete';
  purchase: Purchase;
}

/**
 * Returns the records after `change`, or the oversell that forbids it. Only the ledgers of the
 * affected assets are rebuilt; the others keep their identity.
 */
export function applyPurchaseChange(
  records: PortfolioRecords,
  { kind, purchase }: PurchaseChange,
): PortfolioRecords | { oversell: Oversell<Purchase> } {
  const purchases = [...records.purchases];
  const index = purchases.findIndex(({ id }) => id === purchase.id);
  const added = kind === 'save' ? [purchase] : [];
  const removed = purchases.splice(index === -1 ? purchases.length : index, 1, ...added);

  const assetCodes = new Set([...added, ...removed].map(({ assetCode }) => assetCode));
  const affectedPurchases = purchases.filter(({ assetCode }) => assetCodes.has(assetCode));
  const oversell = findOversell(affectedPurchases);
  if (oversell) return { oversell };

  const otherLedgers = records.ledgers.filter(({ assetCode }) => !assetCodes.has(assetCode));
  return { purchases, ledgers: [...otherLedgers, ...buildLedgers(affectedPurchases)] };
}
