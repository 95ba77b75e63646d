import { type Asset, getAssetTitle } from '../assets/asset';
import { type Entitlement, getValidityEnd } from '../entitlement/entitlement';
import { canUseFeature, type Tier } from '../entitlement/tier';
import { getDisplayDecimals } from '../money/formatAmount';
import {
  getLocaleNumberFormat,
  type NumberFormat,
  PLAIN_NUMBER_FORMAT,
} from '../money/numberFormat';
import { getRateFreshness } from '../rates/rateFreshness';
import type { RateSnapshot } from '../rates/rateSnapshot';
import { type AnalyticsConsent, getLocaleTag, type Language } from '../settings/settings';

/** The watch ignores any other version. Adding a key needs no new version. */
export const WATCH_PAYLOAD_VERSION = 1;

/** Mirrors `targets/watch/Model/Payload.swift`. Times are milliseconds since the Unix epoch. */
export interface WatchPayload {
  version: number;
  sentAt: number;
  isPremium: boolean;
  premiumValidUntil: number | null;
  language: Language;
  analyticsConsent: AnalyticsConsent;
  numberFormat: Pick<NumberFormat, 'decimalSeparator' | 'groupSeparator'>;
  /** The rate snapshot, in the order of the crown. Empty before the first refresh. */
  currencies: WatchCurrency[];
}

interface WatchCurrency {
  code: string;
  name: string;
  isCrypto: boolean;
  decimals: number;
  /** A string, so that the rate never passes through a float. */
  unitsPerUsd: string;
  /** The download time, or the publication time of a rate that was lagging at download. */
  updatedAt: number;
}

export interface WatchPayloadInput {
  snapshot: RateSnapshot | null;
  assetsByCode: ReadonlyMap<string, Asset>;
  rowCodes: readonly string[];
  tier: Tier;
  entitlement: Entitlement | null;
  language: Language;
  regionCode: string | null;
  localeFormatting: boolean;
  analyticsConsent: AnalyticsConsent;
}

export function createWatchPayload(input: WatchPayloadInput, currentTime: Date): WatchPayload {
  const { tier, entitlement, language, regionCode, localeFormatting, analyticsConsent } = input;
  const isPremium = canUseFeature(tier, 'watch');
  const format =
    localeFormatting && canUseFeature(tier, 'localeFormatting')
      ? getLocaleNumberFormat(getLocaleTag(language, regionCode))
      : PLAIN_NUMBER_FORMAT;
  const { decimalSeparator, groupSeparator } = format;

  return {
    version: WATCH_PAYLOAD_VERSION,
    sentAt: currentTime.getTime(),
    isPremium,
    premiumValidUntil: isPremium && entitlement ? getValidityEnd(entitlement).getTime() : null,
    language,
    analyticsConsent,
    numberFormat: { decimalSeparator, groupSeparator },
    currencies: listCurrencies(input, format),
  };
}

function listCurrencies(input: WatchPayloadInput, format: NumberFormat): WatchCurrency[] {
  const { snapshot, language } = input;
  if (snapshot === null) return [];
  const { ratesPerUsd, lastRefreshAt } = snapshot;

  return orderAssets(input).flatMap((asset) => {
    const rate = ratesPerUsd[asset.code];
    if (rate === undefined) return [];
    const { isLagging, publishedAt } = getRateFreshness(snapshot, [asset.code], lastRefreshAt);
    return {
      code: asset.code,
      name: getAssetTitle(asset, language),
      isCrypto: asset.kind === 'crypto',
      decimals: getDisplayDecimals(asset, format),
      unitsPerUsd: rate.toFixed(),
      updatedAt: (isLagging ? publishedAt : lastRefreshAt).getTime(),
    };
  });
}

/** Returns the converter's rows, then the other fiat currencies, then the other crypto assets. */
function orderAssets({ assetsByCode, rowCodes }: WatchPayloadInput): Asset[] {
  const otherAssets = [...assetsByCode.values()].filter(
    ({ code, isDelisted }) => !isDelisted && !rowCodes.includes(code),
  );
  return [
    ...rowCodes.flatMap((code) => assetsByCode.get(code) ?? []),
    ...otherAssets.filter(({ kind }) => kind === 'fiat'),
    ...otherAssets.filter(({ kind }) => kind === 'crypto'),
  ];
}
