import { BASE_CODE } from '../assets/asset';
import { clampStartDate } from '../history/chartRange';
import type { CloseDates, CloseRange, CloseRequest } from '../history/closeRequest';
import type { CalendarDate } from '../time/calendarDate';
import { groupBy } from './groupBy';
import type { Ledger } from './ledger';

/**
 * Returns the closes that value `ledgers` from `startDate` on. `startDate` is `getRangeStartDate`
 * for a chart, and `getPreviousCloseDate` for the total, the holdings' values and today's change.
 */
export function getValueCloseRanges(
  ledgers: readonly Ledger[],
  currencyCode: string,
  startDate: CalendarDate,
): CloseRange[] {
  const heldLedgers = ledgers.filter((ledger) => isHeldSince(ledger, startDate));
  return groupByRequiredCode(heldLedgers, (ledger) => ledger.assetCode, currencyCode).map(
    ([assetCode, dependentLedgers]) => {
      const entryLists = dependentLedgers.map((ledger) => ledger.entries);
      return { assetCode, startDate: clampStartDate(startDate, entryLists) ?? startDate };
    },
  );
}

/** Returns the closes that average prices, profits and the net-invested line need. */
export function getCostCloseDates(ledgers: readonly Ledger[], currencyCode: string): CloseDates[] {
  const entries = ledgers.flatMap((ledger) => ledger.entries);
  return groupByRequiredCode(entries, (entry) => entry.record.priceCurrency, currencyCode).map(
    ([assetCode, dependentEntries]) => ({
      assetCode,
      dates: [...new Set(dependentEntries.map((entry) => entry.date))].sort(),
    }),
  );
}

/** Returns the closes that the holdings and today's change need. */
export function getHoldingCloseRequest(
  ledgers: readonly Ledger[],
  currencyCode: string,
  previousCloseDate: CalendarDate,
): CloseRequest {
  return {
    ranges: getValueCloseRanges(ledgers, currencyCode, previousCloseDate),
    dates: getCostCloseDates(ledgers, currencyCode),
  };
}

function isHeldSince({ quantity, entries }: Ledger, startDate: CalendarDate): boolean {
  return !quantity.isZero() || entries.some((entry) => entry.date > startDate);
}

/** Lists each item under every code whose close its conversion to `targetCode` needs. */
function groupByRequiredCode<Item>(
  items: readonly Item[],
  getSourceCode: (item: Item) => string,
  targetCode: string,
): [string, Item[]][] {
  const convertedItems = items.filter((item) => getSourceCode(item) !== targetCode);
  const itemsByCode = groupBy(convertedItems, getSourceCode);
  if (convertedItems.length > 0) itemsByCode.set(targetCode, convertedItems);
  itemsByCode.delete(BASE_CODE);
  return [...itemsByCode];
}
