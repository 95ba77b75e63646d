import { getUnixTime } from 'date-fns/getUnixTime';
import { BASE_CODE } from '../../src/domain/assets/asset';
import type { Routes } from './Route';
import { createSampleHistory, SAMPLE_RATES, type SampleRates } from './sampleRates';

/** The rate and history feeds that the development server's jobs read. */
export function createFeedRoutes(): Routes {
  let overriddenRates: SampleRates = {};

  return {
    'GET /feed/latest': () => ({
      body: {
        base: BASE_CODE,
        timestamp: getUnixTime(new Date()),
        rates: { ...SAMPLE_RATES, ...overriddenRates },
      },
    }),

    // The body replaces all overrides, so `{}` restores the sample rates.
    'PUT /feed/overrides': ({ body }) => {
      overriddenRates = body as SampleRates;
      return { status: 204 };
    },

    'GET /feed/v2/rates': ({ query }) => ({
      body: createSampleHistory()
        .filter(
          ({ date }) => date >= (query.get('from') ?? date) && date <= (query.get('to') ?? date),
        )
        .flatMap(({ date, rates }) =>
          Object.entries(rates).map(([quote, rate]) => ({ date, base: BASE_CODE, quote, rate })),
        ),
    }),
  };
}
