import type { ComponentProps, ReactNode } from 'react';
import { AmountText } from '../../components/AmountText';
import type { Decimal } from '../../domain/money/decimal';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';

interface MoneyTextProps extends Omit<ComponentProps<typeof AmountText>, 'children'> {
  /** Null shows as unavailable. */
  value: Decimal | null;
  currencyCode: string;
  isUnitPrice?: boolean;
}

export function MoneyText({
  value,
  currencyCode,
  isUnitPrice = false,
  ...props
}: MoneyTextProps): ReactNode {
  const { formatMoney, formatUnitPrice } = useFormatter();
  const formatValue = isUnitPrice ? formatUnitPrice : formatMoney;
  return (
    <AmountText {...props}>
      {value ? formatValue(value, currencyCode) : UNAVAILABLE_TEXT}
    </AmountText>
  );
}
