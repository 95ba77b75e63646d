import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../providers/navigation';
import { useServices } from '../../providers/services';
import { useStoreActions, useStores, useStoreState } from '../../providers/stores';

/** Firings within this interval share a toast, because a new toast replaces the visible one. */
const GROUPING_INTERVAL_MS = 4_000;

/** Connects alerts to the server's events and the system's notifications, on every screen. */
export function AlertEventListener(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const { startListeners } = useStoreActions('alerts');
  const channelName = t('alerts.channelName');

  useEffect(() => void push.registerChannel(channelName), [push, channelName]);
  useEffect(() => startListeners(), [startListeners]);
  useNotificationToast();
  useNotificationNavigation();
  return null;
}

function useNotificationToast(): void {
  const { t } = useTranslation();
  const { clearNotifications } = useStoreActions('alerts');
  const notifications = useStoreState('alerts', (state) => state.notifications);
  const isForeground = useStoreState('device', (state) => state.isForeground);

  useEffect(() => {
    const [first] = notifications;
    if (!first || !isForeground) return;
    const count = notifications.length;
    const message =
      count === 1 ? `${first.title}: ${first.body}` : t('alerts.toast.fired', { count });
    showToast(message, 'info');
    const timer = setTimeout(clearNotifications, GROUPING_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [notifications, isForeground, clearNotifications, t]);

  // A toast that was shown just before the app left the foreground must not return with it.
  useEffect(() => {
    if (!isForeground) clearNotifications();
  }, [isForeground, clearNotifications]);
}

function useNotificationNavigation(): void {
  const { push } = useServices();
  const { alerts } = useStores();
  const navigation = useAppNavigation();

  useEffect(
    () =>
      push.onOpen(({ alertId }) => {
        // A screen above the tabs stays open, because it may hold an unsaved form.
        if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Alerts' });
        if (alerts.getState().alerts.some(({ id }) => id === alertId)) {
          navigation.push('AlertEditor', { alertId });
        }
      }),
    [push, alerts, navigation],
  );
}
