import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import type { WatchSyncStatus } from '../../domain/watch/syncStatus';
import { useTheme } from '../../providers/theme';

type StatusKind = WatchSyncStatus['kind'];

const ICON_BY_STATUS: Record<StatusKind, IconName> = {
  notPaired: 'unlink',
  appNotInstalled: 'download-outline',
  waiting: 'hourglass-outline',
  synced: 'checkmark-circle',
  failed: 'warning',
};

/** A watch whose face shows the sync status. */
export function WatchIllustration({ statusKind }: { statusKind: StatusKind }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center`}>
      <View style={tw`h-4 w-10 rounded-t-lg bg-brand`} />
      <View>
        <View style={tw`absolute -right-1 top-4 h-4 w-2 rounded-sm bg-controlOutline`} />
        <View
          style={tw`h-18 w-16 items-center justify-center rounded-card border-2 border-controlOutline bg-darkCell`}
        >
          <Icon name={ICON_BY_STATUS[statusKind]} size={32} color="brand" />
        </View>
      </View>
      <View style={tw`h-4 w-10 rounded-b-lg bg-brand`} />
    </View>
  );
}
