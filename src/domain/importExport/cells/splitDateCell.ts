const MONTH_NAMES = [
  'january enero январь января',
  'february febrero февраль февраля',
  'march marzo март марта',
  'april abril апрель апреля',
  'may mayo май мая',
  'june junio июнь июня',
  'july julio июль июля',
  'august agosto август августа',
  'september septiembre setiembre сентябрь сентября',
  'october octubre октябрь октября',
  'november noviembre ноябрь ноября',
  'december diciembre декабрь декабря',
].map((names) => names.split(' '));

const MIN_MONTH_NAME_LENGTH = 3;
/** Longer than any valid date. It bounds the backtracking of `TIME_PATTERN`. */
const MAX_CELL_LENGTH = 100;

const TIME_PATTERN =
  /(?:t|,?\s+)\d\d?:\d\d[\d:.,]*(?:\s*[ap]\.?\s?m\.?)?\s*(?:z|utc|gmt)?(?:[-+][\d:]+)?$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const TOKEN_PATTERN = /\d+|[^\d\s.,/'-]+/g;
const FILLER_TOKENS = new Set(['de', 'del', 'of', 'st', 'nd', 'rd', 'th', 'г', 'года']);

export type DateCellParts =
  | { kind: 'ordered'; year: string; month: number; day: number }
  /** The cell alone does not say which of `first` and `second` is the day. */
  | { kind: 'unordered'; year: string; first: number; second: number; separator: string };

/** Splits a date, dropping its weekday and its time. Returns null for any other text. */
export function splitDateCell(cell: string): DateCellParts | null {
  const trimmedCell = cell.trim();
  if (trimmedCell.length > MAX_CELL_LENGTH) return null;

  const text = trimmedCell.toLowerCase().replace(TIME_PATTERN, '');
  const tokens = COMPACT_DATE_PATTERN.exec(text)?.slice(1) ?? getDateTokens(text);
  if (tokens.length !== 3) return null;

  const [first = '', second = '', third = ''] = tokens;
  if (!isNumeric(first)) return createOrderedParts(third, first, second);
  if (first.length === 4) return createOrderedParts(first, second, third);
  if (!isNumeric(second)) return createOrderedParts(third, second, first);

  const separator = text.charAt(text.indexOf(first) + first.length);
  return {
    kind: 'unordered',
    year: third,
    first: Number(first),
    second: Number(second),
    separator,
  };
}

function getDateTokens(text: string): string[] {
  const tokens = (text.match(TOKEN_PATTERN) ?? []).filter((token) => !FILLER_TOKENS.has(token));
  const hasWeekday =
    tokens.length === 4 && !isNumeric(tokens[0]!) && !tokens.slice(1).every(isNumeric);
  return hasWeekday ? tokens.slice(1) : tokens;
}

function isNumeric(token: string): boolean {
  return /^\d/.test(token);
}

function createOrderedParts(year: string, month: string, day: string): DateCellParts {
  return { kind: 'ordered', year, month: getMonthNumber(month), day: Number(day) };
}

/** Returns 0 unless `token` is a number, or a month's name or abbreviation. */
export function getMonthNumber(token: string): number {
  if (isNumeric(token)) return Number(token);
  if (token.length < MIN_MONTH_NAME_LENGTH) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(token))) + 1;
}
