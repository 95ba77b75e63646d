import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';

/** Gives the date of the price that values an asset which no longer receives rates. */
export function LastCloseNote({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <Text variant="caption" color="accent">
      {t('portfolios.detail.lastClose', { date: formatDate(date) })}
    </Text>
  );
}
