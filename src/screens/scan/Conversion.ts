import type { Decimal } from '../../domain/money/decimal';

export interface Conversion {
  /** Null while the amount field is invalid. */
  amount: Decimal | null;
  sourceCode: string;
  targetCode: string;
}
