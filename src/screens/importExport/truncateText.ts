const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** Returns the start of `text` on one line. A cell of a picked file may be megabytes long. */
export function truncateText(text: string, maxLength: number): string {
  const prefix = text.slice(0, maxLength).replace(/\s+/g, ' ');
  if (text.length <= maxLength) return prefix;
  return `${prefix.replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}
