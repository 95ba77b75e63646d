import { z } from 'zod';
import { BASE_CODE } from '../domain/assets/asset';
import { Decimal } from '../domain/money/decimal';
import type { PublishedRate } from '../domain/rates/rateSnapshot';
import type { ApiClient, ApiSchemas } from './apiClient';

const timeSchema = z.iso.datetime({ offset: true });

const replySchema: z.ZodType<ApiSchemas['RateSnapshot']> = z.object({
  base: z.literal(BASE_CODE),
  rates: z
    .record(z.string(), z.number().positive())
    .refine((rates) => Object.keys(rates).some((code) => code !== BASE_CODE)),
  publishedAt: z.record(z.string(), timeSchema).default({}),
  fetchedAt: timeSchema,
  source: z.string(),
});

/** Downloads every rate. Rejects if the reply is malformed, empty or holds an invalid rate. */
export async function fetchRates(api: ApiClient): Promise<PublishedRate[]> {
  const reply = replySchema.parse((await api.get('/rates')).data);
  return Object.entries({ ...reply.rates, [BASE_CODE]: 1 }).map(([assetCode, rate]) => ({
    assetCode,
    unitsPerUsd: new Decimal(String(rate)),
    publishedAt: new Date(reply.publishedAt[assetCode] ?? reply.fetchedAt),
  }));
}
