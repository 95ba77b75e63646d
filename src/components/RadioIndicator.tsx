import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../providers/theme';

/** Draws a radio button. The control around it carries the role and the state. */
export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactNode {
  const { tw } = useTheme();
  const border = isSelected ? 'border-[7px] border-brand' : 'border-2 border-controlOutline';
  return <View style={tw`size-6 rounded-full ${border}`} />;
}
