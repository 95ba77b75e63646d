import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../providers/theme';
import { useManualRefresh } from './useManualRefresh';

/** Pull to refresh the rates. On Android, `ScrollView` passes its content through `props`. */
export function RateRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const { colors } = useTheme();
  const { isRefreshing, requestRefresh } = useManualRefresh();
  return (
    <RefreshControl
      colors={[colors.onBrand]}
      tintColor={colors.textSecondary}
      {...props}
      refreshing={isRefreshing}
      onRefresh={requestRefresh}
    />
  );
}
