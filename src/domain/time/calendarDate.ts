import { millisecondsInDay } from 'date-fns/constants';

/** A `YYYY-MM-DD` date. It has no time zone, and sorts chronologically as text. */
export type CalendarDate = string;

export function getUtcDate(time: Date): CalendarDate {
  return time.toISOString().slice(0, 10);
}

/** Returns the date of `time` in the device's time zone. */
export function getLocalDate(time: Date): CalendarDate {
  return getUtcDate(new Date(Date.UTC(time.getFullYear(), time.getMonth(), time.getDate())));
}

/** Returns noon of `date` in the device's time zone. Midnight may be skipped by daylight saving. */
export function getLocalNoon(date: CalendarDate): Date {
  const utcTime = new Date(date);
  return new Date(utcTime.getUTCFullYear(), utcTime.getUTCMonth(), utcTime.getUTCDate(), 12);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}
