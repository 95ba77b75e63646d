import Papa from 'papaparse';

export interface CsvDialect {
  delimiter: string;
  newline: '\n' | '\r';
}

export interface CsvRows {
  rows: string[][];
  /** True if `text` has more than `maxRowCount` rows. */
  isTruncated: boolean;
  /** The index of the first row with a malformed quote. */
  invalidRowIndex?: number;
}

/** Splits `text` into at most `maxRowCount` rows of cells. */
export function splitCsvRows(text: string, dialect: CsvDialect, maxRowCount: number): CsvRows {
  const { delimiter, newline } = dialect;
  const lines = text.split(newline, maxRowCount + 1);
  const rows = lines.length <= maxRowCount ? splitLines(lines, dialect) : null;
  if (rows) return { rows, isTruncated: false };

  const config = { delimiter, newline, preview: maxRowCount };
  const { data, errors, meta } = Papa.parse<string[]>(text, config);
  // With an explicit delimiter and no `header` option, papaparse reports only quote errors.
  return { rows: data, isTruncated: meta.truncated, invalidRowIndex: errors[0]?.row };
}

/**
 * Returns one row per line, or null if a quoted cell spans lines or is malformed. Only lines with
 * a quote go to papaparse: one quote anywhere turns off its fast mode for the whole text.
 */
function splitLines(lines: string[], { delimiter, newline }: CsvDialect): string[][] | null {
  const quotedLines = lines.filter((line) => line.includes('"'));
  const quotedText = quotedLines.join(newline) + newline;
  const { data, errors } = Papa.parse<string[]>(quotedText, { delimiter, newline });
  // The final newline adds an empty row.
  if (errors.length > 0 || data.length <= quotedLines.length) return null;

  let quotedIndex = 0;
  return lines.map((line) =>
    line === quotedLines[quotedIndex] ? data[quotedIndex++]! : line.split(delimiter),
  );
}
