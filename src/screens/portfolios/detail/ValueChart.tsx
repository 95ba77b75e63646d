import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../../components/charts/LineChart';
import { RangeControl } from '../../../components/charts/RangeControl';
import { type ChartRange, getRangeStartDate } from '../../../domain/history/chartRange';
import type { ChartPoint } from '../../../domain/history/timeSeries';
import { UNAVAILABLE_TEXT } from '../../../domain/money/formatAmount';
import { createPortfolioChart } from '../../../domain/portfolio/createPortfolioChart';
import { getValueCloseRanges } from '../../../domain/portfolio/requiredCloses';
import type { CalendarDate } from '../../../domain/time/calendarDate';
import { useFormatter } from '../../../providers/formatter';
import { useCloses } from '../../../providers/useCloses';
import type { PortfolioFigures } from '../usePortfolioFigures';

const NO_POINTS: ChartPoint[] = [];

/** The value and the net invested amount over a range. It loads only the closes of that range. */
export function ValueChart({ figures }: { figures: PortfolioFigures }): ReactNode {
  const { holdings, ledgers } = figures;
  const { currencyCode, currentDate } = figures.valuation.context;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [range, setRange] = useState<ChartRange>('1M');
  const { market, status, retry } = useCloses({
    ranges: getValueCloseRanges(ledgers, currencyCode, getRangeStartDate(range, currentDate)),
  });
  const chart = useMemo(
    () => holdings && market && createPortfolioChart(holdings, range, { ...market, currencyCode }),
    [holdings, market, range, currencyCode],
  );

  function formatValue(date: CalendarDate): string {
    const value = chart?.getExactFigures(date).value;
    return value ? formatMoney(value, currencyCode) : UNAVAILABLE_TEXT;
  }

  function formatNetInvested(date: CalendarDate): string | null {
    const netInvested = chart?.getExactFigures(date).netInvested;
    if (!netInvested) return null;
    const amount = formatMoney(netInvested, currencyCode);
    return t('portfolios.detail.netInvestedAmount', { amount });
  }

  return (
    <>
      <LineChart
        label={t('portfolios.detail.chart')}
        points={chart?.valuePoints ?? NO_POINTS}
        stepLine={{
          label: t('portfolios.detail.netInvested'),
          points: chart?.netInvestedPoints ?? NO_POINTS,
        }}
        status={chart ? status : 'loading'}
        formatValue={formatValue}
        formatDetail={formatNetInvested}
        onRetry={() => {
          retry();
          figures.valuation.retry();
        }}
      />
      <RangeControl value={range} onChange={setRange} />
    </>
  );
}
