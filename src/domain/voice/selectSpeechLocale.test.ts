import { selectSpeechLocale } from './selectSpeechLocale';

const LOCALES = ['en-GB', 'es-CL', 'es-ES', 'es-MX'];

it("prefers the user's region", () => {
  expect(selectSpeechLocale(LOCALES, 'es', 'ES')).toBe('es-ES');
});

it("takes the language's default locale in a region without a model", () => {
  expect(selectSpeechLocale(LOCALES, 'es', 'DE')).toBe('es-MX');
});

it('takes any locale of the language when the default is missing', () => {
  expect(selectSpeechLocale(LOCALES, 'en', null)).toBe('en-GB');
});

it('never takes another language', () => {
  expect(selectSpeechLocale(LOCALES, 'ru', 'MX')).toBeUndefined();
});
