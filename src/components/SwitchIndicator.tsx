import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../providers/theme';

const THUMB_TRAVEL = 20;
const TRAVEL_DURATION_MS = 150;

/** Draws a switch. The control around it carries the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRAVEL_DURATION_MS }) },
    ],
  }));
  return (
    <View style={tw`w-12.5 rounded-full p-0.5 ${isOn ? 'bg-brand' : 'bg-controlOutline'}`}>
      <Animated.View style={[tw`size-6.5 rounded-full bg-cell`, thumbStyle]} />
    </View>
  );
}
