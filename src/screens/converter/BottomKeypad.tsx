import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../providers/theme';
import { Keypad } from './Keypad';

// Five rows of 44-point keys, with their gaps and padding.
const MIN_KEYPAD_HEIGHT = 268;
const MAX_KEYPAD_HEIGHT = 380;
const KEYPAD_HEIGHT_RATIO = 0.39;

/** The keypad at the bottom of a phone's screen. */
export function BottomKeypad(): ReactNode {
  const { tw } = useTheme();
  const preferredHeight = useWindowDimensions().height * KEYPAD_HEIGHT_RATIO;
  const height = Math.min(Math.max(preferredHeight, MIN_KEYPAD_HEIGHT), MAX_KEYPAD_HEIGHT);
  return (
    <View style={[tw`px-4 py-2`, { height }]}>
      <Keypad />
    </View>
  );
}
