import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChartRange } from '../../domain/history/chartRange';
import { getPairRateOnDate } from '../../domain/history/marketData';
import { UNAVAILABLE_TEXT } from '../../domain/money/formatAmount';
import type { CalendarDate } from '../../domain/time/calendarDate';
import { useFormatter } from '../../providers/formatter';
import { type PairSeriesQuery, usePairSeries } from '../../providers/usePairSeries';
import { LineChart, type LineChartProps } from './LineChart';

interface PairProps extends Pick<
  LineChartProps,
  'referenceLine' | 'markers' | 'height' | 'formatDetail'
> {
  baseCode: string;
  quoteCode: string;
}

/** Loads and draws the units of `quoteCode` per unit of `baseCode`. */
export function PairChart({ range, ...props }: PairProps & { range: ChartRange }): ReactNode {
  const query = usePairSeries(props.baseCode, props.quoteCode, range);
  return <PairSeriesChart query={query} {...props} />;
}

/** A `PairChart` for a caller that also shows figures of `query`. */
export function PairSeriesChart({
  baseCode,
  quoteCode,
  query: { series, market, status, retry },
  ...props
}: PairProps & { query: PairSeriesQuery }): ReactNode {
  const { t } = useTranslation();
  const { formatRate } = useFormatter();

  function formatValue(date: CalendarDate): string {
    const rate = market && getPairRateOnDate(baseCode, quoteCode, date, market);
    return rate ? `${formatRate(rate)} ${quoteCode}` : UNAVAILABLE_TEXT;
  }

  return (
    <LineChart
      label={t('charts.pairLabel', { baseCode, quoteCode })}
      points={series?.points ?? []}
      status={status}
      onRetry={retry}
      formatValue={formatValue}
      {...props}
    />
  );
}
