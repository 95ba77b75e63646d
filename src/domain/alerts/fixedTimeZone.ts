import { minutesInHour } from 'date-fns/constants';

/** Zones without daylight saving time, for the offsets that the `Etc` zones lack. */
const TIME_ZONE_BY_OFFSET_MINUTES = new Map([
  [-570, 'Pacific/Marquesas'],
  [210, 'Asia/Tehran'],
  [270, 'Asia/Kabul'],
  [330, 'Asia/Kolkata'],
  [345, 'Asia/Kathmandu'],
  [390, 'Asia/Yangon'],
  [525, 'Australia/Eucla'],
  [570, 'Australia/Darwin'],
]);

/** Returns an IANA zone that is always `offsetMinutes` ahead of UTC, or else the nearest hour. */
export function getFixedTimeZone(offsetMinutes: number): string {
  const offsetHours = Math.round(offsetMinutes / minutesInHour);
  // The names of the `Etc` zones invert the sign: `Etc/GMT-3` is UTC+3.
  const sign = offsetHours > 0 ? '-' : '+';
  return TIME_ZONE_BY_OFFSET_MINUTES.get(offsetMinutes) ?? `Etc/GMT${sign}${Math.abs(offsetHours)}`;
}
