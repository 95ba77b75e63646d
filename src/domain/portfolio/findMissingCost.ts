import type { CalendarDate } from '../time/calendarDate';
import type { Holding } from './calculateHoldings';

interface MissingCost {
  assetCode: string;
  date: CalendarDate;
}

/** Returns the asset and the date of the latest purchase that has no rate for its date, or null. */
export function findMissingCost(holdings: readonly Holding[]): MissingCost | null {
  let latest: MissingCost | null = null;
  for (const { assetCode, cashFlows } of holdings) {
    for (const { amount, date } of cashFlows) {
      if (amount === null && (latest === null || date > latest.date)) latest = { assetCode, date };
    }
  }
  return latest;
}
