import { millisecondsInHour } from 'date-fns/constants';
import { getRetryDelayMs } from '../../api/alertSyncErrors';
import { loadDocument, saveDocument } from '../../database/documentRepository';
import type { StoreContext } from '../StoreContext';

const DOCUMENT_KEY = 'alertRetryDelay';
const MAX_DELAY_MS = millisecondsInHour;

interface Interval {
  startMs: number;
  endMs: number;
}

/** The interval during which the server's `Retry-After` forbids a sync. It survives a restart. */
export interface RetryDelay {
  isActive(): Promise<boolean>;
  recordFailure(error: unknown): Promise<void>;
}

export function createRetryDelay({ getDatabase, services: { clock } }: StoreContext): RetryDelay {
  return {
    async isActive() {
      const interval = await loadDocument<Interval>(getDatabase(), DOCUMENT_KEY);
      const currentMs = clock.getCurrentTime().getTime();
      // A time before `startMs` means that the clock was corrected, which must not extend the delay.
      return interval !== undefined && currentMs >= interval.startMs && currentMs < interval.endMs;
    },
    async recordFailure(error) {
      const currentTime = clock.getCurrentTime();
      const delayMs = Math.min(getRetryDelayMs(error, currentTime), MAX_DELAY_MS);
      if (delayMs === 0) return;
      const startMs = currentTime.getTime();
      await saveDocument(getDatabase(), DOCUMENT_KEY, { startMs, endMs: startMs + delayMs });
    },
  };
}
