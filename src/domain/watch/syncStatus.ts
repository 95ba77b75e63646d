export type WatchPairing = 'notPaired' | 'appNotInstalled' | 'ready';

export interface WatchSyncState {
  pairing: WatchPairing;
  hasSyncFailed: boolean;
  /** When the watch last acknowledged a payload, in epoch milliseconds. */
  syncedAt: number | null;
}

export type WatchSyncStatus =
  | { kind: 'notPaired' | 'appNotInstalled' | 'failed' | 'waiting' }
  | { kind: 'synced'; syncedAt: Date };

export function getSyncStatus({
  pairing,
  hasSyncFailed,
  syncedAt,
}: WatchSyncState): WatchSyncStatus {
  if (hasSyncFailed) return { kind: 'failed' };
  if (pairing !== 'ready') return { kind: pairing };
  return syncedAt === null ? { kind: 'waiting' } : { kind: 'synced', syncedAt: new Date(syncedAt) };
}
