import { z } from 'zod';
import type { ApiClient, ApiSchemas } from './apiClient';

const replySchema: z.ZodType<ApiSchemas['Entitlement']> = z.object({
  premium: z.boolean(),
  plan: z.enum(['none', 'individual', 'family']),
  status: z.enum(['active', 'expired', 'revoked', 'invalid']),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
  isFamilyShared: z.boolean(),
  verifiedAt: z.iso.datetime({ offset: true }),
});

/** Resolves to the server's decision on `submission`. Rejects if the server made none. */
export async function postReceipt(
  api: ApiClient,
  submission: ApiSchemas['ReceiptSubmission'],
): Promise<ApiSchemas['Entitlement']> {
  return replySchema.parse((await api.post('/entitlement/verify', submission)).data);
}
