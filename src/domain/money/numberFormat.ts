import type { DecimalSeparator } from './separators';

export interface NumberFormat {
  decimalSeparator: DecimalSeparator;
  /** Empty for no grouping. */
  groupSeparator: string;
  isSymbolAfterAmount: boolean;
  /** Whether fiat takes `Asset.decimals` instead of two decimals. */
  usesAssetDecimals: boolean;
}

/** The format without Premium's local number formatting. */
export const PLAIN_NUMBER_FORMAT: NumberFormat = {
  decimalSeparator: '.',
  groupSeparator: '',
  isSymbolAfterAmount: false,
  usesAssetDecimals: false,
};

/** Reads the separators from formatted samples, because Hermes on iOS has no `formatToParts`. */
export function getLocaleNumberFormat(locale: string): NumberFormat {
  const separators = new Intl.NumberFormat(locale).format(1234567.5).replace(/\d/g, '');
  const price = new Intl.NumberFormat(locale, { style: 'currency', currency: 'USD' }).format(1);
  return {
    decimalSeparator: separators.endsWith(',') ? ',' : '.',
    groupSeparator: separators.slice(0, -1).charAt(0),
    isSymbolAfterAmount: price.startsWith('1'),
    usesAssetDecimals: true,
  };
}

/** Applies the separators of `format` to unsigned `digits` that use a dot decimal. */
export function applySeparators(digits: string, format: NumberFormat): string {
  if (format.groupSeparator === '' && format.decimalSeparator === '.') return digits;

  const dotIndex = digits.indexOf('.');
  let groupEnd = dotIndex === -1 ? digits.length : dotIndex;
  let suffix = dotIndex === -1 ? '' : format.decimalSeparator + digits.slice(dotIndex + 1);
  for (; groupEnd > 3; groupEnd -= 3) {
    suffix = format.groupSeparator + digits.slice(groupEnd - 3, groupEnd) + suffix;
  }
  return digits.slice(0, groupEnd) + suffix;
}
