import { getLocaleTag, type Language } from '../settings/settings';

const DEFAULT_LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-MX', ru: 'ru-RU' };

/** Returns the entry of `locales` that best suits a speaker of `language` in `regionCode`. */
export function selectSpeechLocale(
  locales: readonly string[],
  language: Language,
  regionCode: string | null,
): string | undefined {
  const preferredLocales = [getLocaleTag(language, regionCode), DEFAULT_LOCALES[language]];
  return (
    preferredLocales.find((locale) => locales.includes(locale)) ??
    locales.find((locale) => locale.startsWith(`${language}-`))
  );
}
