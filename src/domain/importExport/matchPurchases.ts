import type { PurchaseFields } from './importTypes';

export interface PurchaseMatch<Item> {
  matched: Item[];
  unmatched: Item[];
}

/** Splits `items` by whether `candidates` has an equal purchase. Each candidate matches once. */
export function matchPurchases<Item extends PurchaseFields>(
  items: readonly Item[],
  candidates: readonly PurchaseFields[],
): PurchaseMatch<Item> {
  if (items.length === 0 || candidates.length === 0) return { matched: [], unmatched: [...items] };

  const countByKey = new Map<string, number>();
  for (const key of candidates.map(getPurchaseKey)) {
    countByKey.set(key, (countByKey.get(key) ?? 0) + 1);
  }

  const match: PurchaseMatch<Item> = { matched: [], unmatched: [] };
  for (const item of items) {
    const key = getPurchaseKey(item);
    const remainingCount = countByKey.get(key) ?? 0;
    if (remainingCount > 0) {
      countByKey.set(key, remainingCount - 1);
      match.matched.push(item);
    } else {
      match.unmatched.push(item);
    }
  }
  return match;
}

/** Ignores what saving a file again may change: a note's padding, line ends and Unicode form. */
function getPurchaseKey(purchase: PurchaseFields): string {
  const { assetCode, quantity, unitPrice, priceCurrency, date, fee, note } = purchase;
  const noteKey = note ? note.trim().replace(/\r\n?/g, '\n').normalize('NFC') : '';
  const amountsKey = `${quantity.toFixed()} ${unitPrice.toFixed()} ${fee?.toFixed() ?? '0'}`;
  return `${assetCode} ${priceCurrency} ${date} ${amountsKey} ${noteKey}`;
}
