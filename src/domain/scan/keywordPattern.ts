import { splitWords } from '../currencyWords/words';

/** What a recognizer without Cyrillic returns for each letter, in either case, lowercased. */
const LOOK_ALIKES: Record<string, string> = {
  а: '[аa]',
  б: '[б6b]',
  в: '[вb8]',
  г: '[гrtf]',
  д: '[дadg]',
  е: '[еёe]',
  з: '[з3]',
  и: '[иnuhm]',
  к: '[кk]',
  л: '(?:[лnaj]|j[il1])',
  м: '[мm]',
  н: '[нh]',
  о: '[оo0]',
  п: '(?:[пn]|[it][it])',
  р: '[рp]',
  с: '[сc]',
  т: '[тtm]',
  у: '[уy]',
  х: '[хx]',
  ц: '(?:[цu]|ll)',
  ч: '[ч4y]',
  ш: '[шw]',
  щ: '[щw]',
  ы: '(?:ы|b[il1])',
  ь: '[ьb]',
  я: '[яr9]',
};

/** Spares every keyword a comparison at each digit and space. A digit may be a look-alike. */
const WORD_START = /(?:^|[^a-zа-яà-ÿ])(?=\d{0,2}[a-zа-я])/.source;

/**
 * Compiles whitespace-separated regular expressions into one that finds any of them at the start
 * of a word of lowercase text. `_` stands for optional separators and `>` for the end of a word.
 * A Cyrillic letter also matches its Latin look-alikes, so it may not be in a character class.
 */
export function createKeywordPattern(keywords: string, suffixSource = ''): RegExp {
  const source = splitWords(keywords)
    .join('|')
    .replace(/[а-я]/g, (letter) => LOOK_ALIKES[letter] ?? letter)
    .replace(/\((?!\?)/g, '(?:')
    .replace(/_/g, '[ .-]*')
    .replace(/>/g, '(?![a-zа-яà-ÿ])');
  return new RegExp(`${WORD_START}(?:${source})${suffixSource}`);
}
