import { MAX_PORTFOLIO_NAME_LENGTH } from './purchase';

export type PortfolioNameError = 'empty' | 'tooLong' | 'duplicate';

/** Returns `name` as it is stored. NFC gives `й` and `ñ` one encoding each. */
export function normalizePortfolioName(name: string): string {
  return name.trim().normalize('NFC');
}

/** Returns a key that is equal for names of the same portfolio. SQLite's NOCASE is ASCII-only. */
export function getPortfolioNameKey(name: string): string {
  return normalizePortfolioName(name).toLowerCase();
}

/** `otherNames` excludes the current name of a portfolio that is being renamed. */
export function getPortfolioNameError(
  name: string,
  otherNames: readonly string[] = [],
): PortfolioNameError | null {
  const codePointCount = [...normalizePortfolioName(name)].length;
  if (codePointCount === 0) return 'empty';
  if (codePointCount > MAX_PORTFOLIO_NAME_LENGTH) return 'tooLong';
  const isDuplicate = otherNames.map(getPortfolioNameKey).includes(getPortfolioNameKey(name));
  return isDuplicate ? 'duplicate' : null;
}
