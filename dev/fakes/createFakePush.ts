import { createStore } from 'zustand';
import type { AlertNotification, Push, PushPermission } from '../../src/services/push/Push';
import type { Fake } from './Fake';

const POLL_INTERVAL_MS = 1_000;

interface Controls {
  permission: PushPermission;
  /** The user's answer to the system's prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Null stands for a build that the platform gives no token. */
  token: string | null;
  /** Every notification that has arrived. Appending one delivers it to the app. */
  notifications: AlertNotification[];
  /** Setting it taps that notification. Set before launch, it stands for a cold start. */
  tappedNotification: AlertNotification | null;
}

export type FakePush = Fake<Push, Controls> & {
  emitNotification(notification: AlertNotification): void;
};

export function createFakeToken(): string {
  return `fake-${Math.random().toString(36).slice(2)}`;
}

/** With `gatewayUrl`, it also emits what the server sends to its token through that gateway. */
export function createFakePush(gatewayUrl?: string): FakePush {
  const controls = createStore<Controls>(() => ({
    permission: 'granted',
    promptAnswer: 'granted',
    token: createFakeToken(),
    notifications: [],
    tappedNotification: null,
  }));
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  function emitNotification(notification: AlertNotification): void {
    controls.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
  }

  async function pollGateway(): Promise<void> {
    const url = `${gatewayUrl}/push/dequeue?token=${controls.getState().token}`;
    const response = await fetch(url, { method: 'POST' }).catch(() => null);
    const notifications: AlertNotification[] = response?.ok ? await response.json() : [];
    notifications.forEach(emitNotification);
  }

  return {
    controls,
    emitNotification,
    registerChannel: async () => {},
    getPermission: async () => controls.getState().permission,
    async requestPermission() {
      const { permission, promptAnswer } = controls.getState();
      if (permission === 'requestable') controls.setState({ permission: promptAnswer });
      return controls.getState().permission;
    },
    async getToken() {
      const { token } = controls.getState();
      if (gatewayUrl) pollTimer ??= setInterval(pollGateway, POLL_INTERVAL_MS);
      return token === null ? null : { token, platform: 'ios' };
    },
    onTokenChange: (listener) =>
      controls.subscribe(({ token }, previousState) => {
        if (token !== null && token !== previousState.token) listener({ token, platform: 'ios' });
      }),
    onReceive: (listener) =>
      controls.subscribe(({ notifications }, previousState) => {
        notifications.slice(previousState.notifications.length).forEach((item) => listener(item));
      }),
    onOpen(listener) {
      function reportTap({ tappedNotification }: Controls): void {
        if (tappedNotification === null) return;
        controls.setState({ tappedNotification: null });
        listener(tappedNotification);
      }
      reportTap(controls.getState());
      return controls.subscribe(reportTap);
    },
  };
}
