import { DOLLAR_SIGN_CODES, HOMOGRAPH_CODES } from '../currencyWords/currencyCodes';
import { findCurrencyMark, SYMBOL_CHARACTERS } from '../currencyWords/currencyMarks';
import { type CurrencyName, findCurrencyName } from '../currencyWords/currencyNames';
import { findNationalityRegion } from '../currencyWords/nationalities';
import { Decimal, ZERO } from '../money/decimal';
import { type DecimalSeparator, parseNumber } from '../money/separators';
import { foldText } from '../text/foldText';
import type { SpeechLocale } from './speechLocale';
import { isNumeric, type Token } from './token';

const WORD_PATTERN = new RegExp(
  [
    /\d+\/[1-9]\d*/.source,
    /(?:[1-9]\d{0,2}(?:\s\d{3}(?!\d))+|\d+)(?:[.,]\d+)*/.source,
    /(?:^|\s)[.,]\d+/.source,
    `[a-z]*[${SYMBOL_CHARACTERS}]`,
    /[a-zа-я]+(?:['’][a-z]+)?|¢|^[-−]/.source,
  ].join('|'),
  'g',
);

/** A recognizer writes the local currency as `$`: "doscientos pesos" arrives as `$200` in es-MX. */
const DOLLAR_SIGN: CurrencyName = { codes: [...DOLLAR_SIGN_CODES], defaultCode: 'USD' };

export function tokenizeTranscript(transcript: string, locale: SpeechLocale): Token[] {
  const literalText = locale.vocabulary.idioms.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    foldText(transcript)
      .trim()
      .replace(/\$(?=[.,]\d)/g, '$ '),
  );

  const tokens: Token[] = [];
  for (const word of literalText.match(WORD_PATTERN) ?? []) {
    const previousToken = tokens[tokens.length - 1];
    const followsNumber = previousToken?.kind === 'point' || isNumeric(previousToken);
    if (/\d/.test(word)) tokens.push(...readDigits(word, locale.decimalSeparator));
    else if (locale.dependentWords.has(word) && !followsNumber) tokens.push({ kind: 'unknown' });
    else tokens.push(locale.tokenByWord.get(word) ?? readCurrencyWord(word));
  }
  return tokens;
}

function readDigits(word: string, decimalSeparator: DecimalSeparator): Token[] {
  const [digits = '', denominator] = word.split('/');
  const value = parseNumber(digits, { decimalSeparator, ambiguousSeparator: 'grouping' });
  if (value === null) return [{ kind: 'unknown' }];

  const token: Token = { kind: 'number', value, isDigits: true };
  if (denominator !== undefined) {
    return [
      { kind: 'conjunction' },
      token,
      { kind: 'denominator', value: new Decimal(denominator) },
    ];
  }
  // Leading zeros are significant in "3 point 05".
  const leadingZeros = /^0+(?=\d)/.exec(digits)?.[0] ?? '';
  return [...Array.from(leadingZeros, (): Token => ({ kind: 'number', value: ZERO })), token];
}

function readCurrencyWord(word: string): Token {
  const name = findCurrencyName(word) ?? findSignName(word);
  if (name) return { kind: 'currency', name };

  const regionCode = findNationalityRegion(word);
  return regionCode ? { kind: 'nationality', regionCode } : { kind: 'unknown' };
}

function findSignName(word: string): CurrencyName | null {
  const mark = HOMOGRAPH_CODES.has(word.toUpperCase()) ? null : findCurrencyMark(word);
  if (mark === null) return null;
  return mark.isBareDollar ? DOLLAR_SIGN : { codes: [], defaultCode: mark.code };
}
