import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativePush } from './nativePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const DATA = { eventId: 'event-1', alertId: 'alert-1' };
const TEXT = { title: 'USD/MXN', body: 'Up 2%.' };
const NOTIFICATION = { request: { content: { ...TEXT, data: DATA } } };
const listener = jest.fn();

function emitEvent(addListener, event) {
  addListener.mock.lastCall[0](event);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

it('creates the channel "alerts" on Android only', async () => {
  await nativePush.registerChannel('Rate alerts');

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['alerts', { name: 'Rate alerts', importance: 6 }]], ios: [] }),
  );
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('reads the permission %j as %s', async (reply, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(reply);
  Notifications.requestPermissionsAsync.mockResolvedValue(reply);

  expect(await nativePush.getPermission()).toBe(expectedPermission);
  expect(await nativePush.requestPermission()).toBe(expectedPermission);
});

describe('the token', () => {
  it("is the device's own", async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

    expect(await nativePush.getToken()).toEqual({ platform: Platform.OS, token: 'abc' });
  });

  it('is null if registration fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue({ code: 'E_REGISTRATION_FAILED' });

    expect(await nativePush.getToken()).toBeNull();
  });

  it('is null if registration does not finish in 10 seconds', async () => {
    Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

    const token = nativePush.getToken();
    jest.advanceTimersByTime(10_000);

    expect(await token).toBeNull();
  });

  it('is reported when it is renewed', () => {
    nativePush.onTokenChange(listener);

    emitEvent(Notifications.addPushTokenListener, { type: Platform.OS, data: 'renewed' });

    expect(listener).toHaveBeenCalledWith({ platform: Platform.OS, token: 'renewed' });
  });
});

describe('onReceive', () => {
  it("reports an alert's notification", () => {
    nativePush.onReceive(listener);

    emitEvent(Notifications.addNotificationReceivedListener, NOTIFICATION);

    expect(listener).toHaveBeenCalledWith({ ...DATA, ...TEXT });
  });

  it('ignores a notification without alert data', () => {
    nativePush.onReceive(listener);

    emitEvent(Notifications.addNotificationReceivedListener, { request: { content: TEXT } });

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onOpen', () => {
  const RESPONSE = { notification: NOTIFICATION };

  it.each([
    ['that launched the app', RESPONSE, []],
    ['while the app runs', null, [RESPONSE]],
    ['that arrives both ways', RESPONSE, [RESPONSE]],
  ])('reports once a tap %s', (_title, lastResponse, events) => {
    Notifications.getLastNotificationResponse.mockReturnValue(lastResponse);

    nativePush.onOpen(listener);
    for (const event of events)
      emitEvent(Notifications.addNotificationResponseReceivedListener, event);

    expect(listener.mock.calls).toEqual([[{ ...DATA, ...TEXT }]]);
  });
});
