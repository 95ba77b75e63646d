import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../providers/theme';
import { Skeleton } from '../Skeleton';

const SILHOUETTE_PATH =
  'M0 66C10 66 12 44 22 44S34 58 44 58 56 24 68 24 78 36 86 36 94 14 100 12V100H0Z';

/** A grey area in the shape of a chart, which fills its parent. */
export function ChartSilhouette(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Path d={SILHOUETTE_PATH} fill={colors.surfaceMuted} />
    </Svg>
  );
}

export function ChartSkeleton({ height }: { height: number }): ReactNode {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('charts.loading')}
      style={[tw`gap-2`, { height }]}
    >
      <View style={tw`flex-1`}>
        <ChartSilhouette />
      </View>
      <View style={tw`flex-row justify-between`}>
        <Skeleton style={tw`h-3 w-12`} />
        <Skeleton style={tw`h-3 w-12`} />
        <Skeleton style={tw`h-3 w-12`} />
      </View>
    </View>
  );
}
