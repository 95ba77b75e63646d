import { useTranslation } from 'react-i18next';
import { canUseAsset } from '../domain/entitlement/tier';
import { getRateFreshness } from '../domain/rates/rateFreshness';
import { getLocalDate, getUtcDate } from '../domain/time/calendarDate';
import { getAge } from '../domain/time/getAge';
import { type Formatter, useFormatter } from '../providers/formatter';
import { useCurrentTime, useIsOnline, useTier } from '../providers/selectors';
import { useStoreState } from '../providers/stores';

interface RateStatus {
  /** For example "Rates from just now · market data from 7 Jan". */
  ageText: string;
  staleCause: 'offline' | 'failed' | 'outdated' | null;
}

/** Describes the rates of `assetCodes`. Returns null until a snapshot exists. */
export function useRateStatus(assetCodes: readonly string[]): RateStatus | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const tier = useTier();
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  const snapshot = useStoreState('rates', (state) => state.snapshot);
  const hasRefreshFailed = useStoreState('rates', (state) => state.hasRefreshFailed);
  if (snapshot === null) return null;

  const visibleCodes = assetCodes.filter((code) => canUseAsset(tier, code));
  const freshness = getRateFreshness(snapshot, visibleCodes, currentTime);
  const { unit, count } = getAge(snapshot.lastRefreshAt, currentTime);
  let ageText = t('converter.rates.age', { age: t(`common.age.${unit}`, { count }) });
  if (freshness.isLagging) {
    const time = formatPublicationTime(freshness.publishedAt, currentTime, formatter);
    ageText += ` · ${t('converter.rates.marketData', { time })}`;
  }

  if (!isOnline) return { ageText, staleCause: 'offline' };
  if (hasRefreshFailed) return { ageText, staleCause: 'failed' };
  return { ageText, staleCause: freshness.isOutdated ? 'outdated' : null };
}

function formatPublicationTime(time: Date, currentTime: Date, formatter: Formatter): string {
  // A daily feed publishes a date, which the server stores as 00:00 UTC.
  const utcDate = getUtcDate(time);
  if (time.getTime() === Date.parse(utcDate)) return formatter.formatDayMonth(utcDate);

  const localDate = getLocalDate(time);
  const isToday = localDate === getLocalDate(currentTime);
  return isToday ? formatter.formatTime(time) : formatter.formatDayMonth(localDate);
}
