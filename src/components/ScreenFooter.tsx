import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';

/** Holds a screen's main buttons, aligned with its `ScrollContent`. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`border-t border-border`}>
      <View style={tw`w-full max-w-content gap-2 self-center px-4 pb-3 pt-2`}>{children}</View>
    </View>
  );
}
