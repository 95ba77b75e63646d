import type { Price } from './findPrices';
import { getReceiptRole, type ReceiptRole } from './receiptRoles';

interface Entry {
  price: Price;
  role: ReceiptRole;
}

const ROLE_WEIGHTS: Record<ReceiptRole, number> = {
  amountDue: 40,
  total: 30,
  subtotal: 12,
  payment: 10,
  rounding: 8,
  item: 4,
  adjustment: 2,
  change: 1,
};
/** Multiplies the weight of an amount that equals the payment less the change. */
const SETTLED_FACTOR = 5;
/** Multiplies the weight of an amount that equals a payment, when no change is printed. */
const PAID_FACTOR = 2;
/** A later total includes the rounding, tax or tip that follows an earlier one. */
const LAST_TOTAL_FACTOR = 1.5;
/** Totals below the payment belong to a tax summary or a loyalty statement. */
const FOOTER_FACTOR = 0.3;
/** On a receipt that prints cents, an integer is probably a count. */
const INTEGER_FACTOR = 0.2;

/** Returns a weight for each of `prices`, highest for the total, or null if this is no receipt. */
export function weighReceiptPrices(prices: Price[]): number[] | null {
  const entries = prices.map((price): Entry => ({ price, role: getReceiptRole(price.label) }));
  const printsCents = entries.some(({ price, role }) => price.hasCents && role !== 'item');
  const isMoney = ({ hasCents, mark, amount }: Price): boolean =>
    !printsCents || hasCents || mark !== null || !amount.isInteger();
  const summary = entries.filter(({ price, role }) => role !== 'item' && isMoney(price));
  if (!isReceipt(summary, prices)) return null;

  const footerRowIndex = findFooterRowIndex(summary);
  const lastTotal = summary
    .filter((entry) => isTotal(entry) && entry.price.rowIndex <= footerRowIndex)
    .pop();
  const change = summary.find(({ role }) => role === 'change')?.price.amount;
  const paidAmounts = summary
    .filter(({ role }) => role === 'payment')
    .map(({ price }) => price.amount.minus(change ?? 0).toFixed());
  const paidAmountSet = new Set(paidAmounts);

  return entries.map(({ price, role }) => {
    let weight = ROLE_WEIGHTS[role];
    if (paidAmountSet.has(price.amount.toFixed())) weight *= change ? SETTLED_FACTOR : PAID_FACTOR;
    if (price.rowIndex === lastTotal?.price.rowIndex) weight *= LAST_TOTAL_FACTOR;
    if (price.rowIndex > footerRowIndex) weight *= FOOTER_FACTOR;
    return isMoney(price) ? weight : weight * INTEGER_FACTOR;
  });
}

function isTotal({ role, price }: Entry): boolean {
  return (role === 'amountDue' || role === 'total') && !price.amount.isZero();
}

/** One or two keywords beside a much larger price are a product name or a card price on a tag. */
function isReceipt(summary: Entry[], prices: Price[]): boolean {
  const sums = summary.filter(
    (entry) => isTotal(entry) || ['subtotal', 'change'].includes(entry.role),
  );
  if (summary.length > 2) return sums.length > 0 || summary.some(({ role }) => role === 'payment');

  return sums.some((sum) => prices.every(({ box }) => box.height <= sum.price.box.height * 2));
}

/** Returns the row of the first payment or change that follows a sum. */
function findFooterRowIndex(summary: Entry[]): number {
  const sumIndex = summary.findIndex((entry) => isTotal(entry) || entry.role === 'subtotal');
  const payment = summary
    .slice(sumIndex + 1)
    .find(({ role }) => role === 'payment' || role === 'change');
  return payment?.price.rowIndex ?? Infinity;
}
