import type { Unsubscribe } from '../Unsubscribe';

export interface AppLifecycle {
  /** Calls `listener` whenever the app enters or leaves the foreground. */
  onForegroundChange(listener: (isForeground: boolean) => void): Unsubscribe;
}
