import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { type ChartScale, createChartScale } from '../../domain/charts/chartScale';
import { listValueTicks, type ValueRange } from '../../domain/charts/valueAxis';
import type { ChartPoint } from '../../domain/history/timeSeries';
import { applySeparators } from '../../domain/money/numberFormat';
import { useFormatter } from '../../providers/formatter';
import { TEXT_STYLES } from '../../theme/typography';
import type { Size } from './useLayoutSize';

export const MAX_LABEL_FONT_SCALE = 1.3;
/** The upper bound of a caption's mean character width, in points. */
const CHARACTER_WIDTH = 7.8;
const LABEL_GAP = 12;
const MARKER_MARGIN = 8;

export interface ChartLayout extends Size {
  scale: ChartScale;
  labelHeight: number;
  ticks: { y: number; label: string }[];
}

/** Fits the plot between its labels: values on the right, dates below. */
export function useChartLayout(
  points: readonly ChartPoint[],
  valueRange: ValueRange,
  width: number,
  height: number,
): ChartLayout {
  const { t } = useTranslation();
  const { numberFormat } = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE);

  return useMemo(() => {
    const labelledTicks = listValueTicks(valueRange).map(({ value, digits, unit }) => {
      const number = digits.replace(/[\d.]+/, (text) => applySeparators(text, numberFormat));
      return { value, label: unit === 'one' ? number : t(`charts.units.${unit}`, { number }) };
    });
    const labelLength = Math.max(...labelledTicks.map((tick) => tick.label.length));
    const labelHeight = TEXT_STYLES.caption.lineHeight * fontScale;
    const scale = createChartScale(points, valueRange, {
      left: MARKER_MARGIN,
      right: width - labelLength * CHARACTER_WIDTH * fontScale - LABEL_GAP,
      top: LABEL_GAP,
      bottom: height - labelHeight - LABEL_GAP,
    });
    const ticks = labelledTicks.map(({ value, label }) => ({ y: scale.getY(value), label }));
    return { width, height, scale, labelHeight, ticks };
  }, [points, valueRange, width, height, fontScale, numberFormat, t]);
}
