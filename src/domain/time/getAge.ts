import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

export interface Age {
  unit: 'now' | 'minutes' | 'hours' | 'days';
  count: number;
}

/** Returns the age of `time` in its largest whole unit. A future `time` counts as now. */
export function getAge(time: Date, currentTime: Date): Age {
  const minutes = Math.floor((currentTime.getTime() - time.getTime()) / millisecondsInMinute);
  if (minutes < 1) return { unit: 'now', count: 0 };
  if (minutes < minutesInHour) return { unit: 'minutes', count: minutes };
  if (minutes < minutesInDay) return { unit: 'hours', count: Math.floor(minutes / minutesInHour) };
  return { unit: 'days', count: Math.floor(minutes / minutesInDay) };
}
