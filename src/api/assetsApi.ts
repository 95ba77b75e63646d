import { z } from 'zod';
import type { Asset } from '../domain/assets/asset';
import type { ApiClient, ApiSchemas } from './apiClient';

const localizedNameSchema = z.object({ en: z.string(), es: z.string(), ru: z.string() });

const assetSchema: z.ZodType<ApiSchemas['Asset']> = z.object({
  code: z.string(),
  kind: z.enum(['fiat', 'crypto']),
  name: z.string(),
  names: localizedNameSchema,
  countries: z.array(localizedNameSchema),
  symbol: z.string().nullable(),
  decimals: z.int().nonnegative(),
  premium: z.boolean(),
  isDelisted: z.boolean(),
});

export async function fetchAssets(api: ApiClient): Promise<Asset[]> {
  return z.array(assetSchema).parse((await api.get('/assets')).data);
}
