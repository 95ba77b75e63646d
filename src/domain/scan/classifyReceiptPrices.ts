import { type Decimal, ZERO } from '../money/decimal';
import type { Price } from './findPrices';
import { getReceiptRole, type ReceiptRole } from './receiptRoles';

export interface ReceiptEntry {
  price: Price;
  role: ReceiptRole | 'count';
}

const CASH_ROUNDING_STEP = 0.05;

/** Gives each price its role on a receipt, by its label and by the arithmetic of the sums. */
export function classifyReceiptPrices(prices: Price[]): ReceiptEntry[] {
  const entries: ReceiptEntry[] = [];
  for (const price of prices) {
    const previous = entries[entries.length - 1];
    const sharesLabel = price.label === '' && previous?.price.rowIndex === price.rowIndex;
    entries.push({ price, role: sharesLabel ? previous.role : getReceiptRole(price.label) });
  }

  const printsCents = entries.some(({ price, role }) => price.hasCents && isSum(role));
  return findUnlabelledTotals(
    entries.map(({ price, role }) => ({
      price,
      role: printsCents && isCount(price) ? 'count' : role,
    })),
  );
}

export function isSum(role: ReceiptEntry['role']): boolean {
  return role === 'amountDue' || role === 'total' || role === 'subtotal';
}

function isCount({ hasCents, mark, amount }: Price): boolean {
  return !hasCents && mark === null && amount.isInteger();
}

/** An amount with an illegible label is a total if it is the previous sum, rounded or with tax. */
function findUnlabelledTotals(entries: ReceiptEntry[]): ReceiptEntry[] {
  let sum: Decimal | null = null;
  let surcharges = ZERO;
  return entries.map((entry) => {
    const { price, role } = entry;
    if (price.amount.isZero()) return entry;

    if (isSum(role)) {
      sum = price.amount;
      surcharges = ZERO;
    } else if (role === 'payment' || role === 'change') {
      sum = null;
    } else if (role === 'adjustment') {
      surcharges = surcharges.plus(price.amount);
    } else if (sum !== null && role !== 'count') {
      const difference = price.amount.minus(sum).minus(surcharges).abs();
      if (difference.lt(CASH_ROUNDING_STEP)) return { price, role: 'total' };
    }
    return entry;
  });
}
