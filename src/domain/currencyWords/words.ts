/** Splits a whitespace-separated word list. */
export function splitWords(wordList: string): string[] {
  return wordList.match(/\S+/g) ?? [];
}

/** Returns the word list of each of `stems` with each of `endings`. `-` is the empty ending. */
export function inflectWords(stems: string, endings: string): string {
  return splitWords(stems)
    .flatMap((stem) => splitWords(endings).map((ending) => stem + ending.replace('-', '')))
    .join(' ');
}

/** Returns the case forms of Russian masculine nouns that end in a hard consonant. */
export function inflectRussianNouns(stems: string): string {
  return inflectWords(stems, '- а у ом е ы и ов ам ами ах');
}
