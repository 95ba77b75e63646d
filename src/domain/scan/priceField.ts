import { type Decimal, MAX_AMOUNT } from '../money/decimal';
import { formatFieldText } from '../money/fieldText';
import type { NumberFormat } from '../money/numberFormat';
import { parseTypedAmount } from '../money/parseAmount';

/** Formats `amount` unrounded, with two digits of cents as on its tag: `189.90`. */
export function formatPriceField(amount: Decimal, numberFormat: NumberFormat): string {
  const text = formatFieldText(amount, numberFormat);
  return amount.decimalPlaces() === 1 ? `${text}0` : text;
}

/** Returns null unless `text` is a positive amount up to `MAX_AMOUNT`. */
export function parsePriceField(text: string): Decimal | null {
  const amount = parseTypedAmount(text);
  return amount?.gt(0) && amount.lte(MAX_AMOUNT) ? amount : null;
}
