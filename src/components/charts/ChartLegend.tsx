import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { PlotData } from '../../domain/charts/createPlotData';
import { useTheme } from '../../providers/theme';
import { Text } from '../Text';
import type { ChartContent } from './ChartContent';
import {
  MARKER_KINDS,
  MARKER_STYLES,
  OVERLAY_LINE_KINDS,
  OVERLAY_LINE_STYLES,
  OVERLAY_LINE_WIDTH,
} from './overlayStyles';

const SAMPLE_WIDTH = 18;

interface ChartLegendProps {
  content: ChartContent;
  plotData: PlotData;
}

export function ChartLegend({
  content,
  plotData: { lines, markers },
}: ChartLegendProps): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const lineKinds = OVERLAY_LINE_KINDS.filter((kind) => lines[kind]);
  const markerKinds = MARKER_KINDS.filter((kind) => markers.some((marker) => marker.kind === kind));
  if (lineKinds.length + markerKinds.length === 0) return null;

  return (
    <View style={tw`flex-row flex-wrap gap-x-4 gap-y-1 pl-2`}>
      {lineKinds.map((kind) => {
        const { label } = content[`${kind}Line`]!;
        const { position } = lines[kind]!;
        const { color, dashPattern } = OVERLAY_LINE_STYLES[kind];
        return (
          <LegendItem
            key={kind}
            label={position === 'inside' ? label : t(`charts.legend.${position}`, { label })}
          >
            <Svg width={SAMPLE_WIDTH} height={2}>
              <Line
                x2={SAMPLE_WIDTH}
                y1={1}
                y2={1}
                stroke={colors[color]}
                strokeDasharray={dashPattern}
                strokeWidth={OVERLAY_LINE_WIDTH}
              />
            </Svg>
          </LegendItem>
        );
      })}
      {markerKinds.map((kind) => (
        <LegendItem key={kind} label={t(`charts.legend.${kind}`)}>
          <Text variant="caption" color={MARKER_STYLES[kind].color}>
            {MARKER_STYLES[kind].glyph}
          </Text>
        </LegendItem>
      ))}
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`shrink flex-row items-center gap-1.5`}>
      <View aria-hidden>{children}</View>
      <Text variant="caption" color="textSecondary" style={tw`shrink`}>
        {label}
      </Text>
    </View>
  );
}
