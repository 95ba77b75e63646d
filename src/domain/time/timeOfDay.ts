/** An `HH:MM` time on the 24-hour clock. It has no date and no time zone. */
export type TimeOfDay = string;

/** Returns the hours and minutes of `time` in the device's time zone. */
export function getTimeOfDay(time: Date): TimeOfDay {
  const parts = [time.getHours(), time.getMinutes()];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns `timeOfDay` in the device's time zone, on a date without a daylight saving change. */
export function parseTimeOfDay(timeOfDay: TimeOfDay): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return new Date(2001, 0, 10, hours, minutes);
}
