import { z } from 'zod';
import { parseServerAlert } from './alertsApi';
import type { ApiSchemas } from './apiClient';

const eventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({
    type: z.literal('alertFired'),
    eventId: z.string(),
    alertId: z.string(),
    title: z.string(),
    body: z.string(),
    alert: z.unknown().transform(parseServerAlert),
  }),
  z.object({
    type: z.literal('entitlementChanged'),
    entitlement: z.object({
      plan: z.string(),
      expiresAt: z.iso
        .datetime({ offset: true })
        .transform((text) => new Date(text))
        .nullable(),
    }),
  }),
]) satisfies z.ZodType<Pick<ApiSchemas['ServerEvent'], 'type'>>;

export type ServerEvent = z.output<typeof eventSchema>;

/** Returns null for a malformed message, and for an event type from a later server release. */
export function parseServerEvent(message: string): ServerEvent | null {
  try {
    return eventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
