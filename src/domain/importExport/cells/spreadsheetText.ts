// A formula, or text that a spreadsheet would rewrite as a number or a date, such as `007` or
// `1/2`. Leading apostrophes are skipped so that text which looks escaped is escaped again.
const INTERPRETED_TEXT_PATTERN = /^'*(?:[=+\-@\s]|\d[\d.,:/%e+-]*$)/i;

function needsEscape(text: string): boolean {
  return INTERPRETED_TEXT_PATTERN.test(text) || text !== text.trimEnd();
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
