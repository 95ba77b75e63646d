import type { AnalyticsConsent } from '../settings/settings';

type WatchConsent = Exclude<AnalyticsConsent, 'unset'>;

/** Sent by `targets/watch/PhoneConnection.swift`. `receivedAt` is in epoch milliseconds. */
export type WatchMessage =
  | { kind: 'acknowledgement'; receivedAt: number }
  | { kind: 'consent'; analyticsConsent: WatchConsent };

/** Returns null for a message that this version of the app does not know. */
export function parseWatchMessage(fields: Record<string, unknown>): WatchMessage | null {
  const { kind, receivedAt, analyticsConsent } = fields;
  if (kind === 'acknowledgement' && typeof receivedAt === 'number') return { kind, receivedAt };
  if (kind === 'consent' && (analyticsConsent === 'granted' || analyticsConsent === 'denied')) {
    return { kind, analyticsConsent };
  }
  return null;
}

/** A message can arrive days late, so a grant on the watch never overrides a denial on the phone. */
export function mergeConsent(
  phoneConsent: AnalyticsConsent,
  watchConsent: WatchConsent,
): AnalyticsConsent {
  return phoneConsent === 'denied' ? 'denied' : watchConsent;
}
