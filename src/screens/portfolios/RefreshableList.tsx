import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { RateRefreshControl } from '../../components/RateRefreshControl';
import { useTheme } from '../../providers/theme';

// FlashList otherwise scrolls to follow its first row when rows are reordered or inserted.
const NO_SCROLL_ANCHORING = { disabled: true };

/** A recycling list with the standard gutter. Pulling it refreshes the rates. */
export function RefreshableList<Item>(props: FlashListProps<Item>): ReactNode {
  const { tw } = useTheme();
  return (
    <FlashList
      contentContainerStyle={tw`px-4 pb-4`}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={<RateRefreshControl />}
      {...props}
    />
  );
}
