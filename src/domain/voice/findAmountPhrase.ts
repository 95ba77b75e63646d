import { hasKind, isNumeric, type Token } from './token';

/**
 * Returns the run of known words that holds the amount: the first with a currency, as in "two
 * tickets for fifty dollars", and otherwise the first with a number.
 */
export function findAmountPhrase(tokens: Token[]): Token[] | undefined {
  const phrases: Token[][] = [];
  let currentPhrase: Token[] = [];
  for (const token of tokens) {
    if (token.kind === 'unknown') {
      if (!isArticle(currentPhrase)) phrases.push(currentPhrase);
      currentPhrase = [];
    } else if (token.kind !== 'filler') {
      currentPhrase.push(token);
    }
  }

  const numericPhrases = [...phrases, currentPhrase].filter((phrase) => phrase.some(isNumeric));
  return (
    numericPhrases.find((phrase) => hasKind(phrase, 'currency') || hasKind(phrase, 'subunit')) ??
    numericPhrases[0]
  );
}

/** Before an unknown word, the word for 1 alone is an article: "un momento", "one second". */
function isArticle([token, ...otherTokens]: Token[]): boolean {
  return (
    otherTokens.length === 0 && token?.kind === 'number' && !token.isDigits && token.value.eq(1)
  );
}
