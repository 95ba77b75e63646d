import type { WatchPairing } from '../../domain/watch/syncStatus';
import type { WatchMessage } from '../../domain/watch/watchMessage';
import type { WatchPayload } from '../../domain/watch/watchPayload';
import type { Unsubscribe } from '../Unsubscribe';

export interface WatchBridge {
  /** Whether this device can pair with a watch. If it cannot, no other method may be called. */
  isSupported(): boolean;
  getPairing(): Promise<WatchPairing>;
  onPairingChange(listener: () => void): Unsubscribe;
  /**
   * Queues `payload` for background delivery, replacing any undelivered one. Rejects if the
   * system refuses it.
   */
  sendPayload(payload: WatchPayload): Promise<void>;
  /** Also delivers the messages that the watch sent while the app was closed. */
  onMessage(listener: (message: WatchMessage) => void): Unsubscribe;
}
