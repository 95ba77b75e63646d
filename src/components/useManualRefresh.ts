import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../domain/time/calendarDate';
import { useFormatter } from '../providers/formatter';
import { useServices } from '../providers/services';
import { useStoreActions } from '../providers/stores';
import { showToast } from './Toast';

interface ManualRefresh {
  isRefreshing: boolean;
  /** Refreshes the rates if the tier allows it now, and reports the outcome in a toast. */
  requestRefresh(): Promise<void>;
}

export function useManualRefresh(): ManualRefresh {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatTime } = useFormatter();
  const { refreshRates } = useStoreActions('rates');
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function requestRefresh(): Promise<void> {
    setIsRefreshing(true);
    const result = await refreshRates();
    setIsRefreshing(false);

    if (result.kind === 'notDue') {
      const isToday = getLocalDate(result.nextRefreshTime) === getLocalDate(clock.getCurrentTime());
      const key = isToday ? 'common.refresh.nextToday' : 'common.refresh.nextTomorrow';
      showToast(t(key, { time: formatTime(result.nextRefreshTime) }), 'info');
    } else {
      const type = result.kind === 'refreshed' ? 'success' : 'error';
      showToast(t(`common.refresh.${result.kind}`), type);
    }
  }

  return { isRefreshing, requestRefresh };
}
