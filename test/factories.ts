import bundledAssets from '../src/api/generated/assets.json';
import { Decimal } from '../src/domain/money/decimal';

export const CURRENT_TIME = new Date('2027-01-08T12:00:00Z');
export const SAMPLE_RATES = { USD: 1, MXN: 17.1, RUB: 90.2, BTC: 0.0000154, EUR: 0.92, JPY: 150 };

export function getAsset(code) {
  return bundledAssets.find((asset) => asset.code === code);
}

export function mapValues(record, transform) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

export function createRatesPerUsd(overrides = {}) {
  return mapValues({ ...SAMPLE_RATES, ...overrides }, (rate) => new Decimal(rate));
}

export function createSnapshot({
  rates = {},
  lastRefreshAt = CURRENT_TIME,
  publishedAt = lastRefreshAt,
} = {}) {
  const ratesPerUsd = createRatesPerUsd(rates);
  return {
    ratesPerUsd,
    publishedAtByCode: mapValues(ratesPerUsd, () => publishedAt),
    lastRefreshAt,
  };
}

/** Returns a body of `GET /rates`. */
export function createRatesReply({ rates = {}, publishedAt = CURRENT_TIME } = {}) {
  const allRates = { ...SAMPLE_RATES, ...rates };
  return {
    base: 'USD',
    rates: allRates,
    publishedAt: mapValues(allRates, () => publishedAt.toISOString()),
    fetchedAt: publishedAt.toISOString(),
    source: 'backend',
  };
}

/** The `controls` of a device whose store account has an active subscription. */
export const PREMIUM_CONTROLS = { billing: { subscription: 'active' } };
/** The `controls` that end that subscription and make the app notice. */
export const LAPSE_CONTROLS = {
  billing: { subscription: 'expired' },
  appLifecycle: { isForeground: true },
};
