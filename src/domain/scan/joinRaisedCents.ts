import { getCenterY, mergeBoxes } from './box';
import { appendCents, INTEGER_SOURCE } from './normalizePriceText';
import type { TextLine } from './scanResult';

const INTEGER_LINE_PATTERN = new RegExp(`^(\\D{0,12})(${INTEGER_SOURCE})[.,]? ?$`);
const CENTS_LINE_PATTERN =
  /^[.,]?(\d\d) ?(?:¢|к|коп|kon|([$€£₽рp]|руб|py6))?\.?( ?\/.*| ?c\/u| ?ea)?$/i;
/** In small print, the box of the cents is about as tall as that of the integer. */
const MAX_CENTS_HEIGHT_RATIO = 1.05;
/** More two-digit lines than this are a table column. The bound keeps the search linear. */
const MAX_CENTS_LINE_COUNT = 50;

/** Merges each large integer and the small two-digit line at its right into one line. */
export function joinRaisedCents(lines: TextLine[]): TextLine[] {
  const centsLines = lines.filter(({ text }) => CENTS_LINE_PATTERN.test(text));
  if (centsLines.length === 0 || centsLines.length > MAX_CENTS_LINE_COUNT) return lines;

  const joinedCentsLines = new Set<TextLine>();
  const joinedLines = lines.map((line) => {
    const [, prefix, integer] = INTEGER_LINE_PATTERN.exec(line.text) ?? [];
    const centsLine = integer && centsLines.find((other) => isAtCentsPosition(line, other));
    if (!centsLine) return line;

    joinedCentsLines.add(centsLine);
    const centsText = centsLine.text.replace(CENTS_LINE_PATTERN, '$1$2$3');
    return { ...mergeBoxes(line, centsLine), text: prefix + appendCents(integer, centsText) };
  });
  return joinedLines.filter((line) => !joinedCentsLines.has(line));
}

function isAtCentsPosition(integer: TextLine, cents: TextLine): boolean {
  const gap = cents.x - (integer.x + integer.width);
  return (
    cents !== integer &&
    cents.height <= integer.height * MAX_CENTS_HEIGHT_RATIO &&
    Math.abs(gap) <= integer.height * 0.6 &&
    Math.abs(getCenterY(cents) - getCenterY(integer)) <= integer.height / 2
  );
}
