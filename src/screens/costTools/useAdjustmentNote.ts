import { useTranslation } from 'react-i18next';
import type { CurrencyPair } from '../../domain/costTools/currencyPair';
import { getPairCloseDate } from '../../domain/costTools/pastRates';
import { useFormatter } from '../../providers/formatter';
import { useCardFee } from '../../providers/useCardFee';
import { useConverterRates } from './ConverterRatesProvider';

/**
 * Returns a function that says how an amount converted over a pair differs from today's market
 * rate: `4 Jan 2027 · +2.5%`. The note is empty without a past date and a card fee.
 */
export function useAdjustmentNote(): (pair: CurrencyPair) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { past } = useConverterRates();
  const percentage = useCardFee()?.percentageText;

  return (pair) => {
    if (!past) return percentage ? t('costTools.fee.note', { percentage }) : '';
    const closeDate = getPairCloseDate(pair, past.closeDateByCode);
    if (!closeDate) return '';
    const date = formatDate(closeDate);
    return percentage ? `${date} · +${percentage}` : t('costTools.past.note', { date });
  };
}
