import { getMonthNumber } from './splitDateCell';

// Leading apostrophes are skipped so that text which looks escaped is escaped again.
const FORMULA_PATTERN = /^'*[=+\-@\s]/;
const BOOLEAN_PATTERN = /^'*(?:true|false|verdadero|falso|истина|ложь)$/i;
const WORD_PATTERN = /[a-zа-я]+/g;
/** The words, other than months, that a spreadsheet accepts in a number, a price or a time. */
const VALUE_WORDS = new Set('e t a p m am pm de г р руб usd mxn eur rub'.split(' '));

/** Returns true for text such as `007`, `$5` or `March 2025`, which a spreadsheet rewrites. */
function resemblesValue(text: string): boolean {
  if (!/\d/.test(text)) return BOOLEAN_PATTERN.test(text);
  const words = text.toLowerCase().match(WORD_PATTERN) ?? [];
  return words.every((word) => VALUE_WORDS.has(word) || getMonthNumber(word) > 0);
}

function needsEscape(text: string): boolean {
  return FORMULA_PATTERN.test(text) || text !== text.trimEnd() || resemblesValue(text);
}

/** Prefixes an apostrophe to text that a spreadsheet would evaluate, or an import would trim. */
export function escapeText(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** Reverses `escapeText`, and trims any other `cell`. */
export function unescapeText(cell: string): string {
  const trimmedCell = cell.trim();
  if (trimmedCell[0] !== "'") return trimmedCell;

  // Rows are split at LF, so an unquoted last cell of a CRLF file ends with CR.
  const text = cell.trimStart().slice(1).replace(/\r$/, '');
  return needsEscape(text) ? text : trimmedCell;
}
