import { ZERO } from '../money/decimal';
import { findAllOversells, type Oversell } from '../portfolio/findOversell';
import { buildLedgers, isSale, type Ledger, type Trade } from '../portfolio/ledger';
import type { ImportRow } from './importTypes';

/**
 * Returns the sales of `rows` that cannot be added to the `storedPurchases` of one portfolio.
 * Stored sales have priority: a row is also an oversell if it takes what a later stored sale needs.
 */
export function findOversoldRows(
  rows: readonly ImportRow[],
  storedPurchases: readonly Trade[],
): Oversell<ImportRow>[] {
  const sales = rows.filter(isSale);
  const soldAssetCodes = new Set(sales.map((sale) => sale.assetCode));
  const acceptedTrades = [...storedPurchases, ...rows.filter((row) => !isSale(row))].filter(
    (trade) => soldAssetCodes.has(trade.assetCode),
  );
  const surplusBuys = buildLedgers(acceptedTrades).flatMap(getSurplusBuys);
  // Only a sale can be an oversell, so every returned record is one of `sales`.
  return findAllOversells([...surplusBuys, ...sales]) as Oversell<ImportRow>[];
}

/**
 * Returns the part of each date's buys that no sale of `ledger` needs. A sale takes from the
 * latest buys up to its date, which leaves the most for a new sale on any date.
 */
function getSurplusBuys({ assetCode, entries, quantity }: Ledger<Trade>): Trade[] {
  const surplusBuys: Trade[] = [];
  let minimumQuantity = quantity;
  for (let index = entries.length - 1; index >= 0; index -= 1) {
    const { date } = entries[index]!;
    const previousEntry = entries[index - 1];
    if (previousEntry?.date === date) continue;

    const openingQuantity = previousEntry?.heldQuantity ?? ZERO;
    if (openingQuantity.isLessThan(minimumQuantity)) {
      surplusBuys.push({ assetCode, date, quantity: minimumQuantity.minus(openingQuantity) });
      minimumQuantity = openingQuantity;
    }
  }
  return surplusBuys;
}
