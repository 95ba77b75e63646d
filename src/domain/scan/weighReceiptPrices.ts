import type { Decimal } from '../money/decimal';
import { classifyReceiptPrices, isSum, type ReceiptEntry } from './classifyReceiptPrices';
import type { Price } from './findPrices';
import type { TextLine } from './scanResult';

const ROLE_WEIGHTS: Record<ReceiptEntry['role'], number> = {
  amountDue: 40,
  total: 30,
  subtotal: 12,
  payment: 10,
  item: 4,
  rounding: 2,
  adjustment: 2,
  change: 1,
  count: 1,
};
/** Applies to an amount that equals the payment less the change. */
const SETTLED_FACTOR = 4;
/** Applies to an amount that equals the payment, when no change is printed. */
const PAID_FACTOR = 2;
/** A later total includes the rounding, tax or tip that follows an earlier one. */
const LAST_TOTAL_FACTOR = 1.5;
/** Totals in the footer belong to a tax summary or a loyalty statement. */
const FOOTER_FACTOR = 0.3;
const MAX_TAG_KEYWORD_COUNT = 2;
const MIN_TAG_HEIGHT_RATIO = 1.5;
const MAX_PAYMENT_COUNT = 5;

const TAX_SUMMARY_PATTERN = /summary|analysis|breakdown|desglose/i;

/** Returns a weight for each of `prices`, highest for the total, or null if `rows` are no receipt. */
export function weighReceiptPrices(prices: Price[], rows: TextLine[][]): number[] | null {
  const entries = classifyReceiptPrices(prices);
  if (!isReceipt(entries)) return null;

  const lastBodyRowIndex = findLastBodyRowIndex(entries, rows);
  const lastTotal = entries
    .filter(({ role }) => role === 'amountDue' || role === 'total')
    .filter(({ price }) => price.rowIndex <= lastBodyRowIndex && !price.amount.isZero())
    .pop();
  const [change] = getAmounts(entries, 'change');
  const paidAmounts = getAmounts(entries, 'payment')
    .slice(-MAX_PAYMENT_COUNT)
    .map((amount) => amount.minus(change ?? 0));

  return entries.map((entry) => {
    const { amount, rowIndex } = entry.price;
    let weight = ROLE_WEIGHTS[entry.role];
    if (paidAmounts.some((paidAmount) => paidAmount.eq(amount))) {
      weight *= change ? SETTLED_FACTOR : PAID_FACTOR;
    }
    if (entry === lastTotal) weight *= LAST_TOTAL_FACTOR;
    return rowIndex > lastBodyRowIndex ? weight * FOOTER_FACTOR : weight;
  });
}

function getAmounts(entries: ReceiptEntry[], role: ReceiptEntry['role']): Decimal[] {
  return entries.filter((entry) => entry.role === role).map(({ price }) => price.amount);
}

/** A keyword or two beside a much larger price is a product name or a card price on a tag. */
function isReceipt(entries: ReceiptEntry[]): boolean {
  const keywordEntries = entries.filter(
    ({ role }) => isSum(role) || role === 'payment' || role === 'change',
  );
  return (
    keywordEntries.length > MAX_TAG_KEYWORD_COUNT ||
    keywordEntries.some(({ price: { box } }) =>
      entries.every(({ price }) => price.box.height < box.height * MIN_TAG_HEIGHT_RATIO),
    )
  );
}

/** The body ends at the first payment, change or tax summary that follows a sum. */
function findLastBodyRowIndex(entries: ReceiptEntry[], rows: TextLine[][]): number {
  const sumRowIndex = entries.find(({ role }) => isSum(role))?.price.rowIndex ?? 0;
  const payment = entries.find(
    ({ price, role }) => price.rowIndex > sumRowIndex && (role === 'payment' || role === 'change'),
  );
  const summaryRowIndex = rows.findIndex(
    (row, index) => index > sumRowIndex && row.some(({ text }) => TAX_SUMMARY_PATTERN.test(text)),
  );
  return Math.min(
    payment?.price.rowIndex ?? rows.length,
    summaryRowIndex === -1 ? rows.length : summaryRowIndex,
  );
}
