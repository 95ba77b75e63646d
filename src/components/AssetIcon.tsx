import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { useTheme } from '../providers/theme';
import assetIcons from '../theme/generated/assetIcons.json';
import { Text } from './Text';

const SVG_BY_CODE: Record<string, string> = assetIcons;

interface AssetIconProps {
  code: string;
  size?: number;
}

/** The round flag or coin of an asset, or a monogram if the icon packs lack it. */
export const AssetIcon = memo(function AssetIcon({ code, size = 36 }: AssetIconProps): ReactNode {
  const { tw } = useTheme();
  const svg = SVG_BY_CODE[code];
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center overflow-hidden rounded-full`,
        !svg && tw`bg-surfaceInverse`,
        { width: size, height: size },
      ]}
    >
      {svg ? (
        <SvgXml xml={svg} width={size} height={size} />
      ) : (
        <Text
          variant="bodyStrong"
          color="onSurfaceInverse"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size }}
        >
          {code.slice(0, 2)}
        </Text>
      )}
    </View>
  );
});
