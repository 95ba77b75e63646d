import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsWideLayout, useTheme } from '../../providers/theme';
import { Keypad } from './Keypad';

// Five rows of 44-point keys, with their gaps and padding.
const MIN_KEYPAD_HEIGHT = 268;
const MAX_KEYPAD_HEIGHT = 380;
const KEYPAD_HEIGHT_RATIO = 0.4;

/** Sets the keypad below `children`, or beside them on a wide screen. */
export function KeypadLayout({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  const isWide = useIsWideLayout();
  const preferredHeight = useWindowDimensions().height * KEYPAD_HEIGHT_RATIO;
  const height = Math.min(Math.max(preferredHeight, MIN_KEYPAD_HEIGHT), MAX_KEYPAD_HEIGHT);

  return (
    <View style={tw.style('flex-1', { 'flex-row': isWide })}>
      <View style={tw`flex-1`}>{children}</View>
      <View
        style={isWide ? tw`h-full max-h-140 w-[44%] self-end p-6` : [tw`px-4 py-2`, { height }]}
      >
        <Keypad />
      </View>
    </View>
  );
}
