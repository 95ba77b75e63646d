import { BASE_CODE } from '../assets/asset';
import { type ChartRange, clampStartDate, getRangeStartDate } from '../history/chartRange';
import { type ChartPoint, createPoints, forwardFill, listDates } from '../history/timeSeries';
import type { CalendarDate } from '../time/calendarDate';
import type { Ledger } from './ledger';
import { calculateValueOnDate, type ValuationContext } from './valuation';

/**
 * Returns the value of `ledgers` on each day of `range` since the first purchase, ending with the
 * snapshot. Missing closes are carried forward; a day before a held asset's first close has no
 * point.
 */
export function calculateValueHistory(
  ledgers: readonly Ledger[],
  range: ChartRange,
  context: ValuationContext,
): ChartPoint[] {
  const { currentDate } = context;
  const entryLists = ledgers.map((ledger) => ledger.entries);
  const startDate = clampStartDate(getRangeStartDate(range, currentDate), entryLists);
  if (startDate === null) return [];

  const points = calculateClosingPoints(ledgers, listDates(startDate, currentDate), context);
  const currentValue = calculateValueOnDate(ledgers, currentDate, context);
  return currentValue ? [...points, { date: currentDate, value: currentValue.toNumber() }] : points;
}

function calculateClosingPoints(
  ledgers: readonly Ledger[],
  dates: readonly CalendarDate[],
  context: ValuationContext,
): ChartPoint[] {
  const dateCount = dates.length;
  const values = new Float64Array(dateCount);
  const currencyCloses = fillCloses(context.currencyCode, dates, context);

  for (const { assetCode, entries } of ledgers) {
    const needsConversion = assetCode !== context.currencyCode;
    const closes = fillCloses(assetCode, dates, context);
    const quantities = forwardFill(entries, dates, (entry) => entry.heldQuantity.toNumber(), 0);
    for (let index = 0; index < dateCount; index += 1) {
      const quantity = quantities[index]!;
      if (quantity === 0) continue;
      const price = needsConversion ? closes[index]! / currencyCloses[index]! : 1;
      values[index]! += quantity * price;
    }
  }
  return createPoints(dates, values);
}

/** Dates before the first close take NaN, which propagates to the sum of that day. */
function fillCloses(
  assetCode: string,
  dates: readonly CalendarDate[],
  { closesByAssetCode }: ValuationContext,
): Float64Array {
  if (assetCode === BASE_CODE) return new Float64Array(dates.length).fill(1);
  return forwardFill(closesByAssetCode[assetCode] ?? [], dates, ({ close }) => Number(close), NaN);
}
