export interface LocalePreferences {
  languageCode: string | null;
  regionCode: string | null;
  /** An IANA name such as `America/Mexico_City`. */
  timeZone: string;
  uses24HourClock: boolean;
}

export interface DeviceLocale {
  getPreferences(): LocalePreferences;
}
