import { millisecondsInDay } from 'date-fns/constants';
import type { CalendarDate } from '../time/calendarDate';

/** Returns the days from 1970-01-01 to `date`. */
export function getDayNumber(date: CalendarDate): number {
  return Date.parse(date) / millisecondsInDay;
}
