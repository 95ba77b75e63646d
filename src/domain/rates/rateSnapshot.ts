import type { Decimal } from '../money/decimal';

/** Units of each asset per US dollar, by asset code. */
export type RatesPerUsd = Record<string, Decimal>;

export interface RateSnapshot {
  ratesPerUsd: RatesPerUsd;
  /** When the feed published each rate. */
  publishedAtByCode: Record<string, Date>;
  /** When this device downloaded the snapshot. */
  lastRefreshAt: Date;
}

export interface PublishedRate {
  assetCode: string;
  unitsPerUsd: Decimal;
  publishedAt: Date;
}
