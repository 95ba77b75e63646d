import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../providers/theme';

/** A labelled figure in a `ListCard`. A figure that does not fit beside `label` moves below it. */
export function FigureRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View
      accessible
      style={tw`flex-row flex-wrap items-center gap-x-3 border-t border-border py-2.5`}
    >
      <Text variant="detail" color="textSecondary" style={tw`py-0.5`}>
        {label}
      </Text>
      <View style={tw`shrink grow items-end`}>{children}</View>
    </View>
  );
}
