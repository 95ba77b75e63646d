import snapshot from '@fawazahmed0/currency-api/v1/currencies/usd.json';
import assets from '../../src/api/generated/assets.json';
import { BASE_CODE } from '../../src/domain/assets/asset';
import { addCalendarDays, type CalendarDate, getUtcDate } from '../../src/domain/time/calendarDate';
import { createSeededRandom } from '../createSeededRandom';

const HISTORY_DAY_COUNT = 730;
const HISTORY_SEED = 7;
const MAX_DAILY_MOVE = { fiat: 0.006, crypto: 0.04 };

/** Units per USD, by asset code. */
export type SampleRates = Record<string, number>;

const publishedRates: SampleRates = snapshot.usd;
const sampleAssets = assets.flatMap(({ code, kind }) => {
  const rate = publishedRates[code.toLowerCase()];
  const maxDailyMove = code === BASE_CODE ? 0 : MAX_DAILY_MOVE[kind as 'fiat' | 'crypto'];
  return rate ? [{ code, rate, maxDailyMove }] : [];
});

export const SAMPLE_RATES: Readonly<SampleRates> = Object.fromEntries(
  sampleAssets.map(({ code, rate }) => [code, rate]),
);

/** Returns a seeded random walk over the past two years that ends today at `SAMPLE_RATES`. */
export function createSampleHistory(): { date: CalendarDate; rates: SampleRates }[] {
  const getRandom = createSeededRandom(HISTORY_SEED);
  const currentDate = getUtcDate(new Date());
  const days = Array.from({ length: HISTORY_DAY_COUNT + 1 }, (_, ageInDays) => ({
    date: addCalendarDays(currentDate, -ageInDays),
    rates: {} as SampleRates,
  }));

  for (const { code, rate: currentRate, maxDailyMove } of sampleAssets) {
    let rate = currentRate;
    for (const day of days) {
      day.rates[code] = rate;
      rate *= 1 + (2 * getRandom() - 1) * maxDailyMove;
    }
  }
  return days.reverse();
}
