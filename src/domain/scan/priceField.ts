import type { Decimal } from '../money/decimal';
import { formatFieldText } from '../money/fieldText';
import type { NumberFormat } from '../money/numberFormat';

/** Formats `amount` unrounded, with two digits of cents as on its tag: `189.90`. */
export function formatPriceField(amount: Decimal, numberFormat: NumberFormat): string {
  const text = formatFieldText(amount, numberFormat);
  return amount.decimalPlaces() === 1 ? `${text}0` : text;
}
