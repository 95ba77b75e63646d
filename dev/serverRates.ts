import axios from 'axios';
import type { DevOptions } from './devOptions';

/**
 * Replaces the sample feed's overrides with `ratesPerUsd`, and asks the worker to read the feed,
 * which also evaluates the alerts. An empty `ratesPerUsd` restores the sample rates.
 */
export async function overrideRates(
  { apiUrl, fakeServerUrl }: Pick<DevOptions, 'apiUrl' | 'fakeServerUrl'>,
  ratesPerUsd: Record<string, number>,
): Promise<void> {
  await axios.put(`${fakeServerUrl}/feed/overrides`, ratesPerUsd);
  await axios.post(`${apiUrl}/dev/refresh-rates`);
}

/** Resolves to the units per USD that the API serves now, by asset code. */
export async function fetchServerRates(apiUrl: string): Promise<Record<string, number>> {
  const { data } = await axios.get(`${apiUrl}/rates`, { headers: { 'Cache-Control': 'no-cache' } });
  return data.rates;
}
