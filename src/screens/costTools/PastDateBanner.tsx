import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useFormatter } from '../../providers/formatter';
import { useConverterRates } from './ConverterRatesProvider';

/** Names the assets that have no close for the past date, and the cause. */
export function PastDateBanner(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { past } = useConverterRates();
  if (past === null) return null;

  const { date, assetCodes, closeDateByCode, status, retry } = past;
  // Until the server has replied, an earlier close may only be where the cache ends.
  const missingCodes = assetCodes.filter((code) =>
    status === 'ready' ? !closeDateByCode[code] : closeDateByCode[code] !== date,
  );
  if (status === 'loading' || missingCodes.length === 0) return null;

  return (
    <Banner
      isAnnounced
      icon={status === 'ready' ? 'calendar-outline' : 'cloud-offline-outline'}
      message={t(`costTools.past.missing.${status}`, {
        date: formatDate(date),
        codes: missingCodes.join(', '),
      })}
      action={status === 'failed' ? { title: t('common.retry'), onPress: retry } : undefined}
    />
  );
}
