import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../providers/services';
import { WatchSheet } from './WatchSheet';
import { useWatchStatus } from './useWatchStatus';

export function WatchRow(): ReactNode {
  const { t } = useTranslation();
  const { watchBridge } = useServices();
  const status = useWatchStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!watchBridge.isSupported()) return null;
  return (
    <>
      <ListRow
        icon="watch-outline"
        title={t('watch.title')}
        value={status.text}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WatchSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
