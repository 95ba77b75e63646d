import type { ChartRange } from '../history/chartRange';
import { type ChartPoint, createPoints, findLatestItem, forwardFill } from '../history/timeSeries';
import { type Decimal, ZERO } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import { addAmounts } from './amounts';
import type { Holding } from './calculateHoldings';
import { calculateValueHistory } from './calculateValueHistory';
import type { CashFlow } from './cashFlow';
import { groupBy } from './groupBy';
import { calculateValueOnDate, type ValuationContext } from './valuation';

export interface PortfolioChart {
  valuePoints: ChartPoint[];
  /**
   * The cost of all buys less the proceeds of all sales, on the dates of `valuePoints`. The line
   * ends before the first purchase that has no rate for its date.
   */
  netInvestedPoints: ChartPoint[];
  /** Returns the figures to show as text. It does one binary search per series, so suits a drag. */
  getExactFigures(date: CalendarDate): { value: Decimal | null; netInvested: Decimal | null };
}

/** `holdings` include those sold in full, and are in `context.currencyCode`. */
export function createPortfolioChart(
  holdings: readonly Holding[],
  range: ChartRange,
  context: ValuationContext,
): PortfolioChart {
  const valuePoints = calculateValueHistory(holdings, range, context);
  const dates = valuePoints.map((point) => point.date);
  const runningTotals = accumulateCashFlows(holdings.flatMap((holding) => holding.cashFlows));
  const amounts = forwardFill(runningTotals, dates, ({ amount }) => amount?.toNumber() ?? NaN, 0);

  return {
    valuePoints,
    netInvestedPoints: createPoints(dates, amounts),
    getExactFigures(date) {
      const runningTotal = findLatestItem(runningTotals, date);
      return {
        value: calculateValueOnDate(holdings, date, context),
        netInvested: runningTotal ? runningTotal.amount : ZERO,
      };
    },
  };
}

/** Returns the running total at the end of each date that has a cash flow. */
function accumulateCashFlows(cashFlows: readonly CashFlow[]): CashFlow[] {
  const cashFlowsByDate = groupBy(cashFlows, (cashFlow) => cashFlow.date);
  let total: Decimal | null = ZERO;
  return [...cashFlowsByDate.keys()].sort().map((date) => {
    for (const { amount } of cashFlowsByDate.get(date) ?? []) total = addAmounts(total, amount);
    return { date, amount: total };
  });
}
