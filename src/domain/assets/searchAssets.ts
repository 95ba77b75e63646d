import type { Language } from '../settings/settings';
import { foldText } from '../text/foldText';
import type { Asset } from './asset';

/** Listed before the other assets, in this order. */
const POPULAR_CODES = 'USD MXN RUB BTC EUR GBP JPY ETH CNY CAD CHF AUD USDT'.split(' ');

interface SearchEntry {
  asset: Asset;
  code: string;
  /** The names and countries, each word preceded by a space. */
  keywords: string;
}

/** Returns a function that finds assets by code, name or country, best match first. */
export function createAssetSearch(
  assets: readonly Asset[],
  language: Language,
): (query: string) => Asset[] {
  const entries = [...assets].sort(compareByPopularity).map((asset): SearchEntry => {
    const countries = asset.countries.map((country) => country[language]);
    const keywords = ['', asset.names[language], asset.names.en, ...countries].join(' ');
    return { asset, code: asset.code.toLowerCase(), keywords: foldText(keywords) };
  });

  return (query) => {
    const term = foldText(query.trim());
    const matches = [
      ...entries.filter(({ code }) => code === term),
      ...entries.filter(({ code }) => code.startsWith(term)),
      ...entries.filter(({ keywords }) => keywords.includes(` ${term}`)),
      ...entries.filter(({ keywords }) => keywords.includes(term)),
    ];
    return [...new Set(matches)].map(({ asset }) => asset);
  };
}

function compareByPopularity(first: Asset, second: Asset): number {
  return (
    getPopularityRank(first) - getPopularityRank(second) || (first.code < second.code ? -1 : 1)
  );
}

function getPopularityRank(asset: Asset): number {
  const index = POPULAR_CODES.indexOf(asset.code);
  if (index !== -1) return index;
  return POPULAR_CODES.length + (asset.kind === 'fiat' ? 0 : 1);
}
