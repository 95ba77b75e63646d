import { Decimal, ONE } from '../../money/decimal';
import { type DecimalSeparator, normalizeNumberText } from '../../money/separators';
import type { CellCause } from '../importTypes';
import { getUnitError } from './getUnitError';
import { parseShortDecimal } from './parseShortDecimal';
import { splitNumberCell } from './splitNumberCell';

export interface NumberColumn {
  getCells: () => string[];
  /** True in JSON and comma-separated CSV, where `1.125` is never 1125. */
  isLoneDotDecimal: boolean;
  getRangeError: (value: Decimal) => CellCause | null;
}

/** `cell` is an amount of `assetCode`. */
export type NumberParser = (cell: string, assetCode: string) => Decimal | CellCause;

/** The only form that is a different number with each decimal separator. */
export const AMBIGUOUS_DIGITS_PATTERN = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
/** A cell that requires a decimal separator has that separator, or the other one twice. */
const SEPARATOR_EVIDENCE_PATTERNS = { '.': /\.|,[^,;]*,/, ',': /,|\.[^.;]*\./ };

function isAmbiguous(digits: string, column: NumberColumn): boolean {
  const separator = digits[digits.length - 4];
  const mayBeGrouping = separator === ',' || (separator === '.' && !column.isLoneDotDecimal);
  return mayBeGrouping && AMBIGUOUS_DIGITS_PATTERN.test(digits);
}

function getOwnSeparator(unambiguousDigits: string): DecimalSeparator {
  return normalizeNumberText(unambiguousDigits, '.') === null ? ',' : '.';
}

/** Returns true if `cell` is a number only with the decimal separator `separator`. */
function requiresSeparator(
  cell: string,
  separator: DecimalSeparator,
  column: NumberColumn,
): boolean {
  const digits = splitNumberCell(cell)?.digits ?? '';
  return (
    /[.,]\d/.test(digits) &&
    !isAmbiguous(digits, column) &&
    getOwnSeparator(digits) === separator &&
    normalizeNumberText(digits, separator) !== null
  );
}

/** Returns the decimal separator on which the unambiguous cells of `column` agree, or null. */
function findColumnSeparator(column: NumberColumn): DecimalSeparator | null {
  const cells = column.getCells();
  const columnText = cells.join(';');

  function usesSeparator(separator: DecimalSeparator): boolean {
    const pattern = SEPARATOR_EVIDENCE_PATTERNS[separator];
    // One search of the whole column is faster than one per cell, and usually excludes a separator.
    if (!pattern.test(columnText)) return false;
    return cells.some((cell) => pattern.test(cell) && requiresSeparator(cell, separator, column));
  }

  const usesDot = usesSeparator('.');
  const usesComma = usesSeparator(',');
  if (usesDot === usesComma) return null;
  return usesDot ? '.' : ',';
}

export function createNumberParser(column: NumberColumn): NumberParser {
  // Undefined until an ambiguous cell needs it: most columns have none.
  let columnSeparator: DecimalSeparator | null | undefined;

  function findSeparator(digits: string, hasExponent: boolean): DecimalSeparator | null {
    // The mantissa of `1,125E+03` is never grouped.
    if (hasExponent) return digits.includes(',') ? ',' : '.';
    if (!isAmbiguous(digits, column)) return getOwnSeparator(digits);

    if (columnSeparator === undefined) columnSeparator = findColumnSeparator(column);
    return columnSeparator;
  }

  function parseFormattedNumber(cell: string, assetCode: string): Decimal | CellCause {
    const parts = splitNumberCell(cell);
    if (parts === null) return 'invalid';

    const { digits, exponent, unit, isNegative } = parts;
    const unitError = unit === '' ? null : getUnitError(unit, assetCode);
    if (unitError) return unitError;

    const separator = findSeparator(digits, exponent !== '');
    if (separator === null) return 'ambiguous';
    const text = normalizeNumberText(digits, separator);
    if (text === null) return 'invalid';

    const magnitude = parseShortDecimal(text + exponent) ?? new Decimal(text + exponent);
    const value = isNegative && !magnitude.isZero() ? magnitude.negated() : magnitude;
    return column.getRangeError(value) ?? value;
  }

  // A short decimal is within the limits of magnitude and precision: only its sign can be wrong.
  const negativeValueError = column.getRangeError(ONE.negated());

  return (cell, assetCode) => {
    const value = isAmbiguous(cell, column) ? null : parseShortDecimal(cell);
    if (value === null) return parseFormattedNumber(cell, assetCode);
    return negativeValueError !== null && value.s === -1 ? negativeValueError : value;
  };
}
