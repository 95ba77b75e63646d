import { splitWords } from '../currencyWords/words';
import { Decimal } from '../money/decimal';
import type { DecimalSeparator } from '../money/separators';
import { type Language, LANGUAGES } from '../settings/settings';
import { foldText } from '../text/foldText';
import type { Token, ValueToken } from './token';
import { ENGLISH } from './vocabularies/english';
import { RUSSIAN } from './vocabularies/russian';
import { SPANISH } from './vocabularies/spanish';
import type { Vocabulary } from './vocabularies/vocabulary';

interface Lexicon {
  vocabulary: Vocabulary;
  tokenByWord: ReadonlyMap<string, Token>;
  dependentWords: ReadonlySet<string>;
}

export interface SpeechLocale extends Lexicon {
  regionCode: string | undefined;
  decimalSeparator: DecimalSeparator;
}

const LEXICONS: Record<Language, Lexicon> = {
  en: createLexicon(ENGLISH),
  es: createLexicon(SPANISH),
  ru: createLexicon(RUSSIAN),
};

/** Resolves a tag such as `es-MX`. An unsupported language is read as English. */
export function getSpeechLocale(locale: string): SpeechLocale {
  const [languageCode, ...subtags] = locale.split(/[-_]/);
  const regionCode = subtags.find((subtag) => /^([A-Z]{2}|\d{3})$/.test(subtag));
  const lexicon = LEXICONS[LANGUAGES.find((language) => language === languageCode) ?? 'en'];
  const { decimalSeparator, dotDecimalRegions } = lexicon.vocabulary;
  const usesDot = dotDecimalRegions.includes(regionCode ?? '');
  return { ...lexicon, regionCode, decimalSeparator: usesDot ? '.' : decimalSeparator };
}

function createLexicon(vocabulary: Vocabulary): Lexicon {
  const tokenByWord = new Map<string, Token>();
  const addWords = (words: string, token: Token): void =>
    splitWords(foldText(words)).forEach((word) => tokenByWord.set(word, token));
  const addValues = (wordsByValue: Record<number, string>, kind: ValueToken['kind']): void =>
    Object.entries(wordsByValue).forEach(([value, words]) =>
      addWords(words, { kind, value: new Decimal(value) }),
    );

  addValues(vocabulary.numbers, 'number');
  addValues(vocabulary.scales, 'scale');
  addValues(vocabulary.denominators, 'denominator');
  addValues(vocabulary.subunits, 'subunit');
  addValues({ 100: '¢' }, 'subunit');
  addWords(vocabulary.points, { kind: 'point', isPreposition: false });
  addWords(vocabulary.prepositions, { kind: 'point', isPreposition: true });
  addWords(vocabulary.conjunctions, { kind: 'conjunction' });
  addWords(`${vocabulary.minusSigns} - −`, { kind: 'minus' });
  addWords(vocabulary.fillers, { kind: 'filler' });
  const dependentWords = new Set(splitWords(foldText(vocabulary.dependentWords)));
  return { vocabulary, tokenByWord, dependentWords };
}
