import type { Unsubscribe } from '../Unsubscribe';

/** 'requestable' can still show the system's prompt. Only the system settings change 'denied'. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

/** The device's own APNs or FCM token. */
export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface AlertNotification {
  /** Identifies one firing. Its push and its WebSocket event share the value. */
  eventId: string;
  alertId: string;
  title: string;
  body: string;
}

export interface Push {
  /** Creates or renames the Android channel of alerts. It must precede `requestPermission`. */
  registerChannel(name: string): Promise<void>;
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Resolves to null if the platform issues no token. */
  getToken(): Promise<PushToken | null>;
  /** Also reports the result of each `getToken`, so `listener` must ignore a known token. */
  onTokenChange(listener: (token: PushToken) => void): Unsubscribe;
  /** Reports notifications that arrive in the foreground, which the system then does not show. */
  onReceive(listener: (notification: AlertNotification) => void): Unsubscribe;
  /** Reports tapped notifications, starting with the one that launched the app. */
  onOpen(listener: (notification: AlertNotification) => void): Unsubscribe;
}
