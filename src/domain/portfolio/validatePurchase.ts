import { MIN_HISTORY_DATE } from '../history/chartRange';
import { type Decimal, MAX_AMOUNT, QUOTIENT_DECIMALS } from '../money/decimal';
import type { CalendarDate } from '../time/calendarDate';
import { MAX_NOTE_LENGTH } from './purchase';

/** An earlier date is a mistyped year, and would add centuries to the All chart. */
export const MIN_PURCHASE_DATE = MIN_HISTORY_DATE;
export const MAX_PURCHASE_DECIMALS = QUOTIENT_DECIMALS;

const DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-\d\d$/;
const MAX_AMOUNT_EXPONENT = MAX_AMOUNT.e ?? 0;

type NumberError = 'tooLarge' | 'tooManyDecimals';
export type QuantityError = 'zero' | NumberError;
export type PriceError = 'negative' | NumberError;
export type DateError = 'invalid' | 'future' | 'tooEarly';
export type NoteError = 'tooLong';

export function getQuantityError(quantity: Decimal): QuantityError | null {
  return quantity.isZero() ? 'zero' : getNumberError(quantity);
}

/** Validates a unit price or a fee. Zero is valid, as for a gift. */
export function getPriceError(price: Decimal): PriceError | null {
  return price.isNegative() && !price.isZero() ? 'negative' : getNumberError(price);
}

export function getDateError(date: string, currentDate: CalendarDate): DateError | null {
  if (!isCalendarDate(date)) return 'invalid';
  if (date > currentDate) return 'future';
  return date < MIN_PURCHASE_DATE ? 'tooEarly' : null;
}

export function getNoteError(note: string): NoteError | null {
  return note.length > MAX_NOTE_LENGTH ? 'tooLong' : null;
}

/** `Date` parses 30 February as a day of March, hence the comparison. */
function isCalendarDate(text: string): boolean {
  return DATE_PATTERN.test(text) && new Date(text).getUTCDate() === Number(text.slice(-2));
}

function getNumberError(value: Decimal): NumberError | null {
  // An import validates 50,000 rows, and the exponent decides most of them without allocating.
  const hasSmallExponent = value.e !== null && value.e < MAX_AMOUNT_EXPONENT;
  if (!hasSmallExponent && !value.abs().isLessThanOrEqualTo(MAX_AMOUNT)) return 'tooLarge';
  return (value.decimalPlaces() ?? 0) > MAX_PURCHASE_DECIMALS ? 'tooManyDecimals' : null;
}
