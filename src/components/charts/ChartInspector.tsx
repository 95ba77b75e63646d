import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import Svg, { Line } from 'react-native-svg';
import type { ChartPoint } from '../../domain/history/timeSeries';
import { useFormatter } from '../../providers/formatter';
import { useServices } from '../../providers/services';
import { useTheme } from '../../providers/theme';
import { Text } from '../Text';
import type { ChartContent } from './ChartContent';
import { TrendDot, useTrendColor } from './trend';
import type { ChartLayout } from './useChartLayout';

const DRAG_OFFSETS: [number, number] = [-6, 6];
const SCROLL_OFFSETS: [number, number] = [-10, 10];
const LONG_PRESS_DURATION_MS = 200;
const TOOLTIP_GAP = 10;

interface ChartInspectorProps {
  content: ChartContent;
  layout: ChartLayout;
}

/**
 * Shows the point under a horizontal drag or a long press. A vertical drag fails the gesture, so
 * the enclosing view scrolls. The state is kept here so that a drag does not render the plot.
 */
export function ChartInspector({ content, layout }: ChartInspectorProps): ReactNode {
  const { tw } = useTheme();
  const { haptics } = useServices();
  const [touchX, setTouchX] = useState<number | null>(null);
  const point = touchX === null ? null : layout.scale.findPoint(touchX);
  const inspectedDate = point?.date;

  useEffect(() => {
    if (inspectedDate) haptics.playTick();
  }, [haptics, inspectedDate]);

  const gesture = useMemo(() => {
    const createPan = (): PanGesture =>
      Gesture.Pan()
        .runOnJS(true)
        .onStart((event) => setTouchX(event.x))
        .onUpdate((event) => setTouchX(event.x))
        .onEnd(() => setTouchX(null));
    return Gesture.Race(
      createPan().activeOffsetX(DRAG_OFFSETS).failOffsetY(SCROLL_OFFSETS).withTestId('chart-drag'),
      createPan().activateAfterLongPress(LONG_PRESS_DURATION_MS),
    );
  }, []);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={tw`absolute inset-0`}>
        {point && <InspectedPoint point={point} content={content} layout={layout} />}
      </View>
    </GestureDetector>
  );
}

function InspectedPoint({
  point: { date, value },
  content,
  layout: { width, height, labelHeight, scale },
}: ChartInspectorProps & { point: ChartPoint }): ReactNode {
  const { tw, colors } = useTheme();
  const { formatDate } = useFormatter();
  const color = useTrendColor(content.points);
  const detail = content.formatDetail?.(date);
  const x = scale.getX(date);
  const flexDirection = x > width / 2 ? 'row-reverse' : 'row';
  const tooltipOffset = Math.min(x, width - x) + TOOLTIP_GAP;
  const textProps = { color: 'onSurfaceInverse', maxFontSizeMultiplier: 1.3 } as const;

  return (
    <>
      <Svg width={width} height={height}>
        <Line x1={x} x2={x} y2={height - labelHeight} stroke={colors.controlOutline} />
        <TrendDot x={x} y={scale.getY(value)} color={color} />
      </Svg>
      <View style={[tw`absolute inset-x-0 top-0`, { flexDirection }]}>
        {/* This spacer shrinks, so a wide tooltip covers the line instead of clipping its text. */}
        <View style={{ width: tooltipOffset, flexShrink: 1 }} />
        <View style={tw`max-w-full rounded-field bg-surfaceInverse px-3 py-2`}>
          <Text variant="caption" {...textProps}>
            {formatDate(date)}
          </Text>
          <Text variant="bodyStrong" style={{ fontVariant: ['tabular-nums'] }} {...textProps}>
            {content.formatValue(date)}
          </Text>
          {!!detail && (
            <Text variant="caption" {...textProps}>
              {detail}
            </Text>
          )}
        </View>
      </View>
    </>
  );
}
