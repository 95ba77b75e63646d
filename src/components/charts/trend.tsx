import type { ReactNode } from 'react';
import { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';
import { PERCENTAGE_DECIMALS } from '../../domain/history/formatChange';
import type { ChartPoint } from '../../domain/history/timeSeries';
import { useTheme } from '../../providers/theme';

export const LINE_WIDTH = 2;
const DOT_RADIUS = 4;
/** The space that a `TrendDot` needs around the line. */
export const DOT_MARGIN = DOT_RADIUS + LINE_WIDTH;
/** A smaller relative change is shown as 0.00%. */
const MIN_TREND_RATIO = (0.5 * 10 ** -PERCENTAGE_DECIMALS) / 100;

export function useTrendColor(points: readonly ChartPoint[]): string {
  const { colors } = useTheme();
  const startValue = points[0]!.value;
  const change = points[points.length - 1]!.value - startValue;
  if (Math.abs(change) <= startValue * MIN_TREND_RATIO) return colors.textSecondary;
  return change < 0 ? colors.loss : colors.gain;
}

/** Defines the fill below a line, which a shape takes as `url(#<id>)`. */
export function TrendGradient({ id, color }: { id: string; color: string }): ReactNode {
  return (
    <Defs>
      <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={color} stopOpacity={0.28} />
        <Stop offset="1" stopColor={color} stopOpacity={0} />
      </LinearGradient>
    </Defs>
  );
}

export function TrendDot({ x, y, color }: { x: number; y: number; color: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Circle
      cx={x}
      cy={y}
      r={DOT_RADIUS}
      fill={colors.card}
      stroke={color}
      strokeWidth={LINE_WIDTH}
    />
  );
}
