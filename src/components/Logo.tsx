import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../providers/theme';
import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../theme/logo';
import { Text } from './Text';

export function Logo(): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View accessible role="heading" aria-label="Kurso" style={tw`flex-row items-center gap-2`}>
      <Svg width={32} height={32} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={30} fill={colors.onBrand} />
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={colors.brand}
          strokeWidth={LOGO_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading" color="onBrand" allowFontScaling={false}>
        kurso
      </Text>
    </View>
  );
}
