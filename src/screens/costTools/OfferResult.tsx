import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text, type TextProps } from '../../components/Text';
import type { OfferComparison } from '../../domain/costTools/customRate';
import type { Decimal } from '../../domain/money/decimal';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from '../../providers/useIsLargeText';

interface OfferResultProps {
  comparison: OfferComparison | null;
  /** The currency received. */
  code: string;
}

export function OfferResult({ comparison, code }: OfferResultProps): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatAmount, formatPercent } = useFormatter();
  const formatFigure = (amount: Decimal | undefined): string =>
    amount ? `${formatAmount(amount.abs(), code)} ${code}` : UNAVAILABLE_TEXT;

  const difference = comparison?.difference;
  const outcome = getOutcome(difference?.amount);
  const percentage = difference?.percentage ? formatPercent(difference.percentage.abs()) : '';

  return (
    <>
      <Card style={tw`gap-2 py-3`}>
        <ResultRow label={t('costTools.offer.received')} variant="title">
          {formatFigure(comparison?.offeredAmount)}
        </ResultRow>
        <ResultRow label={t('costTools.offer.market')} variant="bodyMedium">
          {formatFigure(comparison?.marketAmount)}
        </ResultRow>
        <View style={tw`h-px bg-border`} />
        <ResultRow
          label={t(`costTools.offer.outcome.${outcome}`, { percentage })}
          variant="bodyStrong"
          color={outcome === 'none' ? undefined : outcome}
        >
          {formatFigure(difference?.amount)}
        </ResultRow>
      </Card>
      {comparison?.isPlausible === false && (
        <Banner isAnnounced message={t('costTools.offer.implausible')} />
      )}
    </>
  );
}

function getOutcome(difference: Decimal | undefined): 'gain' | 'loss' | 'none' {
  if (!difference || difference.isZero()) return 'none';
  return difference.isPositive() ? 'gain' : 'loss';
}

interface ResultRowProps extends Pick<TextProps, 'variant' | 'color'> {
  label: string;
  children: string;
}

function ResultRow({ label, ...amountProps }: ResultRowProps): ReactNode {
  const { tw } = useTheme();
  const isRow = !useIsLargeText();
  return (
    <View accessible style={isRow && tw`flex-row items-center gap-3`}>
      <Text
        variant="label"
        color={amountProps.color ?? 'textSecondary'}
        style={isRow && tw`max-w-3/5`}
      >
        {label}
      </Text>
      <AmountText align={isRow ? 'right' : 'left'} style={isRow && tw`flex-1`} {...amountProps} />
    </View>
  );
}
