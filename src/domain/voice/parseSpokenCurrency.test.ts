import { parseSpokenCurrency } from './parseSpokenCurrency';

it.each([
  ['двести рублей', 'ru-RU', 'RUB'],
  ['двести белорусских рублей', 'ru-RU', 'BYN'],
  ['сто баксов в рублях', 'ru-RU', 'USD'],
  ['cien pesos', 'es-ES', 'MXN'],
  ['cien pesos', 'es-AR', 'ARS'],
  ['cien pesos chilenos', 'es-MX', 'CLP'],
  ['cien dólares', 'es-MX', 'USD'],
  ['$200', 'es-MX', 'MXN'],
  ['$200', 'en-US', 'USD'],
  ['ten dollars', 'en-CA', 'CAD'],
  ['ten US dollars', 'en-CA', 'USD'],
  ['0.5 BTC', 'en-US', 'BTC'],
  ['fifty Swedish kronor', 'en-US', 'SEK'],
  ['fifty kronor', 'en-US', null],
  ['100 in euros', 'en-US', null],
  ['try fifty', 'en-US', null],
  ['euros', 'en-US', null],
])('reads the currency of %j in %s as %s', (transcript, locale, expected) => {
  expect(parseSpokenCurrency(transcript, locale)).toBe(expected);
});
