import { getDateError } from '../../portfolio/validatePurchase';
import type { CalendarDate } from '../../time/calendarDate';
import type { CellCause } from '../importTypes';
import { memoizeByText } from '../memoizeByText';
import { type DateCellParts, splitDateCell } from './splitDateCell';

export type DateParser = (cell: string) => { date: CalendarDate } | CellCause;

type DateOrder = 'dayFirst' | 'monthFirst' | 'ambiguous';
type UnorderedParts = Extract<DateCellParts, { kind: 'unordered' }>;

const MONTH_COUNT = 12;
/** As in POSIX, the two-digit years 69 to 99 are in the 1900s. */
const CENTURY_PIVOT = '69';

function formatDate(year: string, month: number, day: number): string {
  const century = year < CENTURY_PIVOT ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return `${fullYear}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

function getCellOrder({ first, second }: UnorderedParts): DateOrder {
  if (first > MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

function formatInOrder({ year, first, second }: UnorderedParts, order: DateOrder): string {
  return order === 'dayFirst' ? formatDate(year, second, first) : formatDate(year, first, second);
}

/** Returns a parser for the date column whose cells `getCells` returns. */
export function createDateParser(getCells: () => string[], currentDate: CalendarDate): DateParser {
  const splitCell = memoizeByText(splitDateCell);

  // Only real dates with the same separator count: `01/13/2025` says nothing about `06.01.2025`.
  const getColumnOrder = memoizeByText((separator): DateOrder => {
    const orders = new Set<DateOrder>();
    const distinctCells = new Set<string>();
    for (const cell of getCells()) distinctCells.add(cell);
    for (const parts of [...distinctCells].map(splitCell)) {
      if (parts?.kind !== 'unordered' || parts.separator !== separator) continue;
      const order = getCellOrder(parts);
      if (order === 'ambiguous' || orders.has(order)) continue;
      if (getDateError(formatInOrder(parts, order), currentDate) !== 'invalid') orders.add(order);
    }
    // No English, Spanish or Russian format puts the month first between dots.
    const [order = separator === '.' ? 'dayFirst' : 'ambiguous'] = orders;
    return orders.size > 1 ? 'ambiguous' : order;
  });

  /** Returns null if `parts` has more than one reading. */
  function resolveDate(parts: DateCellParts): string | null {
    if (parts.kind === 'ordered') return formatDate(parts.year, parts.month, parts.day);
    // `25-01-06` may start with its year.
    if (parts.separator === '-' && parts.year.length === 2) return null;

    const cellOrder = parts.first === parts.second ? 'dayFirst' : getCellOrder(parts);
    const order = cellOrder === 'ambiguous' ? getColumnOrder(parts.separator) : cellOrder;
    return order === 'ambiguous' ? null : formatInOrder(parts, order);
  }

  return memoizeByText((cell) => {
    if (getDateError(cell, currentDate) === null) return { date: cell };

    const parts = splitCell(cell);
    if (parts === null) return 'invalid';
    const date = resolveDate(parts);
    if (date === null) return 'ambiguous';
    return getDateError(date, currentDate) ?? { date };
  });
}
