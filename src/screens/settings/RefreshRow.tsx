import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useManualRefresh } from '../../components/useManualRefresh';
import { getNextRefreshTime } from '../../domain/rates/refreshPolicy';
import { useFormatter } from '../../providers/formatter';
import { useCurrentTime, useTier } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

export function RefreshRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { isRefreshing, requestRefresh } = useManualRefresh();
  const currentTime = useCurrentTime();
  const lastRefreshAt = useStoreState('rates', (state) => state.snapshot?.lastRefreshAt);
  const nextRefreshTime = getNextRefreshTime(lastRefreshAt, useTier(), currentTime);

  function getStatusText(): string {
    if (isRefreshing) return t('settings.refresh.running');
    if (nextRefreshTime === null) return t('settings.refresh.available');
    return t('settings.refresh.next', { time: formatDateTime(nextRefreshTime, currentTime) });
  }

  return (
    <ListRow
      icon="refresh"
      title={t('settings.refresh.title')}
      value={getStatusText()}
      onPress={requestRefresh}
    />
  );
}
