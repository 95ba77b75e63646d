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

  function formatFigure(date: CalendarDate, name: 'value' | 'netInvested'): string {
    const amount = chart?.getExactFigures(date)[name];
    return amount ? formatMoney(amount, currencyCode) : UNAVAILABLE_TEXT;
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
        formatValue={(date) => formatFigure(date, 'value')}
        formatDetail={(date) =>
          t('portfolios.detail.netInvestedAmount', { amount: formatFigure(date, 'netInvested') })
        }
        onRetry={() => {
          retry();
          figures.valuation.retry();
        }}
      />
      <RangeControl value={range} onChange={setRange} />
    </>
  );
}
