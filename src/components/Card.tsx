import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from '../providers/theme';

export function Card({ style, ...props }: ViewProps): ReactNode {
  const { tw } = useTheme();
  return <View style={[tw`rounded-card border border-border bg-card p-4`, style]} {...props} />;
}
