import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ru } from 'date-fns/locale/ru';
import type { Language } from '../domain/settings/settings';
import { type CalendarDate, getLocalDate, getLocalNoon } from '../domain/time/calendarDate';

export interface DateFormatter {
  /** `4 Jan 2027` */
  formatDate(date: CalendarDate): string;
  /** `4 Jan` */
  formatDayMonth(date: CalendarDate): string;
  /** `Jan 2027` */
  formatMonthYear(date: CalendarDate): string;
  /** `14:00` or `2:00 PM`, as the device's clock shows it. */
  formatTime(time: Date): string;
  /** `14:00` on the date of `currentTime`, and `4 Jan, 14:00` on any other. */
  formatDateTime(time: Date, currentTime: Date): string;
}

// Functions, so that only the module of the language in use is evaluated.
const LOCALE_GETTERS: Record<Language, () => Locale> = {
  en: () => enUS,
  es: () => es,
  ru: () => ru,
};

export function createDateFormatter(language: Language, uses24HourClock: boolean): DateFormatter {
  const applyPattern = (time: Date, pattern: string): string =>
    format(time, pattern, { locale: LOCALE_GETTERS[language]() });
  const timePattern = uses24HourClock ? 'HH:mm' : 'h:mm a';

  return {
    formatDate: (date) => applyPattern(getLocalNoon(date), 'd MMM yyyy'),
    formatDayMonth: (date) => applyPattern(getLocalNoon(date), 'd MMM'),
    formatMonthYear: (date) => applyPattern(getLocalNoon(date), 'LLL yyyy'),
    formatTime: (time) => applyPattern(time, timePattern),
    formatDateTime(time, currentTime) {
      const isToday = getLocalDate(time) === getLocalDate(currentTime);
      return applyPattern(time, isToday ? timePattern : `d MMM, ${timePattern}`);
    },
  };
}
