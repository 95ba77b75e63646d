import { useTranslation } from 'react-i18next';
import { getSyncStatus, type WatchSyncStatus } from '../../domain/watch/syncStatus';
import { useFormatter } from '../../providers/formatter';
import { useCurrentTime } from '../../providers/selectors';
import { useStoreState } from '../../providers/stores';

export function useWatchStatus(): { kind: WatchSyncStatus['kind']; text: string } {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const currentTime = useCurrentTime();
  const status = getSyncStatus(useStoreState('watch', (state) => state));

  const text =
    status.kind === 'synced'
      ? t('watch.status.synced', { time: formatDateTime(status.syncedAt, currentTime) })
      : t(`watch.status.${status.kind}`);
  return { kind: status.kind, text };
}
