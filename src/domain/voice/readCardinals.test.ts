import fc from 'fast-check';
import { splitWords } from '../currencyWords/words';
import { readCardinals } from './readCardinals';
import { getSpeechLocale } from './speechLocale';
import { tokenizeTranscript } from './tokenizeTranscript';

// These spellings are independent of the vocabularies, so a wrong entry there fails the round trip.
const ENGLISH_UNITS = splitWords(`one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`);
const SPELLING_BY_LOCALE = {
  en: {
    units: ENGLISH_UNITS,
    tens: splitWords('twenty thirty forty fifty sixty seventy eighty ninety'),
    hundreds: ENGLISH_UNITS.map((unit) => `${unit} hundred and`),
    scales: ['', 'thousand', 'million'],
    tensSeparator: '-',
  },
  es: {
    units: splitWords(`un dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce
      quince dieciséis diecisiete dieciocho diecinueve veinte veintiún veintidós veintitrés
      veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`),
    tens: splitWords('veinte treinta cuarenta cincuenta sesenta setenta ochenta noventa'),
    hundreds: splitWords(`ciento doscientos trescientos cuatrocientos quinientos seiscientos
      setecientos ochocientos novecientos`),
    scales: ['', 'mil', 'millones'],
    tensSeparator: ' y ',
  },
  ru: {
    units: splitWords(`один два три четыре пять шесть семь восемь девять десять одиннадцать
      двенадцать тринадцать четырнадцать пятнадцать шестнадцать семнадцать восемнадцать
      девятнадцать`),
    tens: splitWords(
      'двадцать тридцать сорок пятьдесят шестьдесят семьдесят восемьдесят девяносто',
    ),
    hundreds: splitWords(
      'сто двести триста четыреста пятьсот шестьсот семьсот восемьсот девятьсот',
    ),
    scales: ['', 'тысяч', 'миллионов'],
    tensSeparator: ' ',
  },
};

function spellGroup(value, { units, tens, hundreds, tensSeparator }) {
  const remainder = value % 100;
  const compound = [tens[Math.floor(remainder / 10) - 2], units[(remainder % 10) - 1]];
  const remainderText = units[remainder - 1] ?? compound.filter(Boolean).join(tensSeparator);
  return `${hundreds[Math.floor(value / 100) - 1] ?? ''} ${remainderText}`;
}

function spellInteger(value, spelling) {
  return spelling.scales.reduce((text, scale, index) => {
    const group = Math.floor(value / 1000 ** index) % 1000;
    return group === 0 ? text : `${spellGroup(group, spelling)} ${scale} ${text}`;
  }, '');
}

function readText(text, locale) {
  return readCardinals(tokenizeTranscript(text, getSpeechLocale(locale))).map(Number);
}

it.each(Object.entries(SPELLING_BY_LOCALE))(
  'reads back any integer spelled in %s',
  (locale, spelling) => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_999 }), (value) => {
        expect(readText(spellInteger(value, spelling), locale)).toEqual([value]);
      }),
      { numRuns: 500 },
    );
  },
);

it('starts a new cardinal at a number that cannot continue the current one', () => {
  expect(readText('one hundred fifty ninety nine', 'en')).toEqual([150, 99]);
});

it('multiplies consecutive scales', () => {
  expect(readText('tres mil doscientos millones cinco mil', 'es')).toEqual([3_200_005_000]);
});
