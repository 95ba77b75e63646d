// Hermes has no Intl.PluralRules, which i18next needs to choose a plural form.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import { type BackendModule, createInstance, type i18n, type ResourceKey } from 'i18next';
import type { Language } from '../domain/settings/settings';
import { en } from './en';
import { es } from './es';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Functions, so that only the module of the language in use is evaluated.
const MESSAGE_GETTERS: Record<Language, () => ResourceKey> = {
  en: () => en,
  es: () => es,
  ru: () => ru,
};

const bundledMessagesBackend: BackendModule = {
  type: 'backend',
  init() {},
  read: (language, _namespace, callback) => callback(null, MESSAGE_GETTERS[language as Language]()),
};

export function createI18n(language: Language): i18n {
  const instance = createInstance().use(bundledMessagesBackend);
  void instance.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
