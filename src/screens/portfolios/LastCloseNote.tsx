import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { Holding } from '../../domain/portfolio/calculateHoldings';
import { useFormatter } from '../../providers/formatter';

/** Gives the date of the price that values an asset which no longer receives rates. */
export function LastCloseNote({ holding: { lastCloseDate } }: { holding: Holding }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (lastCloseDate === null) return null;

  return (
    <Text variant="caption" color="accent">
      {t('portfolios.detail.lastClose', { date: formatDate(lastCloseDate) })}
    </Text>
  );
}
