import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { HistoryStatus } from '../../domain/history/closeRequest';
import { MIN_CHART_POINT_COUNT } from '../../domain/history/timeSeries';
import { useTheme } from '../../providers/theme';
import type { ChartContent } from './ChartContent';
import { ChartFigure } from './ChartFigure';
import { ChartSkeleton } from './ChartSkeleton';
import { ChartPlaceholder, IncompleteChartNote } from './ChartStatus';
import { useLayoutSize } from './useLayoutSize';

export interface LineChartProps extends ChartContent {
  status: HistoryStatus;
  onRetry(): void;
  /** Includes the date labels, but not the legend. */
  height?: number;
}

/** Draws `points` whatever the `status`. With too few of them it shows the reason instead. */
export function LineChart({
  status,
  onRetry,
  height = 180,
  ...content
}: LineChartProps): ReactNode {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const [size, onLayout] = useLayoutSize();

  if (content.points.length >= MIN_CHART_POINT_COUNT) {
    return (
      <View style={tw`gap-2`} onLayout={onLayout}>
        <ChartFigure content={content} width={size.width} height={height} />
        {status === 'loading' && (
          <ActivityIndicator
            aria-label={t('charts.loading')}
            color={colors.textSecondary}
            style={tw`absolute left-0 top-0`}
          />
        )}
        {(status === 'offline' || status === 'failed') && (
          <IncompleteChartNote status={status} onRetry={onRetry} />
        )}
      </View>
    );
  }

  return (
    <View onLayout={onLayout}>
      {status === 'loading' ? (
        // The previous chart's height keeps the range control still while another range loads.
        <ChartSkeleton height={Math.max(height, size.height)} />
      ) : (
        <ChartPlaceholder status={status} minHeight={height} onRetry={onRetry} />
      )}
    </View>
  );
}
