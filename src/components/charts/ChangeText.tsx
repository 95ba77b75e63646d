import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Change } from '../../domain/history/change';
import { formatMoneyChange, formatPercentageChange } from '../../domain/history/formatChange';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useAssetLookup } from '../../providers/selectors';
import { Text, type TextProps } from '../Text';

const DIRECTIONS = {
  up: { arrow: '▲\u00a0', color: 'gain', onCellColor: 'onCellGain' },
  down: { arrow: '▼\u00a0', color: 'loss', onCellColor: 'onCellLoss' },
  none: { arrow: '', color: 'textSecondary', onCellColor: 'onCellSecondary' },
} as const;

interface ChangeTextProps extends Pick<TextProps, 'variant'> {
  change: Change | null;
  /** Shows the amount, in this currency, before the percentage. */
  currencyCode?: string;
  suffix?: string;
  /** Replaces both the figure and `suffix` if there is no figure. */
  unavailableText?: string;
  /** Takes the colours for the hero's white cell, which are the same in both schemes. */
  isOnCell?: boolean;
}

/** `▲ $7,612.40 (18.98%) profit`. Screen readers get a word in place of the arrow. */
export function ChangeText({
  change,
  currencyCode,
  suffix,
  unavailableText = UNAVAILABLE_TEXT,
  isOnCell = false,
  variant = 'label',
}: ChangeTextProps): ReactNode {
  const { t } = useTranslation();
  const { numberFormat } = useFormatter();
  const getAsset = useAssetLookup();
  const colorKey = isOnCell ? 'onCellColor' : 'color';
  const neutralProps = { variant, color: DIRECTIONS.none[colorKey] };
  const formattedChange =
    change &&
    (currencyCode
      ? formatMoneyChange(change, getAsset(currencyCode), numberFormat)
      : formatPercentageChange(change, numberFormat));
  if (!formattedChange) return <Text {...neutralProps}>{unavailableText}</Text>;

  const { direction, text } = formattedChange;
  const suffixText = suffix ? ` ${suffix}` : '';
  return (
    <Text
      role="img"
      aria-label={t(`charts.change.${direction}`, { figures: text }) + suffixText}
      variant={variant}
      color={DIRECTIONS[direction][colorKey]}
      style={{ fontVariant: ['tabular-nums'] }}
    >
      {DIRECTIONS[direction].arrow + text}
      {suffixText !== '' && <Text {...neutralProps}>{suffixText}</Text>}
    </Text>
  );
}
