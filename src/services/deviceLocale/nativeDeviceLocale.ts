import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from './DeviceLocale';

export const nativeDeviceLocale: DeviceLocale = {
  getPreferences() {
    const [{ languageCode, regionCode }] = getLocales();
    const [{ timeZone, uses24hourClock }] = getCalendars();
    return {
      languageCode,
      regionCode,
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? true,
    };
  },
};
