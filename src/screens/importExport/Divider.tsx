import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../providers/theme';

export function Divider(): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`h-px bg-border`} />;
}
