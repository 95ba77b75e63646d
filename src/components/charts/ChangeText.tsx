import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Change } from '../../domain/history/change';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { type Formatter, useFormatter } from '../../providers/formatter';
import { Text, type TextProps } from '../Text';

const DIRECTIONS = {
  up: { arrow: '▲\u00a0', color: 'gain', onCellColor: 'onCellGain' },
  down: { arrow: '▼\u00a0', color: 'loss', onCellColor: 'onCellLoss' },
  none: { arrow: '', color: 'textSecondary', onCellColor: 'onCellSecondary' },
} as const;

interface ChangeTextProps extends Pick<TextProps, 'variant' | 'style'> {
  change: Change | null;
  /** Shows the amount, in this currency, before the percentage. */
  currencyCode?: string;
  suffix?: string;
  /** Takes the colours for the hero's white cell, which are the same in both schemes. */
  isOnCell?: boolean;
}

/** `▲ $7,612.40 (18.98%) profit`. Screen readers get a word in place of the arrow. */
export function ChangeText({
  change,
  currencyCode,
  suffix,
  isOnCell = false,
  variant = 'label',
  style,
}: ChangeTextProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const direction = getDirection(change);
  const colorKey = isOnCell ? 'onCellColor' : 'color';
  const figures = (change && formatChange(change, currencyCode, formatter)) ?? UNAVAILABLE_TEXT;
  const suffixText = suffix ? ` ${suffix}` : '';

  return (
    <Text
      role="img"
      aria-label={t(`charts.change.${direction}`, { figures }) + suffixText}
      variant={variant}
      color={DIRECTIONS[direction][colorKey]}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
    >
      {DIRECTIONS[direction].arrow + figures}
      {suffixText !== '' && (
        <Text variant={variant} color={DIRECTIONS.none[colorKey]}>
          {suffixText}
        </Text>
      )}
    </Text>
  );
}

function getDirection(change: Change | null): keyof typeof DIRECTIONS {
  if (!change || change.amount.isZero()) return 'none';
  return change.amount.isPositive() ? 'up' : 'down';
}

function formatChange(
  { amount, percentage }: Change,
  currencyCode: string | undefined,
  { formatMoney, formatPercent }: Formatter,
): string | null {
  const percentageText = percentage && formatPercent(percentage.abs());
  if (currencyCode === undefined) return percentageText;
  const amountText = formatMoney(amount.abs(), currencyCode);
  return percentageText ? `${amountText} (${percentageText})` : amountText;
}
