import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface SafeAreaProps extends ViewProps {
  edges: readonly ('top' | 'bottom')[];
}

/**
 * Pads `edges` by the system's insets from the first frame. The library's `SafeAreaView` applies
 * them after it mounts, so its content jumps while a screen slides in.
 */
export function SafeArea({ edges, style, ...props }: SafeAreaProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        style,
        edges.includes('top') && { paddingTop: insets.top },
        edges.includes('bottom') && { paddingBottom: insets.bottom },
      ]}
      {...props}
    />
  );
}
