import { type Decimal, ZERO } from '../money/decimal';
import { findAmountPhrase } from './findAmountPhrase';
import { readCardinals } from './readCardinals';
import { readNumber } from './readNumber';
import { getSpeechLocale } from './speechLocale';
import {
  hasKind,
  isDecimalPoint,
  isNumeric,
  splitAtKind,
  type Token,
  type ValueToken,
} from './token';
import { tokenizeTranscript } from './tokenizeTranscript';

/**
 * Reads the amount in `transcript`, in digits, words or both. `locale`, such as `es-MX`, selects
 * the language and the decimal separator. Returns null when there is no amount.
 */
export function parseSpokenAmount(transcript: string, locale: string): Decimal | null {
  const speechLocale = getSpeechLocale(locale);
  const phrase = findAmountPhrase(tokenizeTranscript(transcript, speechLocale));
  if (phrase === undefined) return null;

  const startIndex = phrase.findIndex((token) => isDecimalPoint(token) || isNumeric(token));
  const amount = readMoney(phrase.slice(startIndex), speechLocale.vocabulary.hasImplicitHundreds);
  return hasKind(phrase.slice(0, startIndex), 'minus') ? amount.negated() : amount;
}

function readMoney(tokens: Token[], hasImplicitHundreds: boolean): Decimal {
  const [unitTokens, remainingTokens] = splitAtKind(tokens, 'currency');
  const units =
    readSubunitAmount(unitTokens) ??
    readNumber(unitTokens, hasImplicitHundreds && hasKind(tokens, 'currency'));
  return units.plus(readSubunitAmount(remainingTokens) ?? readImplicitCents(remainingTokens));
}

/** Reads "five cents" or "twelve and five cents". Returns null when `tokens` name no subunit. */
function readSubunitAmount(tokens: Token[]): Decimal | null {
  const subunit = tokens.find((token): token is ValueToken => token.kind === 'subunit');
  if (subunit === undefined) return null;

  const [numberTokens] = splitAtKind(tokens, 'subunit');
  const isFractional = numberTokens.some(
    (token) => token.kind === 'denominator' || isDecimalPoint(token),
  );
  if (isFractional) return readNumber(numberTokens).div(subunit.value);

  const cardinals = splitAtKind(numberTokens, 'point').flatMap(readCardinals);
  const subunitCount = cardinals.pop() ?? ZERO;
  return subunitCount.div(subunit.value).plus(cardinals[0] ?? ZERO);
}

/** Reads the words after a currency name: "dollars fifty", "euros con cinco", "pesos y medio". */
function readImplicitCents(tokens: Token[]): Decimal {
  // A second currency name belongs to a second amount.
  if (hasKind(tokens, 'currency')) return ZERO;
  if (hasKind(tokens, 'denominator')) return readNumber(tokens);

  const cents = readCardinals(tokens).find((cardinal) => !cardinal.isZero());
  return cents?.lt(100) ? cents.shiftedBy(-2) : ZERO;
}
