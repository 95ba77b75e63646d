import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getFeeFactor } from '../domain/costTools/cardFee';
import { Decimal } from '../domain/money/decimal';
import { useFormatter } from './formatter';
import { useStoreState } from './stores';

interface ActiveCardFee {
  /** Multiplies an amount that was converted to another currency. */
  factor: Decimal;
  /** `2.5%` */
  percentageText: string;
  /** `Includes 2.5% card fee` */
  label: string;
}

/** Returns null while the card fee is off. */
export function useCardFee(): ActiveCardFee | null {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const cardFee = useStoreState('costTools', (state) => state.cardFee);

  return useMemo(() => {
    if (!cardFee?.isOn) return null;
    const percentage = new Decimal(cardFee.percentage);
    const percentageText = `${formatQuantity(percentage)}%`;
    const label = t('costTools.fee.included', { percentage: percentageText });
    return { factor: getFeeFactor(percentage), percentageText, label };
  }, [cardFee, formatQuantity, t]);
}
