import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../providers/formatter';
import { useTheme } from '../../providers/theme';
import { Text, type TextProps } from '../Text';
import { type ChartLayout, MAX_LABEL_FONT_SCALE } from './useChartLayout';

/** A longer range is labelled by month and year. */
const MAX_DAY_LABEL_RANGE_DAYS = 180;

export function ChartLabels({ layout }: { layout: ChartLayout }): ReactNode {
  const { scale, ticks, labelHeight } = layout;
  const { left, right } = scale.bounds;
  const { tw } = useTheme();
  const { formatDayMonth, formatMonthYear } = useFormatter();
  const formatLabel = scale.dayCount > MAX_DAY_LABEL_RANGE_DAYS ? formatMonthYear : formatDayMonth;
  const dates = new Set([left, (left + right) / 2, right].map(scale.getDate));

  return (
    <>
      {ticks.map(({ y, label }) => (
        <AxisLabel key={y} style={[tw`absolute right-0`, { top: y - labelHeight / 2 }]}>
          {label}
        </AxisLabel>
      ))}
      <View style={[tw`absolute bottom-0 flex-row justify-between`, { left, width: right - left }]}>
        {[...dates].map((date) => (
          <AxisLabel key={date}>{formatLabel(date)}</AxisLabel>
        ))}
      </View>
    </>
  );
}

function AxisLabel({ style, children }: Pick<TextProps, 'style' | 'children'>): ReactNode {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
    >
      {children}
    </Text>
  );
}
