import { HttpStatusCode, isAxiosError } from 'axios';
import { z } from 'zod';
import { BASE_CODE } from '../domain/assets/asset';
import type { Close } from '../domain/history/close';
import type { CalendarDate } from '../domain/time/calendarDate';
import type { ApiClient, ApiSchemas } from './apiClient';

const POSITIVE_DECIMAL_PATTERN = /^(?=.*[1-9])\d+(\.\d+)?$/;

const replySchema: z.ZodType<Pick<ApiSchemas['PriceHistoryPoint'], 'date' | 'close'>[]> = z.array(
  z.object({ date: z.iso.date(), close: z.string().regex(POSITIVE_DECIMAL_PATTERN) }),
);

/**
 * Downloads the latest close on or before `startDate` and every later one, in US dollars per unit.
 * Rejects if the reply is malformed or holds an invalid close.
 */
export async function fetchCloses(
  api: ApiClient,
  assetCode: string,
  startDate: CalendarDate,
): Promise<Close[]> {
  const params = { asset: assetCode, quote: BASE_CODE, startDate };
  return replySchema.parse((await api.get('/history', { params })).data);
}

/** Returns whether an `error` of `fetchCloses` would recur for any other asset. */
export function isServerUnavailable(error: unknown): boolean {
  // The server replies 422 to an asset that it does not know.
  return isAxiosError(error) && error.response?.status !== HttpStatusCode.UnprocessableEntity;
}
