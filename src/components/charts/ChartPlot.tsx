import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { VictoryArea, VictoryLine, VictoryScatter } from 'victory-native';
import { mergeMarkers } from '../../domain/charts/chartMarkers';
import type { PlotData } from '../../domain/charts/createPlotData';
import type { ChartPoint } from '../../domain/history/timeSeries';
import { useTheme } from '../../providers/theme';
import {
  MARKER_KINDS,
  MARKER_STYLES,
  OVERLAY_LINE_KINDS,
  OVERLAY_LINE_STYLES,
  OVERLAY_LINE_WIDTH,
} from './overlayStyles';
import { LINE_WIDTH, TrendDot, TrendGradient, useTrendColor } from './trend';
import type { ChartLayout } from './useChartLayout';

const MARKER_SIZE = 7;

interface ChartPlotProps {
  plotData: PlotData;
  layout: ChartLayout;
}

export const ChartPlot = memo(function ChartPlot({ plotData, layout }: ChartPlotProps): ReactNode {
  const { points, lines } = plotData;
  const { width, scale, ticks } = layout;
  const { colors } = useTheme();
  const color = useTrendColor(points);
  const gradientId = useId();
  const height = layout.height - layout.labelHeight;
  const markers = mergeMarkers(plotData.markers, scale);

  // Victory's domain is the SVG's own size, so the labels, the drag and the plot share `scale`.
  const toCoordinates = ({ date, value }: ChartPoint): { x: number; y: number } => ({
    x: scale.getX(date),
    y: height - scale.getY(value),
  });
  const domain: Record<'x' | 'y', [number, number]> = { x: [0, width], y: [0, height] };
  const frame = { standalone: false, width, height, padding: 0, domain, groupComponent: <G /> };

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <TrendGradient id={gradientId} color={color} />
        {ticks.map(({ y }) => (
          <Line
            key={y}
            x1={scale.bounds.left}
            x2={scale.bounds.right}
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        ))}
        <VictoryArea
          {...frame}
          data={points.map(toCoordinates)}
          style={{
            data: {
              fill: `url(#${gradientId})`,
              stroke: color,
              strokeWidth: LINE_WIDTH,
              strokeLinecap: 'round',
              strokeLinejoin: 'round',
            },
          }}
        />
        {OVERLAY_LINE_KINDS.map(
          (kind) =>
            lines[kind]?.position === 'inside' && (
              <VictoryLine
                key={kind}
                {...frame}
                interpolation="stepAfter"
                data={lines[kind].points.map(toCoordinates)}
                style={{
                  data: {
                    stroke: colors[OVERLAY_LINE_STYLES[kind].color],
                    strokeDasharray: OVERLAY_LINE_STYLES[kind].dashPattern,
                    strokeWidth: OVERLAY_LINE_WIDTH,
                  },
                }}
              />
            ),
        )}
        <TrendDot
          x={scale.bounds.right}
          y={scale.getY(points[points.length - 1]!.value)}
          color={color}
        />
        {MARKER_KINDS.map((kind) => (
          <VictoryScatter
            key={kind}
            {...frame}
            data={markers.filter((marker) => marker.kind === kind).map(toCoordinates)}
            symbol={MARKER_STYLES[kind].symbol}
            size={MARKER_SIZE}
            style={{
              data: {
                fill: colors[MARKER_STYLES[kind].color],
                stroke: colors.background,
                strokeWidth: 1.5,
              },
            }}
          />
        ))}
      </Svg>
    </View>
  );
});
