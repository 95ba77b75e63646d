import { type AxiosResponse, HttpStatusCode, isAxiosError } from 'axios';
import { millisecondsInSecond } from 'date-fns/constants';
import type { SyncError } from '../domain/alerts/alert';
import type { ApiSchemas } from './apiClient';

type ErrorCode = ApiSchemas['ErrorResponse']['code'];

const SYNC_ERROR_BY_CODE = new Map<ErrorCode, SyncError>([
  ['alert_limit_reached', 'limitReached'],
  ['pair_unavailable', 'pairUnavailable'],
  ['premium_required', 'premiumRequired'],
  ['rates_unavailable', 'ratesUnavailable'],
]);

function getResponse(error: unknown): AxiosResponse | undefined {
  return isAxiosError(error) ? error.response : undefined;
}

export function getSyncError(error: unknown): SyncError {
  const response = getResponse(error);
  if (!response) return 'unreachable';
  if (response.status === HttpStatusCode.TooManyRequests) return 'throttled';
  const isServerFault = response.status >= HttpStatusCode.InternalServerError;
  return SYNC_ERROR_BY_CODE.get(response.data?.code) ?? (isServerFault ? 'unreachable' : 'invalid');
}

/** Returns true if `syncError` concerns the server as a whole, and not one alert. */
export function isTransientError(syncError: SyncError | null): boolean {
  return (
    syncError === 'ratesUnavailable' || syncError === 'throttled' || syncError === 'unreachable'
  );
}

/** Reads `Retry-After`, which holds seconds or an HTTP date. Returns 0 if there is no delay. */
export function getRetryDelayMs(error: unknown, currentTime: Date): number {
  const header = String(getResponse(error)?.headers['retry-after'] ?? '');
  const delayMs = /^\d+$/.test(header)
    ? Number(header) * millisecondsInSecond
    : Date.parse(header) - currentTime.getTime();
  return delayMs > 0 ? delayMs : 0;
}
