import { type ReactNode, useId } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import { FocusedStatusBar } from '../../components/FocusedStatusBar';
import { useTheme } from '../../providers/theme';

/** Darkens the top of an image, so that the light status bar is legible over white paper. */
export function StatusBarScrim(): ReactNode {
  const { tw, colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-x-0 top-0 h-32`}>
      <FocusedStatusBar style="light" />
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.darkCell} stopOpacity={0.75} />
            <Stop offset={1} stopColor={colors.darkCell} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
