import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createPlotData } from '../../domain/charts/createPlotData';
import { findExtremePoints } from '../../domain/charts/downsamplePoints';
import { useFormatter } from '../../providers/formatter';
import type { ChartContent } from './ChartContent';
import { ChartInspector } from './ChartInspector';
import { ChartLabels } from './ChartLabels';
import { ChartLegend } from './ChartLegend';
import { ChartPlot } from './ChartPlot';
import { useChartLayout } from './useChartLayout';
import type { Size } from './useLayoutSize';

/** A chart that has enough points. `width` is zero until it is measured. */
export function ChartFigure({
  content,
  width,
  height,
}: Size & { content: ChartContent }): ReactNode {
  const { label, points, stepLine, referenceLine, markers, formatValue } = content;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const stepPoints = stepLine?.points;
  const referenceValue = referenceLine?.value;
  const plotData = useMemo(
    () => createPlotData(points, { stepPoints, referenceValue, markers }),
    [points, stepPoints, referenceValue, markers],
  );
  const layout = useChartLayout(points, plotData.valueRange, width, height);

  const startDate = points[0]!.date;
  const endDate = points[points.length - 1]!.date;
  const { low, high } = findExtremePoints(plotData.points);
  const summary = t('charts.summary', {
    label,
    startDate: formatDate(startDate),
    startValue: formatValue(startDate),
    endDate: formatDate(endDate),
    endValue: formatValue(endDate),
    low: formatValue(low.date),
    high: formatValue(high.date),
  });

  return (
    <>
      <View accessible role="img" aria-label={summary} style={{ height }}>
        {width > 0 && (
          <>
            <ChartPlot plotData={plotData} layout={layout} />
            <ChartLabels layout={layout} />
            <ChartInspector content={content} layout={layout} />
          </>
        )}
      </View>
      <ChartLegend content={content} plotData={plotData} />
    </>
  );
}
