import type { Language } from '../domain/settings/settings';

/** Each language is named in itself, so that a user can find it from any other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
  { value: 'ru', label: 'Русский' },
];
