export const LANGUAGES = ['en', 'es', 'ru'] as const;
export const APPEARANCES = ['auto', 'light', 'dark'] as const;
export const CONVERTER_LAYOUTS = ['modern', 'classic'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type ConverterLayout = (typeof CONVERTER_LAYOUTS)[number];
export type AnalyticsConsent = 'unset' | 'granted' | 'denied';

export interface Settings {
  language: Language;
  appearance: Appearance;
  layout: ConverterLayout;
  displayCurrency: string;
  localeFormatting: boolean;
  analyticsConsent: AnalyticsConsent;
  isOnboardingComplete: boolean;
}

export function createDefaultSettings(deviceLanguageCode: string | null): Settings {
  return {
    language: LANGUAGES.find((language) => language === deviceLanguageCode) ?? 'en',
    appearance: 'auto',
    layout: 'modern',
    displayCurrency: 'USD',
    localeFormatting: true,
    analyticsConsent: 'unset',
    isOnboardingComplete: false,
  };
}

/** Combines the app's language with the device's region, because es-MX and es-ES differ. */
export function getLocaleTag(language: Language, deviceRegionCode: string | null): string {
  return deviceRegionCode ? `${language}-${deviceRegionCode}` : language;
}
