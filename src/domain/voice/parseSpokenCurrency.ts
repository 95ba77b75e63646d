import { getRegionalCode } from '../currencyWords/currencyNames';
import { findAmountPhrase } from './findAmountPhrase';
import { getSpeechLocale } from './speechLocale';
import { tokenizeTranscript } from './tokenizeTranscript';

/**
 * Returns the code of the currency spoken beside the amount, or null: "100 in euros" names only a
 * target. For a shared name such as "pesos", a nationality decides, then the region of `locale`.
 */
export function parseSpokenCurrency(transcript: string, locale: string): string | null {
  const speechLocale = getSpeechLocale(locale);
  const phrase = findAmountPhrase(tokenizeTranscript(transcript, speechLocale)) ?? [];
  const currency = phrase.find((token) => token.kind === 'currency');
  if (currency === undefined) return null;

  const nationality = phrase.filter((token) => token.kind === 'nationality').pop();
  return getRegionalCode(currency.name, nationality?.regionCode ?? speechLocale.regionCode);
}
