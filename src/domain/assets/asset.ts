import type { Language } from '../settings/settings';
import { capitalizeText } from '../text/capitalizeText';

export type AssetKind = 'fiat' | 'crypto';
export type LocalizedName = Record<Language, string>;

export interface Asset {
  code: string;
  kind: AssetKind;
  /** Singular, cased for the middle of a sentence: "euro", "US dollar". */
  names: LocalizedName;
  countries: LocalizedName[];
  /** A sign that no other asset uses, such as `MX$`. */
  symbol: string | null;
  decimals: number;
  isDelisted: boolean;
}

/** The code that every rate and close is quoted against. */
export const BASE_CODE = 'USD';

/** Returns the name of `asset` with a capital first letter. */
export function getAssetTitle(asset: Asset, language: Language): string {
  return capitalizeText(asset.names[language]);
}

/** Describes a stored `code` that the catalogue lacks, so its records still display. */
export function createUnknownAsset(code: string): Asset {
  return {
    code,
    kind: 'crypto',
    names: { en: code, es: code, ru: code },
    countries: [],
    symbol: null,
    decimals: 8,
    isDelisted: true,
  };
}
