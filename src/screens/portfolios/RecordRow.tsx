import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../providers/theme';
import { useIsLargeText } from './useIsLargeText';

interface RecordRowProps {
  icon: ReactNode;
  /** The end-aligned column. With large text it moves below `children`. */
  figures: ReactNode;
  note?: string;
  onPress(): void;
  children: ReactNode;
}

/** The layout that a holding and a purchase share. */
export function RecordRow({ icon, figures, note, onPress, children }: RecordRowProps): ReactNode {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable style={tw`flex-row flex-wrap items-center gap-x-3 py-2`} onPress={onPress}>
      {icon}
      <View style={tw`flex-1`}>{children}</View>
      <View style={tw.style('items-end', isLargeText ? 'w-full' : 'w-[38%]')}>{figures}</View>
      {!!note && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={tw`w-full pl-12 pt-0.5`}
        >
          {note}
        </Text>
      )}
    </Touchable>
  );
}
