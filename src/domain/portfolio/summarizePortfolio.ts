import type { Change } from '../history/change';
import { type ChartRange, getRangeStartDate } from '../history/chartRange';
import type { ChartPoint } from '../history/timeSeries';
import type { CalendarDate } from '../time/calendarDate';
import { calculateDailyChange } from './calculateDailyChange';
import { calculateValueHistory } from './calculateValueHistory';
import type { Ledger } from './ledger';
import { calculateTotalValue, type TotalValue } from './totals';
import type { ValuationContext } from './valuation';

const SPARKLINE_RANGE: ChartRange = '1M';

/** The figures of a portfolio's card. None of them depends on what the purchases cost. */
export interface PortfolioSummary {
  total: TotalValue;
  dailyChange: Change | null;
  sparklinePoints: ChartPoint[];
}

/** Returns the earliest date whose closes `summarizePortfolio` needs. */
export function getSummaryStartDate(
  currentDate: CalendarDate,
  previousCloseDate: CalendarDate,
): CalendarDate {
  const sparklineStartDate = getRangeStartDate(SPARKLINE_RANGE, currentDate);
  return previousCloseDate < sparklineStartDate ? previousCloseDate : sparklineStartDate;
}

export function summarizePortfolio(
  ledgers: readonly Ledger[],
  previousCloseDate: CalendarDate,
  context: ValuationContext,
): PortfolioSummary {
  return {
    total: calculateTotalValue(ledgers, context),
    dailyChange: calculateDailyChange(ledgers, previousCloseDate, context),
    sparklinePoints: calculateValueHistory(ledgers, SPARKLINE_RANGE, context),
  };
}
