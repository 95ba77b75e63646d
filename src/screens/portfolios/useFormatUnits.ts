import type { Decimal } from '../../domain/money/decimal';
import { useFormatter } from '../../providers/formatter';

/** Returns a function that formats a quantity with its code and without its sign: `0.5 BTC`. */
export function useFormatUnits(): (quantity: Decimal, assetCode: string) => string {
  const { formatQuantity } = useFormatter();
  return (quantity, assetCode) => `${formatQuantity(quantity.abs())}\u00a0${assetCode}`;
}
