import { convertOnDate } from '../history/marketData';
import type { Decimal } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import type { Purchase } from './purchase';
import type { ValuationContext } from './valuation';

type PurchaseAmounts = Pick<Purchase, 'quantity' | 'unitPrice' | 'fee'>;

export interface CashFlow {
  date: CalendarDate;
  /** Positive for money paid in, negative for proceeds. Null without a rate for `date`. */
  amount: Decimal | null;
}

/** Returns a buy's cost or a sale's proceeds, after the fee, in the price currency. */
export function getPurchaseTotal(purchase: PurchaseAmounts): Decimal {
  const paidAmount = getPaidAmount(purchase);
  return purchase.quantity.isNegative() ? paidAmount.negated() : paidAmount;
}

/** Converts the amount paid for `purchase` at the rate of its date. */
export function calculateCashFlow(purchase: Purchase, context: ValuationContext): CashFlow {
  const { priceCurrency, date } = purchase;
  const conversion = { sourceCode: priceCurrency, targetCode: context.currencyCode, date };
  return { date, amount: convertOnDate(getPaidAmount(purchase), conversion, context) };
}

function getPaidAmount({ quantity, unitPrice, fee }: PurchaseAmounts): Decimal {
  const amount = quantity.times(unitPrice);
  return fee ? amount.plus(fee) : amount;
}
