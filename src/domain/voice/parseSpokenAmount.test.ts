import fc from 'fast-check';
import { parseSpokenAmount } from './parseSpokenAmount';

describe('en-US', () => {
  it.each([
    ['twelve ninety-nine', '12.99'],
    ['twelve oh five', '12.05'],
    ['one twenty nine ninety nine', '129.99'],
    ['three forty dollars', '340'],
    ['a dollar fifty', '1.5'],
    ['six euros and five cents', '6.05'],
    ['eighty cents', '0.8'],
    ['half a million', '500000'],
    ['a million and a half', '1500000'],
    ['two and three quarters', '2.75'],
    ['1 1/2', '1.5'],
    ['a couple hundred bucks', '200'],
    ['two grand', '2000'],
    ['seven point oh four', '7.04'],
    ['3 point 05', '3.05'],
    ['$3.4 million', '3400000'],
    ['5000 sats', '0.00005'],
    ['minus five', '-5'],
    ['two tickets for fifty dollars', '50'],
  ])('reads %j as %s', (transcript, expected) => {
    expect(parseSpokenAmount(transcript, 'en-US').toFixed()).toBe(expected);
  });
});

describe('es-MX', () => {
  it.each([
    ['dos mil quinientos con cincuenta', '2500.5'],
    ['tres con cinco', '3.5'],
    ['tres pesos con cinco', '3.05'],
    ['doce con cinco centavos', '12.05'],
    ['noventa y nueve noventa', '99.9'],
    ['dos quinientos', '2500'],
    ['millón y medio', '1500000'],
    ['un cuarto de millón', '250000'],
    ['peso y medio', '1.5'],
    ['mil quinientos varos', '1500'],
    ['tres lucas', '3000'],
    ['más o menos cien pesos', '100'],
    ['con cien pesos', '100'],
    ['un café de cincuenta pesos', '50'],
    ['cero punto cero cinco bitcoins', '0.05'],
  ])('reads %j as %s', (transcript, expected) => {
    expect(parseSpokenAmount(transcript, 'es-MX').toFixed()).toBe(expected);
  });
});

describe('ru-RU', () => {
  it.each([
    ['полторы тысячи', '1500'],
    ['две с половиной тысячи', '2500'],
    ['полмиллиона', '500000'],
    ['пол-ляма', '500000'],
    ['две пятьсот', '2500'],
    ['рубль двадцать', '1.2'],
    ['рублей двести', '200'],
    ['тысяч двадцать пять', '25000'],
    ['тысячи две', '2000'],
    ['тысяча пять', '1005'],
    ['три косаря', '3000'],
    ['пять штук баксов', '5000'],
    ['около трёхсот рублей', '300'],
    ['2,5 млн', '2500000'],
    ['7 тыс. руб.', '7000'],
    ['1 500 ₽', '1500'],
    ['сорок рублей пять копеек', '40.05'],
    ['четыре целых семь сотых', '4.07'],
  ])('reads %j as %s', (transcript, expected) => {
    expect(parseSpokenAmount(transcript, 'ru-RU').toFixed()).toBe(expected);
  });
});

it.each([
  ['1,000', 'es-MX', '1000'],
  ['4,800', 'es-ES', '4.8'],
  ['7.250', 'es-ES', '7250'],
  ['2.5', 'es-ES', '2.5'],
  ['1,000', 'es-419', '1000'],
  ['1,250', 'ru', '1.25'],
  ['1,250', 'en', '1250'],
])('reads the separator of %s in %s as %s', (transcript, locale, expected) => {
  expect(parseSpokenAmount(transcript, locale).toFixed()).toBe(expected);
});

it.each([
  ['', 'en-US'],
  ['oh never mind', 'en-US'],
  ['what is the point', 'en-US'],
  ['dollars', 'en-US'],
  ['un momento', 'es-MX'],
  ['el cuarto', 'es-MX'],
  ['сколько стоит эта штука', 'ru-RU'],
])('returns null for %j in %s', (transcript, locale) => {
  expect(parseSpokenAmount(transcript, locale)).toBeNull();
});

it.each([
  ['en-US', 'zero oh one twenty hundred million point and half cents dollars minus'],
  ['es-MX', 'cero un veinte cien mil millones coma con y medio centavos pesos'],
  ['ru-RU', 'ноль две полторы сто тысяч целых десятых с половиной копеек рубль'],
])('returns null or a finite number for arbitrary text in %s', (locale, wordList) => {
  const words = fc.constantFrom(...wordList.split(' '), '007', '1.5', '1,2,3', '3/4', '1/0', '$');
  const phrases = fc.array(words).map((phrase) => phrase.join(' '));

  fc.assert(
    fc.property(fc.oneof(phrases, fc.string({ unit: 'binary' })), (transcript) => {
      expect(parseSpokenAmount(transcript, locale)?.isFinite()).not.toBe(false);
    }),
    { numRuns: 1000 },
  );
});
