import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../providers/theme';

const MAX_OPACITY = 0.25;
const MIN_OPACITY = 0.1;
const PULSE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. `style` gives its size. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const { tw } = useTheme();
  const opacity = useSharedValue(MAX_OPACITY);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View aria-hidden style={[tw`rounded-lg bg-controlOutline`, style, pulseStyle]} />
  );
}
