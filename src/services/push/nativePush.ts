import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  type DevicePushToken,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { AlertNotification, Push, PushPermission, PushToken } from './Push';

/** The server addresses its Android notifications to this channel. */
const CHANNEL_ID = 'alerts';
const TOKEN_TIMEOUT_MS = 10_000;

function readPermission({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PushPermission {
  if (status === 'granted') return 'granted';
  // Android reports `granted` with the status 'denied' if notifications are off in its settings.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

function readToken({ type, data }: DevicePushToken): PushToken {
  return { token: data, platform: type === 'ios' ? 'ios' : 'android' };
}

/** Returns null for a notification that no alert sent. */
function readNotification({ request }: Notification): AlertNotification | null {
  const { title, body, data } = request.content;
  const { eventId, alertId } = data ?? {};
  if (typeof eventId !== 'string' || typeof alertId !== 'string') return null;
  return { eventId, alertId, title: title ?? '', body: body ?? '' };
}

export const nativePush: Push = {
  async registerChannel(name) {
    if (Platform.OS !== 'android') return;
    await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.HIGH });
  },

  getPermission: async () => readPermission(await getPermissionsAsync()),
  requestPermission: async () => readPermission(await requestPermissionsAsync()),

  // Android rejects in a build without google-services.json. iOS waits until APNs is reachable.
  getToken: () =>
    new Promise((resolve) => {
      const timer = setTimeout(() => resolve(null), TOKEN_TIMEOUT_MS);
      getDevicePushTokenAsync()
        .then((token) => resolve(readToken(token)))
        .catch(() => resolve(null))
        .finally(() => clearTimeout(timer));
    }),

  onTokenChange(listener) {
    const subscription = addPushTokenListener((token) => listener(readToken(token)));
    return () => subscription.remove();
  },

  // Without `setNotificationHandler`, the system shows nothing while the app is in the foreground.
  onReceive(listener) {
    const subscription = addNotificationReceivedListener((systemNotification) => {
      const notification = readNotification(systemNotification);
      if (notification) listener(notification);
    });
    return () => subscription.remove();
  },

  onOpen(listener) {
    let lastEventId: string | undefined;

    // The tap that launches the app may arrive both as the last response and as an event.
    function handleResponse(response: NotificationResponse | null): void {
      const notification = response && readNotification(response.notification);
      clearLastNotificationResponse();
      if (!notification || notification.eventId === lastEventId) return;
      lastEventId = notification.eventId;
      listener(notification);
    }

    const subscription = addNotificationResponseReceivedListener(handleResponse);
    handleResponse(getLastNotificationResponse());
    return () => subscription.remove();
  },
};
