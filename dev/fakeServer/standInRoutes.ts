import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiSchemas } from '../../src/api/apiClient';
import assets from '../../src/api/generated/assets.json';
import { BASE_CODE } from '../../src/domain/assets/asset';
import { Decimal } from '../../src/domain/money/decimal';
import type { RouteReply, Routes } from './Route';
import { createSampleHistory, SAMPLE_RATES } from './sampleRates';

export type StandInMode = 'normal' | 'delay' | 'fail' | 'throttle';

/** Longer than the app's request timeout. */
const DELAY_MS = 12_000;
const DAY_COUNT_BY_RANGE: Record<string, number> = { '1W': 7, '1M': 31, '3M': 92, '1Y': 366 };

/** Fixed replies in place of the API's public endpoints, served under `/stand-in/<mode>`. */
export const STAND_IN_ROUTES: Routes = {
  'GET /assets': () => ({ body: assets }),

  'GET /rates': () => {
    const body: ApiSchemas['RateSnapshot'] = {
      base: BASE_CODE,
      rates: SAMPLE_RATES,
      publishedAt: {},
      fetchedAt: new Date().toISOString(),
      source: 'stand-in',
    };
    return { body };
  },

  'GET /history': ({ query }) => {
    const assetCode = query.get('asset') ?? '';
    const quote = query.get('quote') ?? BASE_CODE;
    const dayCount = DAY_COUNT_BY_RANGE[query.get('range') ?? ''] ?? Infinity;
    const points = createSampleHistory()
      .slice(-dayCount - 1)
      .filter(({ date }) => date >= (query.get('startDate') ?? date))
      .flatMap(({ date, rates: { [assetCode]: assetRate, [quote]: quoteRate } }) => {
        if (!assetRate || !quoteRate) return [];
        const close = new Decimal((quoteRate / assetRate).toPrecision(12)).toFixed();
        return [{ assetCode, quote, date, close }];
      });
    return { body: points };
  },
};

/** Resolves to the reply that `mode` gives to every request, or null to let the route reply. */
export async function simulateFault(mode: StandInMode): Promise<RouteReply | null> {
  if (mode === 'fail') return { status: 500 };
  if (mode === 'throttle') return { status: 429, headers: { 'Retry-After': '30' } };
  if (mode === 'delay') await sleep(DELAY_MS);
  return null;
}
