import { type ReactNode, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { createChartScale } from '../../domain/charts/chartScale';
import { downsamplePoints } from '../../domain/charts/downsamplePoints';
import { getValueRange } from '../../domain/charts/valueAxis';
import { type ChartPoint, MIN_CHART_POINT_COUNT } from '../../domain/history/timeSeries';
import { ChartSilhouette } from './ChartSkeleton';
import { DOT_MARGIN, LINE_WIDTH, TrendDot, TrendGradient, useTrendColor } from './trend';
import { type Size, useLayoutSize } from './useLayoutSize';

const MAX_POINT_COUNT = 60;
/** The share of the height that the line may use. The gradient fades out in the rest. */
const LINE_HEIGHT_RATIO = 0.8;

interface SparklineProps {
  points: readonly ChartPoint[];
  /** Shows a skeleton while there are too few `points`. */
  isLoading?: boolean;
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

/** A decorative trend line. It is plain SVG, so lists and the launch path do not load Victory. */
export function Sparkline({ points, isLoading = false, style }: SparklineProps): ReactNode {
  const [size, onLayout] = useLayoutSize();
  const hasLine = points.length >= MIN_CHART_POINT_COUNT;
  return (
    <View aria-hidden style={style} onLayout={onLayout}>
      {hasLine && size.width > 0 && <SparklinePath points={points} {...size} />}
      {!hasLine && isLoading && <ChartSilhouette />}
    </View>
  );
}

function SparklinePath({
  points,
  width,
  height,
}: Size & Pick<SparklineProps, 'points'>): ReactNode {
  const gradientId = useId();
  const color = useTrendColor(points);
  const sampledPoints = downsamplePoints(points, MAX_POINT_COUNT);
  const valueRange = getValueRange(sampledPoints.map((point) => point.value));
  const { getX, getY, bounds } = createChartScale(points, valueRange, {
    left: LINE_WIDTH,
    right: width - DOT_MARGIN,
    top: DOT_MARGIN,
    bottom: height * LINE_HEIGHT_RATIO,
  });
  const linePath = `M${sampledPoints.map(({ date, value }) => `${getX(date)} ${getY(value)}`).join('L')}`;

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <TrendGradient id={gradientId} color={color} />
      <Path d={`${linePath}V${height}H${bounds.left}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <TrendDot x={bounds.right} y={getY(points[points.length - 1]!.value)} color={color} />
    </Svg>
  );
}
